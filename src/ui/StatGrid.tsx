import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface StatGridProps {
  columnCount: number;
  /** `Stat` elements. */
  children: ReactNode;
}

export function StatGrid({ columnCount, children }: StatGridProps): ReactElement {
  const stats = Children.toArray(children);
  const rowCount = Math.ceil(stats.length / columnCount);
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {stats.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 16 },
  row: { flexDirection: 'row', gap: 12 },
});
