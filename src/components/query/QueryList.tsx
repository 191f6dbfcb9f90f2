import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { List } from '@/model/parsing/list';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { layoutStyles } from '@/ui/layoutStyles';
import { MutedContext } from '@/ui/theme';
import { OPACITY, SPACING } from '@/ui/tokens';
import { InvalidRowsNotice } from './EngineErrorViews';
import { QueryPlaceholder, StaleDataNotice } from './QueryContent';
import { ScreenScrollView } from '../screen/ScreenScrollView';
import { VirtualList, type VirtualListProps } from '../list/VirtualList';

interface QueryListProps<Row> extends VirtualListProps<Row> {
  query: EngineQuery<List<unknown>>;
  /** What the query reads, such as "Positions". */
  subject: string;
  /** Scrolls with the rows, and is shown only when the query has data. */
  header?: ReactNode;
  /** Shown after the rows, or after the empty state. */
  footer?: ReactElement;
  skeleton: ReactNode;
  /** Shown when the response is readable and has no rows. */
  emptyState: ReactNode;
}

/** A `VirtualList` with the states of `QueryContent`. */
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
          <VirtualList
            rows={rows}
            ListHeaderComponent={listHeader}
            ListFooterComponent={footer}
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
  header: { gap: SPACING.cardGap },
  dimmed: { opacity: OPACITY.dimmed },
});
