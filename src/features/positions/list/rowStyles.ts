import { StyleSheet } from 'react-native';

// A figure is never truncated: one that does not fit moves to a line of its own.
const WRAPPING_LINE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'flex-end',
  columnGap: 10,
} as const;

/** Shared by position rows, order rows and their skeleton, so that all have the same height. */
export const rowStyles = StyleSheet.create({
  row: { paddingVertical: 13, gap: 2 },
  // The minimum height is that of an order's status chip.
  titleLine: { ...WRAPPING_LINE, minHeight: 24, alignItems: 'center', alignContent: 'center' },
  symbol: { flexGrow: 1, maxWidth: '100%' },
  detailLine: WRAPPING_LINE,
  details: { flexGrow: 1, flexBasis: '55%' },
});
