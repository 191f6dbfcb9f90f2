import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import { formatPercent, formatSignedPercent } from '@/format/numbers';
import { formatEnumValue } from '@/format/text';
import { getEquityPercent } from '@/model/positions/allocation';
import { checkUnrealizedPnlPercent } from '@/model/figures/displayChecks';
import type { Position } from '@/model/api/position';
import { useAccount } from '@/queries/engineQueries';
import { Card } from '@/ui/Card';
import { ChangeFlash } from '@/ui/feedback/ChangeFlash';
import { FittedFigure } from '@/ui/FittedFigure';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { Stat } from '@/ui/Stat';
import { StatGrid } from '@/ui/StatGrid';
import { Text } from '@/ui/Text';
import { getSignTone } from '@/ui/theme';
import { useIsTextLarge } from '@/ui/useIsTextLarge';
import { describePnlConflict } from '../describePnlConflict';

/** In a third of a narrow card, a longer value would shrink to an unreadable size. */
const MAX_COMPACT_VALUE_LENGTH = 11;

function Headline({ position }: { position: Position }): ReactElement {
  const { formatAmount } = useAmountFormat();
  const { unrealizedPnl } = position;
  const { value: percent, conflictingValue } = checkUnrealizedPnlPercent(position);
  return (
    <View accessible style={styles.headline}>
      <Text variant="caption" tone="secondary">
        Unrealized P/L
      </Text>
      <FittedFigure
        text={formatAmount(unrealizedPnl, { isSigned: true })}
        variant="display"
        tone={getSignTone(unrealizedPnl)}
      />
      <View style={styles.percentRow}>
        <ChangeFlash value={unrealizedPnl}>
          <Text weight="medium" tone={getSignTone(percent)} isTabular>
            {formatSignedPercent(percent)}
          </Text>
        </ChangeFlash>
        <Text tone="secondary">since entry</Text>
      </View>
      {conflictingValue !== null && (
        <Text variant="caption" tone="warning">
          {describePnlConflict(conflictingValue)}
        </Text>
      )}
    </View>
  );
}

function HeadlineSkeleton(): ReactElement {
  return (
    <View style={styles.headline}>
      <TextSkeleton variant="caption" width={92} />
      <TextSkeleton variant="display" width="56%" />
      <TextSkeleton variant="body" width="40%" />
    </View>
  );
}

/** Undefined `position` shows skeletons. */
export function PositionFigures({ position }: { position?: Position }): ReactElement {
  const { formatAmount, formatPrice, formatQuantity } = useAmountFormat();
  const account = useAccount();
  const isTextLarge = useIsTextLarge();
  const stats: ComponentProps<typeof Stat>[] = [
    { label: 'Side', value: position && formatEnumValue(position.side) },
    { label: 'Quantity', value: position && formatQuantity(position.qty) },
    {
      label: 'Of equity',
      value: position && formatPercent(getEquityPercent(position, account.data?.equity)),
      tone: account.isFresh ? 'primary' : 'secondary',
    },
    { label: 'Average', value: position && formatPrice(position.avgPrice) },
    { label: 'Last', value: position && formatPrice(position.lastPrice) },
    { label: 'Value', value: position && formatAmount(position.marketValue) },
  ];
  const hasLongValue = stats.some(({ value = '' }) => value.length > MAX_COMPACT_VALUE_LENGTH);

  return (
    <>
      {position ? <Headline position={position} /> : <HeadlineSkeleton />}
      <Card>
        <StatGrid columnCount={isTextLarge || hasLongValue ? 2 : 3}>
          {stats.map((stat) => (
            <Stat key={stat.label} {...stat} variant="heading" />
          ))}
        </StatGrid>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: 6 },
  percentRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
});
