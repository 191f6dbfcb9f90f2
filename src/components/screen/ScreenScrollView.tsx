import { useScrollToTop } from 'expo-router';
import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/ui/tokens';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

/** The scrolling body of a screen: a column of cards with pull to refresh. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll a screen that has no control.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screenMargin, gap: SPACING.cardGap },
});
