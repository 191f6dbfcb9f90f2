import * as z from 'zod';
import {
  createArraySchema,
  createEnumSchema,
  createNumberSchema,
  createOpenEnumSchema,
  createOptionalSchema,
  nameSchema,
  textOrNumberSchema,
  textSchema,
  timestampSchema,
} from '../parsing/fields';

export const SIGNAL_ACTIONS = ['BUY', 'EXIT', 'IGNORE'] as const;
export const CHECK_KEYS = ['trend', 'vwap', 'rsi', 'macd', 'volume', 'htf'] as const;

const CONFIDENCE_RANGE = 'a number from 0 to 100';

export const checkSchema = z.object({
  key: createOpenEnumSchema(CHECK_KEYS),
  result: createEnumSchema(['pass', 'fail', 'na']),
  value: createOptionalSchema(textOrNumberSchema),
  note: createOptionalSchema(textSchema),
});

export const signalSchema = z.object({
  id: textOrNumberSchema,
  symbol: nameSchema,
  action: createEnumSchema(SIGNAL_ACTIONS),
  confidence: createNumberSchema(
    z.number(CONFIDENCE_RANGE).min(0, CONFIDENCE_RANGE).max(100, CONFIDENCE_RANGE),
  ),
  reason: textSchema,
  createdAt: timestampSchema,
  checks: createArraySchema(checkSchema),
});

export type Check = z.output<typeof checkSchema>;
export type Signal = z.output<typeof signalSchema>;
export type SignalAction = Signal['action'];

/** Includes more than `id`, because an engine's id counter can restart with its process. */
export function getSignalKey(signal: Signal): string {
  return `${signal.id}|${signal.symbol}|${signal.createdAt}`;
}
