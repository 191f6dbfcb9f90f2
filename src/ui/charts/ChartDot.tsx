import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../theme';
import { RADIUS } from '../tokens';

const HALO_SIZE = 20;

/** A dot with a halo, centered on (`x`, `y`) of its parent. */
export function ChartDot({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  const position = { left: x - HALO_SIZE / 2, top: y - HALO_SIZE / 2 };
  return (
    <View style={[styles.halo, position, { backgroundColor: applyOpacity(color, 0.22) }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
