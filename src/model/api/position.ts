import * as z from 'zod';
import { getMagnitude } from '../figures/arithmetic';
import {
  amountSchema,
  createEnumSchema,
  nameSchema,
  nullableAmountSchema,
} from '../parsing/fields';

export const positionSchema = z
  .object({
    symbol: nameSchema,
    qty: amountSchema.refine((qty) => qty !== 0, 'a quantity other than 0'),
    side: createEnumSchema(['long', 'short']),
    avgPrice: nullableAmountSchema,
    lastPrice: nullableAmountSchema,
    marketValue: nullableAmountSchema,
    unrealizedPnl: nullableAmountSchema,
    unrealizedPnlPct: nullableAmountSchema,
  })
  .refine(({ qty, side }) => qty >= 0 || side === 'short', {
    path: ['qty'],
    error: 'a positive quantity on a long position',
  })
  // Brokers send a short's `qty` and `marketValue` as negative numbers.
  .overwrite((position) => {
    if (position.side === 'long') return position;
    const { qty, marketValue } = position;
    return { ...position, qty: Math.abs(qty), marketValue: getMagnitude(marketValue) };
  });

export type Position = z.output<typeof positionSchema>;
