import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedFigure } from './FittedFigure';
import { layoutStyles } from './layoutStyles';
import { TextSkeleton } from './feedback/Skeleton';
import { StatGrid } from './StatGrid';
import { Text } from './Text';
import type { Tone } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

interface StatProps {
  label: string;
  /** Undefined shows a skeleton. */
  value?: string;
  tone?: Tone;
  variant?: 'figure' | 'heading';
  /** Context for the value, such as its date. */
  detail?: string;
  /** A caveat about the value. */
  note?: string;
}

/** A labeled figure. Screen readers read it as one element. */
export function Stat({
  label,
  value,
  tone,
  variant = 'figure',
  detail,
  note,
}: StatProps): ReactElement {
  return (
    <View accessible style={[layoutStyles.fill, styles.stat]}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      {value === undefined ? (
        <TextSkeleton variant={variant} width="70%" />
      ) : (
        <FittedFigure text={value} variant={variant} tone={tone} />
      )}
      {detail !== undefined && (
        <Text variant="caption" tone="secondary" isTabular>
          {detail}
        </Text>
      )}
      {note !== undefined && (
        <Text variant="label" tone="warning">
          {note}
        </Text>
      )}
    </View>
  );
}

/** Lays out its `Stat` children as equal columns, or as rows with large text. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  const columnCount = useIsTextLarge() ? 1 : Children.count(children);
  return <StatGrid columnCount={columnCount}>{children}</StatGrid>;
}

const styles = StyleSheet.create({
  stat: { gap: 2 },
});
