import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.25;

/** True when the system text size is too large for a layout with several columns. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
