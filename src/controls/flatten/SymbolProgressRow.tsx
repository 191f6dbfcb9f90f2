import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat, type AmountFormat } from '@/components/AmountFormat';
import type { SymbolProgress } from '@/model/flattenProgress';
import { IconBadge } from '@/ui/IconBadge';
import { Text } from '@/ui/Text';

const BADGES = {
  closed: { icon: Check, tone: 'positive' },
  failed: { icon: X, tone: 'negative' },
  waiting: { icon: Clock, tone: 'secondary' },
} as const;

interface SymbolProgressRowProps {
  progress: SymbolProgress;
  /** The flatten has timed out, or the mode has changed. */
  isOverdue: boolean;
}

function describeState(
  { progress, isOverdue }: SymbolProgressRowProps,
  { formatQuantity }: AmountFormat,
): string {
  const { state, openQty, totalQty } = progress;
  switch (state) {
    case 'closed':
      return 'Closed';
    case 'open':
      return openQty < totalQty
        ? `${formatQuantity(openQty)} of ${formatQuantity(totalQty)} still open`
        : 'Still open';
    case 'rejected':
      return 'Still open · order rejected';
    case 'orderWorking':
      return 'Order still working';
    case 'unknown':
      return isOverdue ? 'Not confirmed' : 'Checking…';
  }
}

function getBadgeName({ progress, isOverdue }: SymbolProgressRowProps): keyof typeof BADGES {
  if (progress.state === 'closed') return 'closed';
  return progress.state === 'rejected' || isOverdue ? 'failed' : 'waiting';
}

export function SymbolProgressRow(props: SymbolProgressRowProps): ReactElement {
  const stateText = describeState(props, useAmountFormat());
  const badgeName = getBadgeName(props);
  return (
    <View accessible style={styles.row}>
      <IconBadge {...BADGES[badgeName]} />
      <Text variant="heading" style={styles.symbol}>
        {props.progress.symbol}
      </Text>
      <Text tone={badgeName === 'failed' ? 'negative' : 'secondary'} style={styles.state}>
        {stateText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  symbol: { maxWidth: '50%' },
  state: { flex: 1, textAlign: 'right' },
});
