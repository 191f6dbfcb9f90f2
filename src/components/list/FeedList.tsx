import type { ListRenderItem } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDecimal } from '@/format/numbers';
import { insertDayHeadings, type DayListRow } from '@/model/history/dayHeadings';
import type { FeedQuery } from '@/queries/feedQueries';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { DayHeading } from './DayHeading';
import { PagingFooter } from './PagingFooter';
import { QueryList } from '../query/QueryList';

const MIN_AUTOMATIC_PAGING_GROWTH = 10;

interface FeedListProps<Item> {
  query: FeedQuery<Item>;
  /** What the query reads, such as "Log". */
  subject: string;
  /** What the items are, such as "entries". */
  pluralNoun: string;
  header?: ReactNode;
  skeleton: ReactNode;
  /** Shown when there are no items and no filter. */
  emptyState: ReactNode;
  renderItem: (item: Item, isLastOfDay: boolean) => ReactElement;
  onClearFilter: () => void;
}

function getRowType(row: DayListRow<unknown>): string {
  return row.type;
}

/**
 * FlashList calls `onEndReached` after every change of a short list. The handler requests a page
 * only if the list has grown, so that a filter with few matches does not read the whole history.
 */
function useEndReachedHandler<Item>({ data, paging, isFresh }: FeedQuery<Item>): () => void {
  const lastItemCountRef = useRef(0);
  return () => {
    const itemCount = data?.items.length ?? 0;
    // A feed that has restarted from its first page is shorter than at the last request.
    if (itemCount < lastItemCountRef.current) lastItemCountRef.current = 0;
    const hasGrown = itemCount - lastItemCountRef.current >= MIN_AUTOMATIC_PAGING_GROWTH;
    if (!hasGrown || !isFresh || !paging.hasMore || paging.error) return;
    lastItemCountRef.current = itemCount;
    paging.loadMore();
  };
}

/** A paged list with day headings. Key it by `query.filterKey`, so new results start at the top. */
export function FeedList<Item>({
  query,
  pluralNoun,
  header,
  emptyState,
  renderItem,
  onClearFilter,
  ...listProps
}: FeedListProps<Item>): ReactElement {
  const handleEndReached = useEndReachedHandler(query);
  const { data: feed, accessors, paging } = query;
  const keyedItems = feed?.items.map((item) => ({ key: accessors.getKey(item), item })) ?? [];
  const rows = insertDayHeadings(keyedItems, accessors.getTime);
  const renderRow: ListRenderItem<DayListRow<Item>> = ({ item: row }) =>
    row.type === 'heading' ? <DayHeading time={row.time} /> : renderItem(row.item, row.isLastOfDay);

  const isFiltered = Object.keys(query.filter).length > 0;
  const footer = (
    <PagingFooter paging={paging} label={`${isFiltered ? 'Search' : 'Load'} older ${pluralNoun}`} />
  );
  const noMatchState = (
    <View style={styles.noMatch}>
      {paging.hasMore ? (
        <EmptyState
          icon={Search}
          title={`Nothing in recent ${pluralNoun}`}
          help={`Searched the latest ${formatDecimal(query.loadedCount, 0)} so far.`}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={`No ${pluralNoun} match`}
          help="Try another search or filter."
          action={{ label: 'Clear filters', onPress: onClearFilter }}
        />
      )}
    </View>
  );

  return (
    <QueryList
      {...listProps}
      // The previous filter's empty state would be read as the result of the new one.
      query={query.isPreviousData && rows.length === 0 ? { ...query, data: undefined } : query}
      rows={rows}
      header={header}
      footer={footer}
      emptyState={isFiltered ? noMatchState : !paging.hasMore && emptyState}
      renderItem={renderRow}
      getItemType={getRowType}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  // Not centered, so that the keyboard does not cover it.
  noMatch: { marginTop: 24, marginBottom: -32 },
});
