import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { List } from '@/model/list';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { layoutStyles } from '@/ui/layoutStyles';
import { MutedContext } from '@/ui/theme';
import { OPACITY, SPACING } from '@/ui/tokens';
import { InvalidRowsNotice } from './EngineErrorViews';
import { QueryPlaceholder, StaleDataNotice } from './QueryContent';
import { ScreenScrollView } from './ScreenScrollView';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

const DRAW_DISTANCE = 250;
/** By default FlashList fills its first screen two rows at a time, with a layout pass for each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

interface QueryListProps<Row> extends Omit<FlashListProps<Row>, 'data' | 'keyExtractor'> {
  query: EngineQuery<List<unknown>>;
  /** What the query reads, such as "Positions". */
  subject: string;
  rows: readonly Row[];
  /** Scrolls with the rows, and is shown only when the query has data. */
  header?: ReactNode;
  /** Shown after the rows, or after the empty state. */
  footer?: ReactElement;
  skeleton: ReactNode;
  /** Shown when the response is readable and has no rows. */
  emptyState: ReactNode;
}

function getRowKey(row: { key: string }): string {
  return row.key;
}

/** A virtualized list with the states of `QueryContent`, pull to refresh and scroll to top. */
export function QueryList<Row extends { key: string }>({
  query,
  subject,
  rows,
  header,
  footer,
  skeleton,
  emptyState,
  ...listProps
}: QueryListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomPadding();
  const { data: list, isPreviousData } = query;

  const listHeader = list && (
    <View style={styles.header}>
      <StaleDataNotice query={query} />
      <InvalidRowsNotice list={list} />
      {header}
    </View>
  );

  return (
    <MutedContext value={query.staleDataTime !== null}>
      <View aria-busy={isPreviousData} style={[layoutStyles.fill, isPreviousData && styles.dimmed]}>
        {list && rows.length > 0 ? (
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={getRowKey}
            ListHeaderComponent={listHeader}
            ListFooterComponent={footer}
            refreshControl={refreshControl}
            drawDistance={DRAW_DISTANCE}
            overrideProps={FIRST_RENDER_OPTIONS}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
            {...listProps}
          />
        ) : (
          <ScreenScrollView>
            {listHeader}
            {!list && (
              <QueryPlaceholder query={query} subject={subject} skeleton={skeleton} isFullScreen />
            )}
            {/* An unreadable list is not an empty one. */}
            {list?.invalidCount === 0 && emptyState}
            {list && footer}
          </ScreenScrollView>
        )}
      </View>
    </MutedContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin },
  header: { gap: SPACING.cardGap },
  dimmed: { opacity: OPACITY.dimmed },
});
