import { createStore, type StoreApi } from 'zustand';
import {
  createFlattenProgress,
  updateFlattenProgress,
  type FlattenProgress,
  type FlattenSnapshot,
} from '@/model/flattenProgress';
import type { Position } from '@/model/position';
import type { TradingMode } from '@/model/status';
import type { ControlRequest } from '../ControlRequest';

export const FLATTEN_TIMEOUT_SECONDS = 60;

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
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateRun(changes: Partial<FlattenRun>): void {
    store.setState(({ run }) => ({ run: run && { ...run, ...changes } }));
  }

  return {
    store,
    startRun(request, positions) {
      clearTimeout(timer);
      const remainingMs = request.sentAt + FLATTEN_TIMEOUT_SECONDS * 1000 - Date.now();
      timer = setTimeout(() => updateRun({ hasTimedOut: true }), remainingMs);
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
      updateRun({ progress: updateFlattenProgress(run.progress, snapshot), checkedAt: Date.now() });
    },
    recordMode(mode) {
      const { run } = store.getState();
      if (!run || run.hasModeChanged || run.mode === mode) return;
      updateRun(run.mode === null ? { mode } : { hasModeChanged: true });
    },
    clearRun() {
      clearTimeout(timer);
      store.setState({ run: null });
    },
  };
}
