import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import {
  describeOrderSize,
  describeOrderTerms,
  getOrderStatusTone,
} from '@/components/describeOrder';
import { getOrderHref } from '@/components/routes';
import { formatEnumValue } from '@/format/text';
import { formatTimestamp } from '@/format/time';
import { getFillPrice, type Order } from '@/model/order';
import { Chip } from '@/ui/Chip';
import { layoutStyles } from '@/ui/layoutStyles';
import { RowPressable } from '@/ui/RowPressable';
import { Text } from '@/ui/Text';

/** The fields are separate props, so that `memo` compares their values and not an object's identity. */
interface OrderRowProps extends Order {
  orderKey: string;
  today: number;
}

export const OrderRow = memo(function OrderRow({
  orderKey,
  today,
  ...order
}: OrderRowProps): ReactElement {
  const router = useRouter();
  const format = useAmountFormat();
  const status = formatEnumValue(order.status);
  const time = formatTimestamp(order.submittedAt, today);
  const fillPrice = getFillPrice(order);
  const details = [
    describeOrderSize(order, format),
    ...describeOrderTerms(order, format),
    ...(fillPrice === null ? [] : [`avg\u00A0${format.formatPrice(fillPrice)}`]),
  ];

  return (
    <RowPressable
      testID="order-row"
      aria-label={[order.symbol, ...details, status, time].join(', ')}
      onPress={() => router.navigate(getOrderHref(orderKey))}
      style={styles.row}
    >
      <View style={layoutStyles.spreadRow}>
        <Text variant="heading" style={layoutStyles.shrink}>
          {order.symbol}
        </Text>
        <Chip label={status} tone={getOrderStatusTone(order.status)} />
      </View>
      <View style={styles.detailLine}>
        <Text variant="caption" tone="secondary" isTabular style={layoutStyles.fill}>
          {details.join(' · ')}
        </Text>
        <Text variant="caption" tone="secondary" isTabular style={styles.time}>
          {time}
        </Text>
      </View>
    </RowPressable>
  );
});

const styles = StyleSheet.create({
  // The chip is 2 pt taller than a line of text. This padding gives the height of `RowSkeletons`.
  row: { paddingVertical: 13, gap: 2 },
  detailLine: { flexDirection: 'row', gap: 12 },
  time: { maxWidth: '45%', textAlign: 'right' },
});
