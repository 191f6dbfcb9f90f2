import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles } from '../layoutStyles';
import { SPACING } from '../tokens';

interface FilterBarProps {
  searchField: ReactNode;
  /** Pills. They scroll sideways if they do not fit. */
  children: ReactNode;
}

export function FilterBar({ searchField, children }: FilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={layoutStyles.screenMargin}>{searchField}</View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        // On iOS, a tap on the status bar does nothing if two scroll views accept it.
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingBottom: 6 },
  pills: { paddingHorizontal: SPACING.screenMargin, gap: 6 },
});
