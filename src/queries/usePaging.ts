import { useQuery } from '@tanstack/react-query';
import { toEngineError, type EngineError } from '@/engine/EngineError';
import { appendPage, type Feed } from '@/model/history/feed';
import { useSession } from '@/session/SessionContext';
import type { FeedSource } from './feedDefinition';
import type { EngineQuery } from './useEngineQuery';

export interface Paging {
  /** False only when every entry of the engine has been loaded. */
  hasMore: boolean;
  isLoading: boolean;
  error: EngineError | null;
  loadMore: () => void;
}

/** Loads older pages into `feedQuery`. An infinite query would request every page on each poll. */
export function usePaging<Item>(
  source: FeedSource<Item>,
  feedQuery: EngineQuery<Feed<Item>>,
): Paging {
  const { queryClient } = useSession();
  const { data: feed, isPreviousData, refetch: refetchFeed } = feedQuery;
  const cursor = feed?.nextCursor ?? undefined;

  // A page is a query of its own so that a control, a mode change and Forget cancel it.
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['page', source.queryKey, cursor],
    enabled: false,
    gcTime: 0,
    networkMode: 'always',
    queryFn: async ({ signal }) => {
      const page = await source.getPage(cursor, signal);
      const query = queryClient.getQueryCache().find<Feed<Item>>({ queryKey: source.queryKey });
      const current = query?.state.data;
      if (!signal.aborted && current && current.nextCursor === cursor) {
        // `setQueryData` would also mark the first page as fresh.
        query.setState({ data: appendPage(current, page, source.accessors) });
      }
      return null;
    },
  });

  return {
    hasMore: cursor !== undefined || feed?.isTruncated === true,
    isLoading: isFetching,
    error: error && toEngineError(error),
    loadMore: () => {
      // `cursor` then belongs to the previous filter.
      if (isPreviousData) return;
      if (cursor !== undefined) void refetch({ cancelRefetch: false });
      else if (feed?.isTruncated) void refetchFeed();
    },
  };
}
