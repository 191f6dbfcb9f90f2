import * as z from 'zod';
import { amountSchema, nameSchema, nullableAmountSchema, timestampSchema } from '../parsing/fields';

export const accountSchema = z.object({
  equity: amountSchema,
  cash: amountSchema,
  buyingPower: amountSchema,
  dailyPnl: amountSchema,
  dailyPnlPct: nullableAmountSchema,
  currency: nameSchema.toUpperCase(),
  asOf: timestampSchema,
});

export type Account = z.output<typeof accountSchema>;
