import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/ui/tokens';

/** The padding that keeps the end of scrolling content clear of the home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already covers the bottom inset.
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return SPACING.cardGap + (isTab ? 0 : insets.bottom);
}
