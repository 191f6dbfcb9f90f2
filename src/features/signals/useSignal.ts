import type { QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Feed } from '@/model/history/feed';
import { getSignalKey, type Signal } from '@/model/api/signal';
import { useSignals, type FeedQuery } from '@/queries/feedQueries';
import { queryKeys } from '@/session/queryKeys';
import { useSession } from '@/session/SessionContext';

function findSignal(feed: Feed<Signal> | undefined, signalKey: string): Signal | undefined {
  return feed?.items.find((signal) => getSignalKey(signal) === signalKey);
}

function findCachedSignal(queryClient: QueryClient, signalKey: string): Signal | undefined {
  // Keys match partially, so the empty filter selects the query of every filter.
  return queryClient
    .getQueriesData<Feed<Signal>>({ queryKey: queryKeys.signals({}) })
    .map(([, feed]) => findSignal(feed, signalKey))
    .find((signal) => signal !== undefined);
}

interface SignalLookup {
  signal: Signal | undefined;
  /** The latest signals. They are read only while `signal` is undefined. */
  query: FeedQuery<Signal>;
}

/** Retains the signal until the caller unmounts, because it can leave the cache while it is shown. */
export function useSignal(signalKey: string): SignalLookup {
  const { queryClient } = useSession();
  const [retainedSignal, setRetainedSignal] = useState(() =>
    findCachedSignal(queryClient, signalKey),
  );
  const query = useSignals({}, { isEnabled: retainedSignal === undefined });
  const signal = retainedSignal ?? findSignal(query.data, signalKey);
  if (signal !== retainedSignal) setRetainedSignal(signal);
  return { signal, query };
}
