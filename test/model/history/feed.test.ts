import { appendPage, createFeed, hasGap, mergeFeeds, truncateFeed } from '@/model/history/feed';
import { createList } from '@/model/parsing/list';

const accessors = { getKey: (item) => String(item.id), getTime: (item) => item.time };

/** Each id is also its item's time. */
function createIdPage(ids: number[], nextCursor: string | null = null, invalidCount = 0) {
  return { ...createList(ids.map((id) => ({ id, time: id }))), nextCursor, invalidCount };
}

function createIdFeed(...pageArguments: Parameters<typeof createIdPage>) {
  return createFeed(createIdPage(...pageArguments), accessors);
}

function getIds(feed) {
  return feed.items.map((item) => item.id);
}

describe('createFeed', () => {
  test('sorts newest first', () => {
    expect(getIds(createIdFeed([2, 3, 1]))).toEqual([3, 2, 1]);
  });

  test('reverses equal times on a page that is oldest first', () => {
    const items = [
      { id: 1, time: 10 },
      { id: 2, time: 20 },
      { id: 3, time: 20 },
    ];
    expect(getIds(createFeed({ ...createIdPage([]), items }, accessors))).toEqual([3, 2, 1]);
  });

  test('lists a repeated item once', () => {
    expect(getIds(createIdFeed([2, 2, 1]))).toEqual([2, 1]);
  });
});

describe('appendPage', () => {
  test('lists the items of overlapping pages once', () => {
    const feed = appendPage(createIdFeed([3, 2], 'a'), createIdPage([2, 1]), accessors);
    expect(getIds(feed)).toEqual([3, 2, 1]);
  });

  test('puts a newer page of an oldest-first engine at the start', () => {
    const feed = appendPage(createIdFeed([1, 2], 'a'), createIdPage([3, 4]), accessors);
    expect(getIds(feed)).toEqual([4, 3, 2, 1]);
  });

  test('ends paging when the cursors form a cycle', () => {
    const feed = appendPage(createIdFeed([3], 'a'), createIdPage([2], 'b'), accessors);
    expect(appendPage(feed, createIdPage([1], 'a'), accessors).nextCursor).toBeNull();
  });
});

describe('mergeFeeds', () => {
  test('keeps an item that has left the first page, with the cursor that follows it', () => {
    const feed = mergeFeeds(createIdFeed([3, 2], 'a'), createIdFeed([4, 3], 'b'), accessors);
    expect(getIds(feed)).toEqual([4, 3, 2]);
    expect(feed.nextCursor).toBe('a');
  });

  test('uses the new value of a changed item', () => {
    const newFeed = { ...createIdFeed([]), items: [{ id: 2, time: 2, isEdited: true }] };
    expect(mergeFeeds(createIdFeed([2, 1]), newFeed, accessors).items[0].isEdited).toBe(true);
  });

  test('restarts when the feeds do not overlap', () => {
    expect(getIds(mergeFeeds(createIdFeed([2, 1]), createIdFeed([9, 8]), accessors))).toEqual([
      9, 8,
    ]);
  });

  test('becomes empty when the engine has lost its items', () => {
    expect(getIds(mergeFeeds(createIdFeed([2, 1]), createIdFeed([]), accessors))).toEqual([]);
  });

  test('restarts after polls have added 1,000 items', () => {
    const feed = { ...createIdFeed([2, 1]), prependedCount: 1000 };
    expect(getIds(mergeFeeds(feed, createIdFeed([3, 2]), accessors))).toEqual([3, 2]);
  });

  test('does not count the unreadable rows of the first page again', () => {
    const firstFeed = createIdFeed([3, 2], 'a', 1);
    const feed = appendPage(firstFeed, createIdPage([1], null, 2), accessors);
    expect(mergeFeeds(feed, firstFeed, accessors).invalidCount).toBe(3);
  });

  test('replaces a truncated feed, which has no cursor', () => {
    const storedFeed = truncateFeed(createIdFeed([3, 2, 1]), 2);
    const newFeed = createIdFeed([4, 3], 'a');
    expect(mergeFeeds(storedFeed, newFeed, accessors)).toBe(newFeed);
  });
});

describe('hasGap', () => {
  const pagedFeed = appendPage(createIdFeed([3, 2], 'a'), createIdPage([1]), accessors);

  test('is true when the new page does not reach the loaded pages', () => {
    expect(hasGap(pagedFeed, createIdFeed([6, 5]), accessors)).toBe(true);
  });

  test('is false when the new page overlaps the loaded pages', () => {
    expect(hasGap(pagedFeed, createIdFeed([4, 3]), accessors)).toBe(false);
  });

  test('is false when only the first page was loaded', () => {
    expect(hasGap(createIdFeed([3, 2], 'a'), createIdFeed([6, 5]), accessors)).toBe(false);
  });
});

describe('truncateFeed', () => {
  test('keeps the newest items', () => {
    expect(getIds(truncateFeed(createIdFeed([1, 2, 3]), 2))).toEqual([3, 2]);
  });

  test('stores no cursor', () => {
    expect(truncateFeed(createIdFeed([1], 'a'), 2)).toMatchObject({
      nextCursor: null,
      isTruncated: true,
    });
  });

  test('leaves a complete feed unchanged', () => {
    const feed = createIdFeed([2, 1]);
    expect(truncateFeed(feed, 2)).toBe(feed);
  });
});
