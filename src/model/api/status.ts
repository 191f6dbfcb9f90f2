import * as z from 'zod';
import {
  createEnumSchema,
  optionalTimestampSchema,
  textOrNumberSchema,
  timestampSchema,
} from '../parsing/fields';

export const statusSchema = z.object({
  state: createEnumSchema(['running', 'stopped', 'scanning', 'error']),
  mode: createEnumSchema(['paper', 'live']),
  // Only the literal `true` permits live trading; "true" and 1 do not.
  liveAllowedByBackend: z.preprocess((value) => value === true, z.boolean()).default(false),
  version: textOrNumberSchema,
  lastScanAt: optionalTimestampSchema,
  nextScanAt: optionalTimestampSchema,
  serverTime: timestampSchema,
});

export type EngineStatus = z.output<typeof statusSchema>;
/** A status without the field that changes on every read. */
export type StatusSummary = Omit<EngineStatus, 'serverTime'>;
export type EngineState = EngineStatus['state'];
export type TradingMode = EngineStatus['mode'];
