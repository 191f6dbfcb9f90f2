import { formatEnumValue } from '@/format/text';
import type { Order } from '@/model/api/order';
import type { Tone } from '@/ui/theme';
import type { AmountFormat } from './AmountFormat';

const STATUS_TONES = new Map<string, Tone>([
  ['new', 'accent'],
  ['partially_filled', 'warning'],
  ['filled', 'positive'],
  ['rejected', 'negative'],
]);

/** A canceled order and a status outside the API's own are neutral. */
export function getOrderStatusTone(status: string): Tone {
  return STATUS_TONES.get(status) ?? 'secondary';
}

/** "Buy 24", or "Buy 18 of 24" for an order that has filled in part. */
export function describeOrderSize(
  { side, qty, filledQty }: Order,
  { formatQuantity }: AmountFormat,
): string {
  const isPartial = qty !== null && filledQty !== null && filledQty > 0 && filledQty < qty;
  const filledPrefix = isPartial ? `${formatQuantity(filledQty)} of ` : '';
  return `${formatEnumValue(side)} ${filledPrefix}${formatQuantity(qty)}`;
}

/** The type and its prices: ["Limit $99.50"], or ["Stop limit", "stop $99.00", "limit $98.90"]. */
export function describeOrderTerms(
  order: Order,
  { formatPrice }: AmountFormat,
): [type: string, ...prices: string[]] {
  const { type, limitPrice, stopPrice } = order;
  if (type === 'limit' && stopPrice === null) return [`Limit ${formatPrice(limitPrice)}`];
  if (type === 'stop' && stopPrice !== null && limitPrice === null)
    return [`Stop ${formatPrice(stopPrice)}`];

  const prices: string[] = [];
  if (stopPrice !== null) prices.push(`stop ${formatPrice(stopPrice)}`);
  if (limitPrice !== null || type === 'stop_limit') prices.push(`limit ${formatPrice(limitPrice)}`);
  return [formatEnumValue(type), ...prices];
}
