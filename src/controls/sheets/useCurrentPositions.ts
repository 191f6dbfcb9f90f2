import { useEffect } from 'react';
import type { List } from '@/model/parsing/list';
import type { Position } from '@/model/api/position';
import { usePositions } from '@/queries/engineQueries';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { queryKeys } from '@/session/queryKeys';
import { useSession } from '@/session/SessionContext';

/** Reads the positions when a sheet opens. Until that read succeeds, cached ones count as stale. */
export function useCurrentPositions(): EngineQuery<List<Position>> {
  const { queryClient } = useSession();
  const positions = usePositions();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.positions }, { cancelRefetch: false });
  }, [queryClient]);
  return positions;
}
