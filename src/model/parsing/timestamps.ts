/**
 * Parses timestamps with explicit patterns. `Date.parse` reads a time without an offset in the
 * phone's time zone, and accepts different formats on Hermes and V8.
 */

const ISO_PATTERN =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?([a-z+-].*)?)?$/i;
const UTC_PATTERN = /^(?:Z|UTC|GMT)$/i;
// A zone name after the offset is redundant: Go's `-0500 EST`, Java's `-05:00[America/New_York]`.
const OFFSET_PATTERN = /^([+-])(0\d|1[0-4])(?::?([0-5]\d))?(?: [A-Z]+|\[[\w/+-]+\])?$/;
const HTTP_DATE_PATTERN = /^(?:[a-z]{3}, )?(\d\d?) ([a-z]{3}) (\d{4}) (.+)$/i;
const EPOCH_PATTERN = /^\d+(?:\.\d+)?$/;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

// The range spans less than a factor of 1,000, so at most one unit puts an epoch value inside it.
const MIN_YEAR = 1980;
const MAX_YEAR = 2199;
const MIN_EPOCH_MS = Date.UTC(MIN_YEAR, 0);
const MAX_EPOCH_MS = Date.UTC(MAX_YEAR + 1, 0);
const MILLISECONDS_PER_EPOCH_UNIT = [1000, 1, 1e-3, 1e-6];

export interface ParsedTimestamp {
  epochMs: number;
  /** Null when the input has no UTC offset; `epochMs` then assumes UTC. */
  offsetMs: number | null;
}

function parseEpoch(value: number): ParsedTimestamp | null {
  const epochMs = MILLISECONDS_PER_EPOCH_UNIT.map((factor) => Math.round(value * factor)).find(
    (candidate) => candidate >= MIN_EPOCH_MS && candidate < MAX_EPOCH_MS,
  );
  return epochMs === undefined ? null : { epochMs, offsetMs: 0 };
}

/** Returns null for a zone name alone, such as CST, which several zones share. */
function parseOffsetMs(text: string): number | null {
  if (UTC_PATTERN.test(text)) return 0;
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return (match[1] === '-' ? -minutes : minutes) * 60_000;
}

function parseIsoText(text: string): ParsedTimestamp | null {
  const match = ISO_PATTERN.exec(text);
  if (!match) return null;
  const year = Number(match[1]);
  const month = Number(match[2]);
  const day = Number(match[3]);
  const hour = Number(match[4] ?? 0);
  const minute = Number(match[5] ?? 0);
  const second = Number(match[6] ?? 0);
  const millisecond = Number((match[7] ?? '').slice(0, 3).padEnd(3, '0'));
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  if (month < 1 || month > 12 || day < 1 || hour > 23 || minute > 59 || second > 59) return null;

  const localMs = Date.UTC(year, month - 1, day, hour, minute, second, millisecond);
  // Date.UTC carries February 30 over into March.
  if (localMs >= Date.UTC(year, month)) return null;

  if (match[8] === undefined) return { epochMs: localMs, offsetMs: null };
  const offsetMs = parseOffsetMs(match[8]);
  return offsetMs === null ? null : { epochMs: localMs - offsetMs, offsetMs };
}

function parseHttpDate(text: string): ParsedTimestamp | null {
  const match = HTTP_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, day = '', monthName = '', year = '', time = ''] = match;
  const month = String(MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1);
  return parseIsoText(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}T${time}`);
}

/** Parses ISO 8601, an HTTP date or an epoch value. Returns null for any other input. */
export function parseTimestamp(value: unknown): ParsedTimestamp | null {
  if (typeof value === 'number') return parseEpoch(value);
  if (typeof value !== 'string') return null;
  const text = value.trim();
  if (EPOCH_PATTERN.test(text)) return parseEpoch(Number(text));
  return parseIsoText(text) ?? parseHttpDate(text);
}

/** Returns the calendar date as the engine wrote it (YYYY-MM-DD), without a time zone shift. */
export function parseTradingDate(value: unknown): string | null {
  const timestamp = parseTimestamp(value);
  if (!timestamp) return null;
  return new Date(timestamp.epochMs + (timestamp.offsetMs ?? 0)).toISOString().slice(0, 10);
}
