import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { memo, type ReactElement } from 'react';
import { getExcerpt } from '@/format/matches';
import { formatConfidence } from '@/format/numbers';
import { formatEnumValue } from '@/format/text';
import type { ActivityEvent } from '@/model/history/activity';
import type { Order } from '@/model/api/order';
import { getSignalKey, type Signal } from '@/model/api/signal';
import { TimelineRow } from '@/ui/rows/TimelineRow';
import { useAmountFormat } from '../AmountFormat';
import { describeOrderSize, describeOrderTerms, getOrderStatusTone } from '../describeOrder';
import { LogEntryRow } from '../LogEntryRow';
import { getOrderHref, getSignalHref } from '../routes';
import { SIGNAL_ACTION_TONES } from '../SignalActionChip';

interface RowProps {
  /** The formatted time. */
  time: string;
  hasConnector: boolean;
}

const SignalEventRow = memo(function SignalEventRow({
  signal,
  ...rowProps
}: RowProps & { signal: Signal }): ReactElement {
  const router = useRouter();
  const title = `${signal.action}, confidence ${formatConfidence(signal.confidence)}`;
  const reason = getExcerpt(signal.reason);
  return (
    <TimelineRow
      {...rowProps}
      icon={RadioTower}
      tone={SIGNAL_ACTION_TONES[signal.action]}
      title={title}
      subtitle={reason === '' ? 'Signal' : `Signal · ${reason}`}
      accessibilityLabel={[title, rowProps.time, 'Signal', reason].filter(Boolean).join(', ')}
      onPress={() => router.navigate(getSignalHref(getSignalKey(signal)))}
    />
  );
});

/** The order's fields are separate props, so that `memo` compares their values. */
const OrderEventRow = memo(function OrderEventRow({
  orderKey,
  time,
  hasConnector,
  ...order
}: RowProps & Order & { orderKey: string }): ReactElement {
  const router = useRouter();
  const format = useAmountFormat();
  const size = describeOrderSize(order, format);
  const [type, ...prices] = describeOrderTerms(order, format);
  const status = formatEnumValue(order.status);
  return (
    <TimelineRow
      icon={ArrowLeftRight}
      tone={getOrderStatusTone(order.status)}
      title={`${size} · ${type}`}
      subtitle={['Order', status, ...prices].join(' · ')}
      time={time}
      hasConnector={hasConnector}
      accessibilityLabel={[size, type, time, 'Order', status, ...prices].join(', ')}
      onPress={() => router.navigate(getOrderHref(orderKey))}
    />
  );
});

/** A signal or an order opens its detail. A log entry expands. */
export function ActivityEventRow({
  event,
  ...rowProps
}: RowProps & { event: ActivityEvent }): ReactElement {
  switch (event.type) {
    case 'signal':
      return <SignalEventRow {...rowProps} signal={event.signal} />;
    case 'order':
      return <OrderEventRow {...rowProps} {...event.order} orderKey={event.orderKey} />;
    case 'log':
      return <LogEntryRow {...rowProps} entry={event.entry} hasSourceLabel />;
  }
}
