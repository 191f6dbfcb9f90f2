import * as z from 'zod';
import {
  amountSchema,
  countSchema,
  createNumberSchema,
  nullableAmountSchema,
} from '../parsing/fields';

export const riskSchema = z.object({
  exposure: amountSchema,
  exposurePct: nullableAmountSchema,
  dailyLossLimit: amountSchema.overwrite(Math.abs),
  // A negative value could mean a loss or a gain.
  dailyLossUsed: createNumberSchema(z.number('a number').min(0, '0 or a positive amount')),
  maxPositions: countSchema,
  openPositions: countSchema,
});

export type RiskSnapshot = z.output<typeof riskSchema>;
