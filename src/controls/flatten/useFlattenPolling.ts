import type { EngineClient } from '@/engine/EngineClient';
import type { FlattenSnapshot } from '@/model/flattenProgress';
import { getWorkingOrderSymbols } from '@/model/api/order';
import { readCurrentStatus } from '@/queries/readCurrentStatus';
import { useEngineQuery } from '@/queries/useEngineQuery';
import { useSession } from '@/session/SessionContext';
import { useController } from '../ControllerProvider';
import type { ControlRequest } from '../ControlRequest';
import type { FlattenRun } from './createFlattenTracker';

/** At most 120 requests a minute, which is under Alpaca's limit of 200. */
const CLOSING_INTERVAL_MS = 2000;

async function readSnapshot(
  client: EngineClient,
  request: ControlRequest,
  abortSignal: AbortSignal,
): Promise<FlattenSnapshot> {
  // Orders are read first, so an order that fills between the two reads appears in at least one.
  const openOrders = await client.getOrders('open', abortSignal);
  const positions = await client.getPositions(abortSignal);

  const workingSymbols = getWorkingOrderSymbols(openOrders.items);
  const isEveryPositionClosing = positions.items.every(({ symbol }) => workingSymbols.has(symbol));
  // The order history only explains a position that remains open, so its failure is not an error.
  const allOrders = isEveryPositionClosing
    ? null
    : await client.getOrders('all', abortSignal).catch(() => null);
  const startTime = request.statusBefore?.serverTime ?? request.sentAt;
  const rejectedOrders = allOrders?.items.filter(
    (order) => order.status === 'rejected' && order.submittedAt >= startTime,
  );
  return { openOrders, positions, rejectedOrders: rejectedOrders ?? [] };
}

/** Polls the progress of `run`. Returns true while that progress is stale. */
export function useFlattenPolling(run: FlattenRun | null): boolean {
  const session = useSession();
  const { flattenTracker } = useController();
  const isEnabled = run !== null && !run.hasModeChanged;
  const isClosing = run !== null && !run.hasTimedOut && !run.progress.isFlat;

  const query = useEngineQuery(
    {
      queryKey: ['flatten', run?.request.requestId],
      gcTime: 0,
      queryFn: async ({ signal }) => {
        if (!run) return null;
        const snapshot = await readSnapshot(session.client, run.request, signal);
        // The snapshot does not name its account. A change of mode must not be taken for flat.
        if (run.mode !== null) await readCurrentStatus(session, signal);
        if (!signal.aborted) flattenTracker.recordSnapshot(run.request.requestId, snapshot);
        return null;
      },
    },
    { isEnabled, intervalMs: isClosing ? CLOSING_INTERVAL_MS : undefined },
  );
  return isEnabled && (query.error !== null || query.staleDataTime !== null);
}
