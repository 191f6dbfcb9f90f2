import { QueryClient } from '@tanstack/react-query';
import { createList } from '@/model/parsing/list';
import { defineFeedQuery } from '@/queries/feedDefinition';

/** Returns a function that reads the feed from an engine whose only page holds `ids`. */
function createFeedReader() {
  const queryClient = new QueryClient();
  return async (ids: number[]) => {
    const definition = defineFeedQuery(queryClient, {
      queryKey: ['feed'],
      isFiltered: false,
      accessors: { getKey: ({ id }) => String(id), getTime: ({ id }) => id },
      getPage: async () => ({ ...createList(ids.map((id) => ({ id }))), nextCursor: null }),
    });
    await queryClient.query(definition);
    return queryClient.getQueryData(definition.queryKey);
  };
}

test('an unchanged poll keeps the feed object', async () => {
  const readFeed = createFeedReader();
  const feed = await readFeed([2, 1]);
  expect(await readFeed([2, 1])).toBe(feed);
});

test('a new item keeps the objects of the other items', async () => {
  const readFeed = createFeedReader();
  const feed = await readFeed([2, 1]);
  const newFeed = await readFeed([3, 2, 1]);
  expect(newFeed.items[1]).toBe(feed.items[0]);
});
