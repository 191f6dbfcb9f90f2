import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckResultIcons } from '@/components/CheckResultIcons';
import { getSignalHref } from '@/components/routes';
import { SignalActionChip } from '@/components/SignalActionChip';
import { getExcerpt } from '@/format/matches';
import { formatConfidence } from '@/format/numbers';
import { formatTime } from '@/format/time';
import { countCheckResults } from '@/model/history/checklist';
import { getSignalKey, type Signal } from '@/model/api/signal';
import { Divider } from '@/ui/Divider';
import { layoutStyles } from '@/ui/layoutStyles';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';

interface SignalRowProps {
  signal: Signal;
  hasDivider: boolean;
}

export const SignalRow = memo(function SignalRow({
  signal,
  hasDivider,
}: SignalRowProps): ReactElement {
  const { symbol, action, checks } = signal;
  const confidence = formatConfidence(signal.confidence);
  const reason = getExcerpt(signal.reason);
  const time = formatTime(signal.createdAt);
  const { pass, total } = countCheckResults(checks);

  return (
    <RowPressable
      testID="signal-row"
      onPress={() => router.navigate(getSignalHref(getSignalKey(signal)))}
      style={hasDivider && styles.dividedRow}
    >
      <View style={[layoutStyles.spreadRow, styles.firstLine]}>
        <View style={styles.title}>
          <Text variant="heading" style={layoutStyles.shrink}>
            {symbol}
          </Text>
          <SignalActionChip action={action} />
        </View>
        <View style={[layoutStyles.row, styles.results]}>
          <CheckResultIcons checks={checks} />
          <Text
            variant="heading"
            isTabular
            aria-label={`confidence ${confidence}, ${pass} of ${total} checks passed`}
            style={styles.confidence}
          >
            {confidence}
          </Text>
        </View>
      </View>
      <View style={[layoutStyles.row, styles.secondLine]}>
        <Text variant="caption" tone="secondary" numberOfLines={1} style={layoutStyles.fill}>
          {reason}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {time}
        </Text>
      </View>
      {hasDivider && <Divider />}
    </RowPressable>
  );
});

export function SignalRowSkeleton(): ReactElement {
  return (
    <View style={styles.dividedRow}>
      <View style={[layoutStyles.spreadRow, styles.firstLine]}>
        <TextSkeleton variant="heading" width="34%" />
        <TextSkeleton variant="heading" width="34%" />
      </View>
      <View style={styles.secondLine}>
        <TextSkeleton variant="caption" width="48%" />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  dividedRow: { paddingBottom: 13 },
  firstLine: { minHeight: 24, rowGap: 4 },
  secondLine: { marginTop: 4, marginBottom: 13 },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  results: { marginLeft: 'auto', gap: 4 },
  // Fits "100", so that the icons of all rows form columns.
  confidence: { minWidth: 35, textAlign: 'right' },
});
