/** A feed is the loaded pages of `/signals` or `/logs`: one list, newest first, without gaps. */
import type { Page } from '../parsing/list';

/** Polls add entries to a feed. At this count it restarts from its first page, to bound memory. */
const MAX_PREPENDED_COUNT = 1000;

export interface Feed<Item> extends Page<Item> {
  /** The cursors already requested. */
  usedCursors: string[];
  /** The part of `invalidCount` that is from pages after the first. */
  olderInvalidCount: number;
  prependedCount: number;
  /** True for a stored feed that has older entries. It has no cursor until it is read again. */
  isTruncated: boolean;
}

export interface ItemAccessors<Item> {
  getKey: (item: Item) => string;
  getTime: (item: Item) => number;
}

/** Keeps the first occurrence of each key, and sorts newest first. Equal times keep their order. */
function normalizeItems<Item>(items: Item[], { getKey, getTime }: ItemAccessors<Item>): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()].sort((a, b) => getTime(b) - getTime(a));
}

/** Reverses a page that is oldest first, because a sort would not reverse its equal times. */
function getPageItems<Item>({ items }: Page<Item>, { getTime }: ItemAccessors<Item>): Item[] {
  const firstItem = items[0];
  const lastItem = items.at(-1);
  const isOldestFirst = firstItem && lastItem && getTime(firstItem) < getTime(lastItem);
  return isOldestFirst ? [...items].reverse() : items;
}

export function createFeed<Item>(
  firstPage: Page<Item>,
  accessors: ItemAccessors<Item>,
): Feed<Item> {
  return {
    ...firstPage,
    items: normalizeItems(getPageItems(firstPage, accessors), accessors),
    usedCursors: [],
    olderInvalidCount: 0,
    prependedCount: 0,
    isTruncated: false,
  };
}

/** True if `feed` contains the oldest item of `newFeed`, so that no entry is between the two. */
function hasOverlap<Item>(
  feed: Feed<Item>,
  newFeed: Feed<Item>,
  { getKey }: ItemAccessors<Item>,
): boolean {
  const oldestItem = newFeed.items.at(-1);
  if (oldestItem === undefined) return false;
  const oldestKey = getKey(oldestItem);
  return feed.items.some((item) => getKey(item) === oldestKey);
}

/** True if entries are missing between `newFeed` and the older pages that `feed` has loaded. */
export function hasGap<Item>(
  feed: Feed<Item> | undefined,
  newFeed: Feed<Item>,
  accessors: ItemAccessors<Item>,
): boolean {
  return feed !== undefined && feed.usedCursors.length > 0 && !hasOverlap(feed, newFeed, accessors);
}

/**
 * Adds the entries of `newFeed` to `feed`. An entry that has left the first page is kept, because
 * it can be on screen. Without an overlap, the result is `newFeed`.
 */
export function mergeFeeds<Item>(
  feed: Feed<Item> | undefined,
  newFeed: Feed<Item>,
  accessors: ItemAccessors<Item>,
): Feed<Item> {
  if (!feed || feed.isTruncated || !hasOverlap(feed, newFeed, accessors)) return newFeed;

  const items = normalizeItems([...newFeed.items, ...feed.items], accessors);
  const prependedCount = feed.prependedCount + items.length - feed.items.length;
  const isFeedRedundant = items.length === newFeed.items.length && feed.usedCursors.length === 0;
  if (isFeedRedundant || prependedCount > MAX_PREPENDED_COUNT) return newFeed;
  return {
    ...feed,
    items,
    prependedCount,
    invalidCount: newFeed.invalidCount + feed.olderInvalidCount,
    olderInvalidCount: newFeed.olderInvalidCount + feed.olderInvalidCount,
    problems: newFeed.invalidCount > 0 ? newFeed.problems : feed.problems,
  };
}

/** Appends `page`, which was requested with `feed.nextCursor`. A repeated cursor ends paging. */
export function appendPage<Item>(
  feed: Feed<Item>,
  page: Page<Item>,
  accessors: ItemAccessors<Item>,
): Feed<Item> {
  const usedCursors = [...feed.usedCursors, feed.nextCursor ?? ''];
  const isCursorRepeated = page.nextCursor !== null && usedCursors.includes(page.nextCursor);
  return {
    ...feed,
    items: normalizeItems([...feed.items, ...getPageItems(page, accessors)], accessors),
    nextCursor: isCursorRepeated ? null : page.nextCursor,
    usedCursors,
    invalidCount: feed.invalidCount + page.invalidCount,
    olderInvalidCount: feed.olderInvalidCount + page.invalidCount,
    problems: feed.invalidCount > 0 ? feed.problems : page.problems,
  };
}

/** Keeps the first `itemCount` items of `feed` for storage, and no cursor, since one can expire. */
export function truncateFeed<Item>(feed: Feed<Item>, itemCount: number): Feed<Item> {
  if (feed.items.length <= itemCount && feed.nextCursor === null) return feed;
  const items = feed.items.slice(0, itemCount);
  return { ...feed, items, nextCursor: null, usedCursors: [], isTruncated: true };
}
