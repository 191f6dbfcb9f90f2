import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/ui/layoutStyles';
import { PROGRESS_BAR_HEIGHT, ProgressBar } from '@/ui/feedback/ProgressBar';
import { Skeleton, TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';

/** States in words what the color means. */
export interface LimitStatus {
  text: string;
  tone: 'warning' | 'negative';
}

interface LimitMeterProps {
  label: string;
  value: string;
  /** Null leaves the bar out. */
  percent: number | null;
  status?: LimitStatus;
  /** Shown below the start and the end of the bar. */
  startCaption: string;
  endCaption?: string;
}

/** How much of a limit is in use. */
export function LimitMeter({
  label,
  value,
  percent,
  status,
  startCaption,
  endCaption,
}: LimitMeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <View accessible style={layoutStyles.spreadRow}>
        <Text weight="medium">{label}</Text>
        <View style={[layoutStyles.spreadRow, styles.value]}>
          {status && (
            <Text variant="caption" weight="medium" tone={status.tone}>
              {status.text}
            </Text>
          )}
          <Text weight="semibold" tone={status?.tone} isTabular>
            {value}
          </Text>
        </View>
      </View>
      {percent !== null && <ProgressBar label={label} percent={percent} tone={status?.tone} />}
      <View accessible style={layoutStyles.spreadRow}>
        <Text variant="caption" tone="secondary" isTabular>
          {startCaption}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {endCaption}
        </Text>
      </View>
    </View>
  );
}

export function LimitMeterSkeleton(): ReactElement {
  return (
    <View style={styles.meter}>
      <TextSkeleton variant="body" width="34%" />
      <Skeleton height={PROGRESS_BAR_HEIGHT} />
      <TextSkeleton variant="caption" width="52%" />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 7 },
  value: { flexShrink: 1, alignItems: 'baseline', columnGap: 8 },
});
