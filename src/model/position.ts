import * as z from 'zod';
import { amountSchema, createEnumSchema, nameSchema, nullableAmountSchema } from './fields';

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
  .overwrite((position) => ({
    ...position,
    qty: Math.abs(position.qty),
    marketValue: position.marketValue === null ? null : Math.abs(position.marketValue),
  }));

export type Position = z.output<typeof positionSchema>;
