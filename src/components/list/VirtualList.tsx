import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useDeferredValue, useRef, type ReactElement } from 'react';
import { SPACING } from '@/ui/tokens';
import { useBottomPadding } from '../screen/useBottomPadding';
import { useRefreshControl } from '../screen/useRefreshControl';

/** FlashList estimates a layout for every row before it shows one, so it first gets only these. */
const FIRST_RENDER_ROW_COUNT = 40;
/** By default FlashList fills its first screen two rows at a time, with a layout pass for each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };
const DRAW_DISTANCE = 250;

export interface VirtualListProps<Row> extends Omit<FlashListProps<Row>, 'data' | 'keyExtractor'> {
  rows: readonly Row[];
}

function getRowKey(row: { key: string }): string {
  return row.key;
}

/** The scrolling body of a screen with any number of rows, with pull to refresh. */
export function VirtualList<Row extends { key: string }>({
  rows,
  onEndReached,
  ...props
}: VirtualListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomPadding();
  const isPartial = useDeferredValue(false, rows.length > FIRST_RENDER_ROW_COUNT);

  return (
    <FlashList
      ref={listRef}
      data={isPartial ? rows.slice(0, FIRST_RENDER_ROW_COUNT) : rows}
      keyExtractor={getRowKey}
      onEndReached={isPartial ? undefined : onEndReached}
      refreshControl={refreshControl}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACING.screenMargin, paddingBottom }}
      {...props}
    />
  );
}
