import * as z from 'zod';
import {
  createEnumSchema,
  createOpenEnumSchema,
  createOptionalSchema,
  textOrNumberSchema,
  textSchema,
  timestampSchema,
} from '../parsing/fields';

export const LOG_LEVELS = ['info', 'warn', 'error'] as const;
export const LOG_CATEGORIES = ['scan', 'order', 'risk', 'control', 'system'] as const;

export const logEntrySchema = z.object({
  id: textOrNumberSchema,
  ts: timestampSchema,
  // The aliases are the level names of Python's logging, loguru, Go's loggers and syslog.
  level: createEnumSchema(LOG_LEVELS, {
    trace: 'info',
    debug: 'info',
    notice: 'info',
    success: 'info',
    warning: 'warn',
    critical: 'error',
    fatal: 'error',
    panic: 'error',
  }),
  category: createOpenEnumSchema(LOG_CATEGORIES),
  message: textSchema,
  reason: createOptionalSchema(textSchema),
});

export type LogEntry = z.output<typeof logEntrySchema>;
export type LogLevel = LogEntry['level'];

/** Includes `ts`, because an engine's id counter can restart with its process. */
export function getLogEntryKey(entry: LogEntry): string {
  return `${entry.id}|${entry.ts}`;
}
