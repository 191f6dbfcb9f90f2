import { createStore, type StoreApi } from 'zustand';
import {
  createFlattenProgress,
  markUnclosedAsUnknown,
  updateFlattenProgress,
  type FlattenProgress,
  type FlattenSnapshot,
} from '@/model/flattenProgress';
import type { Position } from '@/model/api/position';
import type { TradingMode } from '@/model/api/status';
import type { ControlRequest } from '../ControlRequest';

export const FLATTEN_TIMEOUT_SECONDS = 60;
/** A flat account is followed for this long, because a running engine can buy again. */
const FLAT_OBSERVATION_MS = 60_000;

/** A flatten that was accepted, or whose outcome is unknown. */
export interface FlattenRun {
  request: ControlRequest;
  /** The account that is being flattened. Null until a status has been read. */
  mode: TradingMode | null;
  progress: FlattenProgress;
  /** When `progress` was last read from the engine. */
  checkedAt: number | null;
  hasTimedOut: boolean;
  /** Once true, `progress` is final: responses now describe another account. */
  hasModeChanged: boolean;
}

export interface FlattenTracker {
  store: StoreApi<{ run: FlattenRun | null }>;
  startRun: (request: ControlRequest, positions: readonly Position[]) => void;
  recordSnapshot: (requestId: string, snapshot: FlattenSnapshot) => void;
  recordMode: (mode: TradingMode | null) => void;
  clearRun: () => void;
}

export function createFlattenTracker(): FlattenTracker {
  const store = createStore<{ run: FlattenRun | null }>(() => ({ run: null }));
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let flatTimer: ReturnType<typeof setTimeout> | undefined;

  function clearRun(): void {
    clearTimeout(timeoutTimer);
    clearTimeout(flatTimer);
    store.setState({ run: null });
  }

  function updateRun(changes: Partial<FlattenRun>): void {
    store.setState(({ run }) => ({ run: run && { ...run, ...changes } }));
  }

  return {
    store,
    startRun(request, positions) {
      clearRun();
      const remainingMs = request.sentAt + FLATTEN_TIMEOUT_SECONDS * 1000 - Date.now();
      timeoutTimer = setTimeout(() => updateRun({ hasTimedOut: true }), remainingMs);
      const mode = request.statusBefore?.mode ?? null;
      const progress = createFlattenProgress(positions);
      store.setState({
        run: {
          request,
          mode,
          progress,
          checkedAt: null,
          hasTimedOut: false,
          hasModeChanged: false,
        },
      });
    },
    recordSnapshot(requestId, snapshot) {
      const { run } = store.getState();
      if (run?.request.requestId !== requestId || run.hasModeChanged) return;
      const progress = updateFlattenProgress(run.progress, snapshot);
      if (!progress.isFlat) clearTimeout(flatTimer);
      else if (!run.progress.isFlat) flatTimer = setTimeout(clearRun, FLAT_OBSERVATION_MS);
      updateRun({ progress, checkedAt: Date.now() });
    },
    recordMode(mode) {
      const { run } = store.getState();
      if (!run || run.hasModeChanged || run.mode === mode) return;
      if (run.mode === null) updateRun({ mode });
      // Next to the new mode, "flat" would be read as a statement about the other account.
      else if (run.progress.isFlat) clearRun();
      else updateRun({ hasModeChanged: true, progress: markUnclosedAsUnknown(run.progress) });
    },
    clearRun,
  };
}
