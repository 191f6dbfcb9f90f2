import { useIsFocused } from 'expo-router';
import type { EngineStatus } from '@/model/api/status';
import { queryKeys } from '@/session/queryKeys';
import { useSession } from '@/session/SessionContext';
import { useClockValue } from '@/ui/useClockValue';
import { useStatus } from '@/queries/engineQueries';

/**
 * `useClockValue` on the engine's clock, or null without a status. The clock stops while the status
 * is stale, because what the engine has done since then is unknown, and on a hidden screen.
 */
export function useServerClockValue<Value extends string | boolean | null>(
  select: (status: EngineStatus, serverTime: number) => Value,
): Value | null {
  const { queryClient } = useSession();
  const { data: summary, isFresh } = useStatus();
  const isRunning = useIsFocused() && isFresh;
  return useClockValue((now) => {
    const state = queryClient.getQueryState<EngineStatus>(queryKeys.status);
    if (!summary || !state?.data) return null;
    return select(state.data, state.data.serverTime + (isRunning ? now - state.dataUpdatedAt : 0));
  });
}
