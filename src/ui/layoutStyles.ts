import { StyleSheet } from 'react-native';
import { SPACING } from './tokens';

/** Layout styles that many components share. */
export const layoutStyles = StyleSheet.create({
  // With a minimum width of 0, a word that is wider than its row wraps.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  /** A label at the start and a value at the end. With large text, the value moves to its own line. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  screenMargin: { marginHorizontal: SPACING.screenMargin },
  centeredText: { textAlign: 'center' },
});
