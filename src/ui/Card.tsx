import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.cardPadding, gap: 12 },
});
