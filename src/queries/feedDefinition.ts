import { replaceEqualDeep, type QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  appendPage,
  createFeed,
  hasGap,
  mergeFeeds,
  type Feed,
  type ItemAccessors,
} from '@/model/history/feed';
import type { Page } from '@/model/parsing/list';
import type { QueryDefinition } from './queryDefinitions';

/** Each search text is a query, so unused ones must not accumulate. */
const FILTERED_GC_TIME_MS = 60_000;
const MAX_GAP_PAGE_COUNT = 4;

export interface FeedSource<Item> {
  queryKey: QueryKey;
  isFiltered: boolean;
  accessors: ItemAccessors<Item>;
  getPage: (cursor: string | undefined, abortSignal: AbortSignal) => Promise<Page<Item>>;
}

/**
 * Reuses the previous object of each unchanged item, so that its row does not render again. The
 * default structural sharing compares by index, which a new first entry shifts.
 */
function shareItems<Item>(
  previous: Feed<Item> | undefined,
  next: Feed<Item>,
  { getKey }: ItemAccessors<Item>,
): Feed<Item> {
  if (!previous || previous === next) return next;
  const previousItems = new Map(previous.items.map((item) => [getKey(item), item]));
  const items = next.items.map((item) => replaceEqualDeep(previousItems.get(getKey(item)), item));
  const feed = { ...next, items };
  const hasSameItems = items.every((item, index) => item === previous.items[index]);
  return hasSameItems ? replaceEqualDeep(previous, feed) : feed;
}

/** Reads only the first page, unless more than a page of entries has arrived since the last read. */
export function defineFeedQuery<Item>(
  queryClient: QueryClient,
  { queryKey, isFiltered, accessors, getPage }: FeedSource<Item>,
): QueryDefinition<Feed<Item>> {
  const getCachedFeed = (): Feed<Item> | undefined => queryClient.getQueryData(queryKey);

  return {
    queryKey,
    async queryFn({ signal }) {
      let newFeed = createFeed(await getPage(undefined, signal), accessors);
      while (
        newFeed.nextCursor !== null &&
        newFeed.usedCursors.length < MAX_GAP_PAGE_COUNT &&
        hasGap(getCachedFeed(), newFeed, accessors)
      ) {
        newFeed = appendPage(newFeed, await getPage(newFeed.nextCursor, signal), accessors);
      }
      return mergeFeeds(getCachedFeed(), newFeed, accessors);
    },
    gcTime: isFiltered ? FILTERED_GC_TIME_MS : Infinity,
    structuralSharing: (previous, next) =>
      shareItems(previous as Feed<Item> | undefined, next as Feed<Item>, accessors),
  };
}
