import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@/format/time';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/useClockValue';

export function DayHeading({ time }: { time: number }): ReactElement {
  const today = useToday();
  return (
    <Text role="heading" variant="caption" weight="medium" tone="secondary" style={styles.heading}>
      {formatDay(time, today)}
    </Text>
  );
}

export function DayHeadingSkeleton(): ReactElement {
  return (
    <View style={styles.heading}>
      <TextSkeleton variant="caption" width={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 12 },
});
