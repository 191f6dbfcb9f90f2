import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityLink } from '@/components/activity/ActivityLink';
import { SignalActionChip } from '@/components/SignalActionChip';
import { formatDay, formatTimeWithSeconds } from '@/format/time';
import type { Signal } from '@/model/api/signal';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { Skeleton, TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';
import { RADIUS, type TextVariant } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';
import { useIsTextLarge } from '@/ui/useIsTextLarge';
import { Checklist } from './Checklist';
import { ConfidenceRing } from './ConfidenceRing';

/** A longer reason is a paragraph, and is set as body text. */
const MAX_HEADING_REASON_LENGTH = 120;

function getSymbolVariant(symbol: string): TextVariant {
  if (symbol.length <= 5) return 'display';
  return symbol.length <= 9 ? 'title' : 'figure';
}

export function SignalDetail({ signal }: { signal: Signal }): ReactElement {
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const { symbol, createdAt } = signal;
  const reason = signal.reason.trim() || 'No reason given';

  return (
    <>
      <View style={isTextLarge ? styles.stackedHeadline : styles.headline}>
        <View style={!isTextLarge && layoutStyles.fill}>
          <View style={[layoutStyles.row, styles.title]}>
            <Text role="heading" variant={getSymbolVariant(symbol)} style={layoutStyles.shrink}>
              {symbol}
            </Text>
            <SignalActionChip action={signal.action} />
          </View>
          <Text tone="secondary" isTabular>
            {formatDay(createdAt, today)}, {formatTimeWithSeconds(createdAt)}
          </Text>
        </View>
        <ConfidenceRing confidence={signal.confidence} />
      </View>
      <Card style={styles.reason}>
        <Text variant="caption" tone="secondary">
          Reason
        </Text>
        <Text selectable variant={reason.length > MAX_HEADING_REASON_LENGTH ? 'body' : 'heading'}>
          {reason}
        </Text>
      </Card>
      <Checklist checks={signal.checks} />
      <ActivityLink symbol={symbol} />
    </>
  );
}

export function SignalDetailSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.headline}>
        <View style={layoutStyles.fill}>
          <TextSkeleton variant="display" width="60%" />
          <TextSkeleton variant="body" width="44%" />
        </View>
        <Skeleton width={92} height={92} radius={RADIUS.pill} />
      </View>
      <Skeleton height={76} radius={RADIUS.card} />
      <TextSkeleton variant="title" width="24%" />
      <Skeleton height={377} radius={RADIUS.card} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedHeadline: { alignItems: 'flex-start', gap: 12 },
  title: { flexWrap: 'wrap', columnGap: 12, rowGap: 4, marginBottom: 4 },
  reason: { gap: 4 },
});
