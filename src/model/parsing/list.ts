import * as z from 'zod';
import { createArraySchema, createOptionalSchema, textOrNumberSchema } from './fields';
import { validateValue, type Problem, type ValidationResult } from './validation';

const MAX_PROBLEM_COUNT = 20;

/** The readable rows of a response, and the count of the others. */
export interface List<Item> {
  items: Item[];
  invalidCount: number;
  /** The first problems of the unreadable rows. */
  problems: Problem[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export interface Keyed<Item> {
  key: string;
  item: Item;
}

const rowsSchema = createArraySchema(z.unknown());
const pageEnvelopeSchema = z.object({
  items: rowsSchema,
  nextCursor: createOptionalSchema(textOrNumberSchema),
});

export function createList<Item>(items: Item[]): List<Item> {
  return { items, invalidCount: 0, problems: [] };
}

/** Includes the unreadable rows: each is still a position or an order at the broker. */
export function countRows({ items, invalidCount }: List<unknown>): number {
  return items.length + invalidCount;
}

function validateRows<Item>(
  itemSchema: z.ZodType<Item>,
  rows: unknown[],
  basePath: string[],
): List<Item> {
  const items: Item[] = [];
  const problems: Problem[] = [];
  rows.forEach((row, index) => {
    const result = validateValue(itemSchema, row, [...basePath, index]);
    if (result.isValid) items.push(result.value);
    else if (problems.length < MAX_PROBLEM_COUNT) problems.push(...result.problems);
  });
  return { items, invalidCount: rows.length - items.length, problems };
}

export function validateList<Item>(
  itemSchema: z.ZodType<Item>,
  input: unknown,
): ValidationResult<List<Item>> {
  const rows = validateValue(rowsSchema, input);
  return rows.isValid ? { isValid: true, value: validateRows(itemSchema, rows.value, []) } : rows;
}

/** Reads `{ items, nextCursor }`, or a bare list as the last page. */
export function validatePage<Item>(
  itemSchema: z.ZodType<Item>,
  input: unknown,
): ValidationResult<Page<Item>> {
  const isBareList = input === null || Array.isArray(input);
  const envelope = validateValue(pageEnvelopeSchema, isBareList ? { items: input } : input);
  if (!envelope.isValid) return envelope;
  const { items, nextCursor } = envelope.value;
  const list = validateRows(itemSchema, items, isBareList ? [] : ['items']);
  // Go's zero value for a string is "".
  return { isValid: true, value: { ...list, nextCursor: nextCursor === '' ? null : nextCursor } };
}

/** Gives each item a unique key. A repeat of `getKey`'s result gets its occurrence number. */
export function assignUniqueKeys<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Keyed<Item>[] {
  const occurrenceCounts = new Map<string, number>();
  return items.map((item) => {
    const key = getKey(item);
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    return { key: occurrence === 1 ? key : `${key}|${occurrence}`, item };
  });
}
