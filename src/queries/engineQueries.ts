import type { Account } from '@/model/api/account';
import type { OrderFilter } from '@/model/api/filters';
import type { List } from '@/model/parsing/list';
import type { Order } from '@/model/api/order';
import type { PerformanceStats } from '@/model/api/performance';
import type { Position } from '@/model/api/position';
import type { RiskSnapshot } from '@/model/api/risk';
import type { StatusSummary } from '@/model/api/status';
import { useSession } from '@/session/SessionContext';
import {
  defineAccountQuery,
  defineOrdersQuery,
  definePerformanceQuery,
  definePositionsQuery,
  defineRiskQuery,
  defineStatusQuery,
} from './queryDefinitions';
import {
  useEngineQuery,
  useRefreshIntervalMs,
  type EngineQuery,
  type EngineQueryOptions,
} from './useEngineQuery';

const PERFORMANCE_INTERVAL_MS = 300_000;
const SECONDARY_RISK_INTERVAL_COUNT = 3;

export function useStatus(): EngineQuery<StatusSummary> {
  const status = useEngineQuery(defineStatusQuery(useSession().client));
  // The unreadable field can be the mode, so the previous status is not "last known": it is wrong.
  return status.error?.kind === 'malformed'
    ? { ...status, data: undefined, staleDataTime: null }
    : status;
}

export function useAccount(): EngineQuery<Account> {
  return useEngineQuery(defineAccountQuery(useSession().client));
}

export function usePositions(options?: EngineQueryOptions): EngineQuery<List<Position>> {
  return useEngineQuery(definePositionsQuery(useSession().client), options);
}

export function useOrders(
  filter: OrderFilter,
  options?: EngineQueryOptions,
): EngineQuery<List<Order>> {
  return useEngineQuery(defineOrdersQuery(useSession().client, filter), options);
}

/** For the Risk tab. */
export function useRisk(): EngineQuery<RiskSnapshot> {
  return useEngineQuery(defineRiskQuery(useSession().client));
}

/** For every other screen: polls at every third refresh. */
export function useSecondaryRisk(): EngineQuery<RiskSnapshot> {
  const intervalMs = useRefreshIntervalMs() * SECONDARY_RISK_INTERVAL_COUNT;
  return useEngineQuery(defineRiskQuery(useSession().client), { intervalMs });
}

export function usePerformance(days: number): EngineQuery<PerformanceStats> {
  const definition = definePerformanceQuery(useSession().client, days);
  return useEngineQuery(definition, { intervalMs: PERFORMANCE_INTERVAL_MS });
}

/** The status, or null if it is unknown or stale. */
export function useFreshStatus(): StatusSummary | null {
  const { data: status, isFresh } = useStatus();
  return isFresh && status ? status : null;
}
