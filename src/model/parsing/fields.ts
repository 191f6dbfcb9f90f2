/**
 * Field schemas shared by every model. Each normalizes the variants that engines send and passes
 * any other value through unchanged, so that validation rejects it. An error message completes
 * the sentence "expected …".
 */
import * as z from 'zod';
import { parseTimestamp, parseTradingDate } from './timestamps';

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const NON_FINITE_PATTERN = /^[+-]?(?:nan|inf|infinity)$/i;
/** Interactive Brokers encodes "unset" as the largest long, decimal or double. */
const MIN_SENTINEL_MAGNITUDE = 2 ** 63;
/** Go's zero time, the Unix epoch and pandas' missing time all mean "never". */
const UNSET_TIME_PATTERN = /^(?:(?:0001|1970)-01-01[T ]00:00:00|NaT$)/;
/** The class in Python's `OrderSide.BUY`, also after `.lower()`. */
const ENUM_CLASS_PATTERN =
  /^(?:[A-Z]\w*|\w*(?:action|category|key|level|mode|result|side|state|status|type))\.(?=[A-Za-z])/;

export function normalizeNumber(value: unknown): unknown {
  if (typeof value === 'string') {
    const text = value.trim();
    if (DECIMAL_PATTERN.test(text)) return normalizeNumber(Number(text));
    return NON_FINITE_PATTERN.test(text) ? null : value;
  }
  if (typeof value === 'number') return Math.abs(value) < MIN_SENTINEL_MAGNITUDE ? value : null;
  return value;
}

/** Wraps a constrained number schema so that it also reads decimal strings. */
export function createNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(normalizeNumber, schema);
}

/** Reads an absent field as null, because Go's `omitempty` and Pydantic's `exclude_none` omit it. */
export function createOptionalSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

export const amountSchema = createNumberSchema(z.number('a number'));

/** A required field whose value the engine may not know. */
export const nullableAmountSchema = z.preprocess(normalizeNumber, z.number('a number').nullable());

export const countSchema = createNumberSchema(z.int('a whole number').min(0, '0 or more'));

export const textSchema = z.string('text');

export const nameSchema = z.string('text').trim().min(1, 'text that is not empty');

/** Text that engines also send as a number: an id, a cursor, a version or a check's value. */
export const textOrNumberSchema = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  z.string('text or a number'),
);

/** Outputs epoch milliseconds. */
export const timestampSchema = z.preprocess(
  (value) => parseTimestamp(value)?.epochMs ?? null,
  z.number('a date and time'),
);

function isUnsetTime(value: unknown): boolean {
  const epoch = normalizeNumber(value);
  return (
    epoch === null || epoch === 0 || (typeof value === 'string' && UNSET_TIME_PATTERN.test(value))
  );
}

export const optionalTimestampSchema = z
  .preprocess((value) => (isUnsetTime(value) ? null : value), timestampSchema.nullable())
  .default(null);

/** Outputs YYYY-MM-DD. */
export const tradingDateSchema = z.preprocess(parseTradingDate, z.string('a date as YYYY-MM-DD'));

export function createArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  // Go encodes an empty slice as null.
  return z.preprocess((value) => (value === null ? [] : value), z.array(itemSchema, 'a list'));
}

type EnumAliases = Readonly<Record<string, string>>;

function getEnumLookupKey(name: string): string {
  return name.replace(/[\s_/-]/g, '').toLowerCase();
}

function toSnakeCase(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .replace(/[\s-]+/g, '_')
    .toLowerCase();
}

/** Maps `OrderStatus.PARTIALLY_FILLED`, `PartiallyFilled` and `partially-filled` to one value. */
function createEnumNormalizer(
  values: readonly string[],
  aliases: EnumAliases,
): (value: unknown) => unknown {
  const entries = [...values.map((value) => [value, value] as const), ...Object.entries(aliases)];
  const valuesByKey = new Map(entries.map(([name, value]) => [getEnumLookupKey(name), value]));
  return (value) => {
    if (typeof value !== 'string' || values.includes(value)) return value;
    const name = value.trim().replace(ENUM_CLASS_PATTERN, '');
    return valuesByKey.get(getEnumLookupKey(name)) ?? toSnakeCase(name);
  };
}

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
  aliases: Readonly<Record<string, NoInfer<Value>>> = {},
): z.ZodType<Value> {
  return z.preprocess(
    createEnumNormalizer(values, aliases),
    z.enum(values, `one of ${values.join(', ')}`),
  );
}

/** An enum that also accepts values outside `values`, in lower snake case. */
export function createOpenEnumSchema(
  values: readonly string[],
  aliases: EnumAliases = {},
): z.ZodType<string> {
  return z.preprocess(createEnumNormalizer(values, aliases), nameSchema).meta({ enum: values });
}
