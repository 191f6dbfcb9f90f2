import { StyleSheet } from 'react-native';

/** Shared by a position row and its skeleton, so that both have the same height. */
export const rowStyles = StyleSheet.create({
  // A figure is never truncated: columns that do not fit move to a line of their own.
  row: {
    paddingVertical: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
    rowGap: 6,
  },
  startColumn: { flexGrow: 1, flexBasis: '34%', gap: 2 },
  endColumn: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
