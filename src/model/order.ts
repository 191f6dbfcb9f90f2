import * as z from 'zod';
import {
  createOpenEnumSchema,
  createOptionalSchema,
  idSchema,
  nameSchema,
  nullableAmountSchema,
  timestampSchema,
} from './fields';
import { assignUniqueKeys, type Keyed } from './list';

const optionalPriceSchema = createOptionalSchema(nullableAmountSchema);

export const orderSchema = z.object({
  id: idSchema,
  symbol: nameSchema,
  side: createOpenEnumSchema(['buy', 'sell']),
  type: createOpenEnumSchema(['market', 'limit', 'stop', 'stop_limit']),
  qty: nullableAmountSchema,
  filledQty: nullableAmountSchema,
  limitPrice: optionalPriceSchema,
  stopPrice: optionalPriceSchema,
  filledAvgPrice: optionalPriceSchema,
  status: createOpenEnumSchema(['new', 'partially_filled', 'filled', 'canceled', 'rejected'], {
    cancelled: 'canceled',
  }),
  submittedAt: timestampSchema,
});

export type Order = z.output<typeof orderSchema>;

const TERMINAL_STATUSES = ['filled', 'canceled', 'rejected', 'expired', 'replaced'];

/** An unknown status counts as working: the order may still fill. */
export function isWorkingOrder(order: Order): boolean {
  return !TERMINAL_STATUSES.includes(order.status);
}

/** Order ids can repeat (Interactive Brokers gives every manual order id 0), so a key has more. */
export function assignOrderKeys(orders: readonly Order[]): Keyed<Order>[] {
  return assignUniqueKeys(orders, (order) => `${order.id}|${order.symbol}|${order.submittedAt}`);
}
