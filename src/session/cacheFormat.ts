/** Converts between the query cache and its stored form. */
import type { Query } from '@tanstack/react-query';
import * as z from 'zod';
import { parseJson } from '@/engine/http/parseJson';
import { accountSchema } from '@/model/api/account';
import { truncateFeed, type Feed } from '@/model/history/feed';
import { logEntrySchema } from '@/model/api/logEntry';
import { orderSchema } from '@/model/api/order';
import { performanceSchema } from '@/model/api/performance';
import { positionSchema } from '@/model/api/position';
import { riskSchema } from '@/model/api/risk';
import { signalSchema } from '@/model/api/signal';
import { statusSchema } from '@/model/api/status';
import { validateValue } from '@/model/parsing/validation';

/** Increment when a model changes. A cache of another version is discarded, not migrated. */
const CACHE_VERSION = 1;
/** A UTF-16 code unit is at most 3 bytes of UTF-8, which keeps the cache under 1 MB. */
const MAX_CACHE_LENGTH = 330_000;
const MAX_FEED_ITEM_COUNT = 50;

function createListSchema(itemSchema: z.ZodType): z.ZodObject {
  return z.object({
    items: z.array(itemSchema),
    invalidCount: z.number(),
    problems: z.array(z.object({ path: z.string(), expected: z.string(), received: z.string() })),
  });
}

function createFeedSchema(itemSchema: z.ZodType): z.ZodObject {
  return createListSchema(itemSchema).extend({
    nextCursor: z.string().nullable(),
    usedCursors: z.array(z.string()),
    olderInvalidCount: z.number(),
    prependedCount: z.number(),
    isTruncated: z.boolean(),
  });
}

/** In order of priority, for when not every response fits in `MAX_CACHE_LENGTH`. */
const SCHEMAS_BY_ENDPOINT = new Map<unknown, z.ZodType>([
  ['status', statusSchema],
  ['account', accountSchema],
  ['risk', riskSchema],
  ['positions', createListSchema(positionSchema)],
  ['performance', performanceSchema],
  ['signals', createFeedSchema(signalSchema)],
  ['logs', createFeedSchema(logEntrySchema)],
  ['orders', createListSchema(orderSchema)],
]);

const entrySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  updatedAt: z.number(),
  data: z.unknown(),
});
const cacheSchema = z.object({
  version: z.literal(CACHE_VERSION),
  connectionId: z.string(),
  entries: z.array(entrySchema),
});

type CacheEntry = z.output<typeof entrySchema>;

/** Returns undefined for a query that is not stored: one without data, or a filtered feed. */
function getStoredData({ queryKey: [endpoint, filter], state }: Query): unknown {
  if (state.data === undefined || (endpoint !== 'signals' && endpoint !== 'logs'))
    return state.data;
  if (Object.values(filter as object).some(Boolean)) return undefined;
  return truncateFeed(state.data as Feed<unknown>, MAX_FEED_ITEM_COUNT);
}

export function encodeCache(connectionId: string, queries: Query[]): string {
  const encodedEntries: string[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const endpoint of SCHEMAS_BY_ENDPOINT.keys()) {
    for (const query of queries.filter(({ queryKey }) => queryKey[0] === endpoint)) {
      const data = getStoredData(query);
      if (data === undefined) continue;
      const entry: CacheEntry = {
        queryKey: query.queryKey,
        updatedAt: query.state.dataUpdatedAt,
        data,
      };
      const encodedEntry = JSON.stringify(entry);
      if (encodedEntry.length > remainingLength) continue;
      encodedEntries.push(encodedEntry);
      remainingLength -= encodedEntry.length;
    }
  }
  // Joining the measured entries avoids encoding them a second time.
  const header = `"version":${CACHE_VERSION},"connectionId":${JSON.stringify(connectionId)}`;
  return `{${header},"entries":[${encodedEntries.join(',')}]}`;
}

/** Returns the valid entries. A cache of another connection or version has none. */
export function decodeCache(connectionId: string, text: string): CacheEntry[] {
  const cache = cacheSchema.safeParse(parseJson(text)).data;
  if (cache?.connectionId !== connectionId) return [];
  return cache.entries.flatMap((entry) => {
    const schema = SCHEMAS_BY_ENDPOINT.get(entry.queryKey[0]);
    const result = schema && validateValue(schema, entry.data);
    return result?.isValid ? [{ ...entry, data: result.value }] : [];
  });
}
