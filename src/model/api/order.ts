import * as z from 'zod';
import { getMagnitude } from '../figures/arithmetic';
import {
  createOpenEnumSchema,
  createOptionalSchema,
  nameSchema,
  nullableAmountSchema,
  textOrNumberSchema,
  timestampSchema,
} from '../parsing/fields';
import { assignUniqueKeys, type Keyed } from '../parsing/list';

const optionalPriceSchema = createOptionalSchema(nullableAmountSchema);

export const orderSchema = z
  .object({
    id: textOrNumberSchema,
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
  })
  .refine(({ qty, side }) => (qty ?? 0) >= 0 || side !== 'buy', {
    path: ['qty'],
    error: 'a positive quantity on a buy order',
  })
  // Some trading libraries send the quantities of a sell order as negative numbers.
  .overwrite((order) => ({
    ...order,
    qty: getMagnitude(order.qty),
    filledQty: getMagnitude(order.filledQty),
  }));

export type Order = z.output<typeof orderSchema>;

// The last four are from Alpaca, Interactive Brokers and CCXT.
const TERMINAL_STATUSES = [
  'filled',
  'canceled',
  'rejected',
  'expired',
  'replaced',
  'api_cancelled',
  'closed',
];

/** An unknown status counts as working: the order may still fill. */
export function isWorkingOrder(order: Order): boolean {
  return !TERMINAL_STATUSES.includes(order.status);
}

export function getWorkingOrderSymbols(orders: readonly Order[]): Set<string> {
  return new Set(orders.filter(isWorkingOrder).map((order) => order.symbol));
}

/**
 * Newest first. Among orders of the same instant the working ones come first, so that an order
 * gets the same key from `assignOrderKeys` in the open list and in the full list.
 */
export function compareOrders(a: Order, b: Order): number {
  return b.submittedAt - a.submittedAt || Number(isWorkingOrder(b)) - Number(isWorkingOrder(a));
}

/** Order ids can repeat (Interactive Brokers gives every manual order id 0), so a key has more. */
export function assignOrderKeys(orders: readonly Order[]): Keyed<Order>[] {
  return assignUniqueKeys(orders, ({ id, symbol, submittedAt, side, type }) =>
    [id, symbol, submittedAt, side, type].join('|'),
  );
}

export function findOrder(orders: readonly Order[], orderKey: string): Order | undefined {
  return assignOrderKeys(orders).find(({ key }) => key === orderKey)?.item;
}

/** Null if either quantity is unknown, as for an order placed by amount. */
export function getFilledPercent({ qty, filledQty }: Order): number | null {
  return qty && filledQty !== null ? Math.abs((filledQty * 100) / qty) : null;
}

/** Interactive Brokers reports an average price of 0 before the first fill. */
export function getFillPrice({ filledAvgPrice, filledQty }: Order): number | null {
  return filledAvgPrice === 0 && !filledQty ? null : filledAvgPrice;
}
