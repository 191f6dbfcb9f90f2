import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import { getOrderStatusTone } from '@/components/describeOrder';
import { formatEnumValue } from '@/format/text';
import { formatDay, formatTimeWithSeconds } from '@/format/time';
import { getFilledPercent, getFillPrice, type Order } from '@/model/api/order';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { layoutStyles } from '@/ui/layoutStyles';
import { ListCard } from '@/ui/rows/ListRow';
import { PROGRESS_BAR_HEIGHT, ProgressBar } from '@/ui/feedback/ProgressBar';
import { Skeleton, TextSkeleton } from '@/ui/feedback/Skeleton';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/useClockValue';

/** A longer symbol, such as an option's, gets a smaller type size. */
const MAX_DISPLAY_SYMBOL_LENGTH = 8;
const SKELETON_FIELD_COUNT = 4;

function Headline({ order }: { order: Order }): ReactElement {
  const today = useToday();
  const { symbol, status, submittedAt } = order;
  return (
    <View accessible style={styles.headline}>
      <View style={styles.symbolRow}>
        <Text
          variant={symbol.length > MAX_DISPLAY_SYMBOL_LENGTH ? 'figure' : 'display'}
          style={styles.wrappingText}
        >
          {symbol}
        </Text>
        <Chip label={formatEnumValue(status)} tone={getOrderStatusTone(status)} />
      </View>
      <Text tone="secondary" isTabular>
        {`${formatDay(submittedAt, today)}, ${formatTimeWithSeconds(submittedAt)}`}
      </Text>
    </View>
  );
}

function FillCard({ order }: { order: Order }): ReactElement {
  const { formatQuantity } = useAmountFormat();
  const filledPercent = getFilledPercent(order);
  return (
    <Card>
      <StatRow>
        <Stat label="Quantity" value={formatQuantity(order.qty)} />
        <Stat label="Filled quantity" value={formatQuantity(order.filledQty)} />
      </StatRow>
      {filledPercent !== null && (
        <ProgressBar
          label="Filled"
          percent={filledPercent}
          tone={getOrderStatusTone(order.status)}
        />
      )}
    </Card>
  );
}

function Field({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={[layoutStyles.spreadRow, styles.field]}>
      <Text tone="secondary">{label}</Text>
      <Text weight="medium" isTabular selectable style={styles.wrappingText}>
        {value}
      </Text>
    </View>
  );
}

export function OrderFigures({ order }: { order: Order }): ReactElement {
  const { formatPrice } = useAmountFormat();
  const { limitPrice, stopPrice } = order;
  const fillPrice = getFillPrice(order);
  return (
    <>
      <Headline order={order} />
      <FillCard order={order} />
      <ListCard>
        <Field label="Side" value={formatEnumValue(order.side)} />
        <Field label="Type" value={formatEnumValue(order.type)} />
        <Field label="Limit price" value={formatPrice(limitPrice)} />
        {stopPrice !== null && <Field label="Stop price" value={formatPrice(stopPrice)} />}
        {fillPrice !== null && <Field label="Average fill price" value={formatPrice(fillPrice)} />}
        <Field label="Order ID" value={order.id} />
      </ListCard>
    </>
  );
}

export function OrderFiguresSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.headline}>
        <TextSkeleton variant="display" width="50%" />
        <TextSkeleton variant="body" width="34%" />
      </View>
      <Card>
        <StatRow>
          <Stat label="Quantity" />
          <Stat label="Filled quantity" />
        </StatRow>
        <Skeleton height={PROGRESS_BAR_HEIGHT} />
      </Card>
      <ListCard>
        {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
          <View key={index} style={[layoutStyles.spreadRow, styles.field]}>
            <TextSkeleton variant="body" width={80} />
            <TextSkeleton variant="body" width={56} />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: 6 },
  symbolRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingBottom: 2,
  },
  wrappingText: { maxWidth: '100%' },
  field: { paddingVertical: 16 },
});
