/** A feed is the loaded pages of `/signals` or `/logs`, joined into one list without gaps. */
import type { Page } from './list';

/** Polls add entries to a feed. At this count it restarts from its first page, to bound memory. */
const MAX_PREPENDED_COUNT = 1000;

export interface Feed<Item> extends Page<Item> {
  /** The cursors already requested. */
  usedCursors: string[];
  /** The part of `invalidCount` that is from pages after the first. */
  olderInvalidCount: number;
  prependedCount: number;
  /** True if `items` was cut for storage, so that `nextCursor` does not continue it. */
  isTruncated: boolean;
}

type GetKey<Item> = (item: Item) => string;

function removeDuplicates<Item>(items: Item[], getKey: GetKey<Item>): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

export function createFeed<Item>(firstPage: Page<Item>, getKey: GetKey<Item>): Feed<Item> {
  return {
    ...firstPage,
    items: removeDuplicates(firstPage.items, getKey),
    usedCursors: [],
    olderInvalidCount: 0,
    prependedCount: 0,
    isTruncated: false,
  };
}

/** The index in `feed` of the oldest item of `newFeed`, or −1 if the two do not overlap. */
function findOverlapIndex<Item>(
  feed: Feed<Item>,
  newFeed: Feed<Item>,
  getKey: GetKey<Item>,
): number {
  const oldestItem = newFeed.items.at(-1);
  if (oldestItem === undefined) return -1;
  const oldestKey = getKey(oldestItem);
  return feed.items.findIndex((item) => getKey(item) === oldestKey);
}

function hasOlderPages<Item>(feed: Feed<Item> | undefined): feed is Feed<Item> {
  return feed !== undefined && feed.usedCursors.length > 0;
}

/** True if entries are missing between `newFeed` and the older pages that `feed` has loaded. */
export function hasGap<Item>(
  feed: Feed<Item> | undefined,
  newFeed: Feed<Item>,
  getKey: GetKey<Item>,
): boolean {
  return hasOlderPages(feed) && findOverlapIndex(feed, newFeed, getKey) < 0;
}

/** Replaces the start of `feed` with `newFeed`. Older pages are kept only if the two overlap. */
export function mergeFeeds<Item>(
  feed: Feed<Item> | undefined,
  newFeed: Feed<Item>,
  getKey: GetKey<Item>,
): Feed<Item> {
  if (!hasOlderPages(feed)) return newFeed;
  const overlapIndex = findOverlapIndex(feed, newFeed, getKey);
  if (overlapIndex < 0) return newFeed;

  const items = removeDuplicates([...newFeed.items, ...feed.items.slice(overlapIndex + 1)], getKey);
  const prependedCount = feed.prependedCount + items.length - feed.items.length;
  if (prependedCount > MAX_PREPENDED_COUNT) return newFeed;
  return {
    ...feed,
    items,
    prependedCount,
    invalidCount: newFeed.invalidCount + feed.olderInvalidCount,
    problems: newFeed.invalidCount > 0 ? newFeed.problems : feed.problems,
  };
}

/** Appends `page`, which was requested with `feed.nextCursor`. A repeated cursor ends paging. */
export function appendPage<Item>(
  feed: Feed<Item>,
  page: Page<Item>,
  getKey: GetKey<Item>,
): Feed<Item> {
  const usedCursors = [...feed.usedCursors, feed.nextCursor ?? ''];
  const isCursorRepeated = page.nextCursor !== null && usedCursors.includes(page.nextCursor);
  return {
    ...feed,
    items: removeDuplicates([...feed.items, ...page.items], getKey),
    nextCursor: isCursorRepeated ? null : page.nextCursor,
    usedCursors,
    invalidCount: feed.invalidCount + page.invalidCount,
    olderInvalidCount: feed.olderInvalidCount + page.invalidCount,
    problems: feed.invalidCount > 0 ? feed.problems : page.problems,
  };
}

/** Keeps the first `itemCount` items of `feed`, for storage. */
export function truncateFeed<Item>(feed: Feed<Item>, itemCount: number): Feed<Item> {
  if (feed.items.length <= itemCount) return feed;
  const items = feed.items.slice(0, itemCount);
  return { ...feed, items, nextCursor: null, usedCursors: [], isTruncated: true };
}
