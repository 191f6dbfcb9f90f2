import * as z from 'zod';
import {
  amountSchema,
  countSchema,
  createArraySchema,
  createOptionalSchema,
  normalizeNumber,
  nullableAmountSchema,
  timestampSchema,
  tradingDateSchema,
} from '../parsing/fields';
import { getValueAtPath } from '../parsing/validation';

export const equityPointSchema = z.object({ t: timestampSchema, equity: amountSchema });
export const dailyPnlSchema = z.object({ date: tradingDateSchema, pnl: amountSchema });

/** A list that omits each point that is null, or in which one of `fields` is null. */
function createSeriesSchema<Point>(
  pointSchema: z.ZodType<Point>,
  fields: readonly (keyof Point)[],
  comparePoints: (first: Point, second: Point) => number,
): z.ZodType<Point[]> {
  const hasNullField = (point: unknown): boolean =>
    fields.some((field) => normalizeNumber(getValueAtPath(point, [field])) === null);
  const nullablePointSchema = z.preprocess(
    (point) => (hasNullField(point) ? null : point),
    pointSchema.nullable(),
  );
  // Filtering after validation keeps the indexes in error paths equal to those in the response.
  return createArraySchema(nullablePointSchema).transform((points) =>
    points.filter((point) => point !== null).sort(comparePoints),
  );
}

export const performanceSchema = z
  .object({
    rangeDays: countSchema,
    trades: countSchema,
    wins: countSchema,
    losses: countSchema,
    winRate: nullableAmountSchema,
    profitFactor: createOptionalSchema(nullableAmountSchema),
    expectancy: nullableAmountSchema,
    avgWinner: nullableAmountSchema,
    // Many engines send the average loss as a magnitude.
    avgLoser: nullableAmountSchema.overwrite((value) => (value ? -Math.abs(value) : value)),
    equityCurve: createSeriesSchema(equityPointSchema, ['t', 'equity'], (a, b) => a.t - b.t),
    dailyPnl: createSeriesSchema(dailyPnlSchema, ['date', 'pnl'], (a, b) =>
      a.date < b.date ? -1 : 1,
    ),
  })
  .refine(({ trades, wins, losses }) => wins + losses <= trades, {
    path: ['trades'],
    error: 'at least wins plus losses',
  });

export type EquityPoint = z.output<typeof equityPointSchema>;
export type DailyPnl = z.output<typeof dailyPnlSchema>;
export type PerformanceStats = z.output<typeof performanceSchema>;
