import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import {
  describeOrderSize,
  describeOrderTerms,
  getOrderStatusTone,
} from '@/components/describeOrder';
import { getOrderHref } from '@/components/routes';
import { formatEnumValue } from '@/format/text';
import { formatTimestamp } from '@/format/time';
import { getFillPrice, type Order } from '@/model/api/order';
import { Chip } from '@/ui/Chip';
import { RowPressable } from '@/ui/buttons/RowPressable';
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
      aria-label={[order.symbol, status, ...details, time].join(', ')}
      onPress={() => router.navigate(getOrderHref(orderKey))}
      style={rowStyles.row}
    >
      <View style={rowStyles.titleLine}>
        <Text variant="heading" style={rowStyles.symbol}>
          {order.symbol}
        </Text>
        <Chip label={status} tone={getOrderStatusTone(order.status)} />
      </View>
      <View style={rowStyles.detailLine}>
        <Text variant="caption" tone="secondary" isTabular style={rowStyles.details}>
          {details.join(' · ')}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {time}
        </Text>
      </View>
    </RowPressable>
  );
});
