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
import { RowPressable } from '@/ui/RowPressable';
import { Text } from '@/ui/Text';
import { rowStyles } from './rowStyles';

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
      style={rowStyles.row}
    >
      <View style={rowStyles.startColumn}>
        <Text variant="heading">{order.symbol}</Text>
        <Text variant="caption" tone="secondary" isTabular>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={[rowStyles.endColumn, styles.statusColumn]}>
        <Chip label={status} tone={getOrderStatusTone(order.status)} />
        <Text variant="caption" tone="secondary" isTabular>
          {time}
        </Text>
      </View>
    </RowPressable>
  );
});

const styles = StyleSheet.create({
  // The chip is 2 pt taller than the symbol. This keeps both captions on one baseline.
  statusColumn: { marginTop: -2 },
});
