import * as z from 'zod';
import { truncateText } from '@/format/text';

const MAX_RECEIVED_LENGTH = 60;

/** One field that failed validation. */
export interface Problem {
  /** For example `[2].avgPrice`. Empty for the response as a whole. */
  path: string;
  expected: string;
  received: string;
}

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; problems: Problem[] };

export function getValueAtPath(value: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (parent, key) =>
      typeof parent === 'object' && parent !== null ? Reflect.get(parent, key) : undefined,
    value,
  );
}

export function formatPath(path: readonly PropertyKey[]): string {
  return z.core.toDotPath(path);
}

export function describeValue(value: unknown): string {
  if (value === undefined) return 'nothing';
  if (Array.isArray(value)) return 'a list';
  if (typeof value === 'object' && value !== null) return 'an object';
  return truncateText(JSON.stringify(value), MAX_RECEIVED_LENGTH);
}

export function getProblemLocation({ path }: Problem): string {
  return path || 'response';
}

export function describeMismatch({ expected, received }: Problem): string {
  return `expected ${expected}, received ${received}`;
}

export function describeProblem(problem: Problem): string {
  return `${getProblemLocation(problem)}: ${describeMismatch(problem)}`;
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** A compiled schema is 3 to 4 times faster on Hermes. Compiling on first use keeps launch fast. */
function getCompiledSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as z.ZodType<Value>;
}

// Field schemas carry their own messages, so only an object schema reaches this fallback.
const PARSE_CONTEXT = { error: () => 'an object' };

/** `basePath` is the location of `input` in the response, and prefixes each problem's path. */
export function validateValue<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  basePath: readonly PropertyKey[] = [],
): ValidationResult<Value> {
  const result = getCompiledSchema(schema).safeParse(input, PARSE_CONTEXT);
  if (result.success) return { isValid: true, value: result.data };
  const problems = result.error.issues.map((issue) => ({
    path: formatPath([...basePath, ...issue.path]),
    expected: issue.message,
    received: describeValue(getValueAtPath(input, issue.path)),
  }));
  return { isValid: false, problems };
}
