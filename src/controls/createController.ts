import { createStore, type StoreApi } from 'zustand';
import type { ControlAction } from '@/model/api/control';
import { showsControlEffect } from '@/model/controlRules';
import type { List } from '@/model/parsing/list';
import type { Position } from '@/model/api/position';
import type { TradingMode } from '@/model/api/status';
import { queryKeys } from '@/session/queryKeys';
import { subscribeToStatus } from '@/session/subscribeToStatus';
import {
  checkConfirmation,
  getLastKnownStatus,
  type Confirmation,
  type ControlContext,
  type NotSentReason,
} from './checkConfirmation';
import { postControl, type ControlOutcome, type ControlRequest } from './ControlRequest';
import { createFlattenTracker, type FlattenTracker } from './flatten/createFlattenTracker';
import { waitForStop } from './waitForStop';

const DEMO_PENDING_MS = 700;

interface ControllerState {
  /** Confirmed, and being checked or awaiting a response. */
  pendingActions: readonly ControlAction[];
  /** The request that was sent last. */
  lastRequest: ControlRequest | null;
}

/** The only sender of controls. It sends each confirmation at most once, and queues nothing. */
export interface Controller {
  store: StoreApi<ControllerState>;
  flattenTracker: FlattenTracker;
  /** Resolves when sending starts, before the response. A repeat of a pending action is ignored. */
  confirm: (confirmation: Confirmation) => Promise<'sending' | 'duplicate' | NotSentReason>;
  getLastKnownMode: () => TradingMode | null;
  /** Starts matching later reads against the requests. Returns the function that stops it. */
  observeEffects: () => () => void;
}

export function createController(
  context: ControlContext,
  onOutcome: (request: ControlRequest) => void,
): Controller {
  const { session, services } = context;
  const { queryClient } = session;
  const store = createStore<ControllerState>(() => ({ pendingActions: [], lastRequest: null }));
  const flattenTracker = createFlattenTracker();

  function getLastKnownMode(): TradingMode | null {
    return getLastKnownStatus(context)?.mode ?? null;
  }

  /** Returns false if `action` is already pending. */
  function acquireAction(action: ControlAction): boolean {
    const { pendingActions } = store.getState();
    if (pendingActions.includes(action)) return false;
    store.setState({ pendingActions: [...pendingActions, action] });
    return true;
  }

  function releaseAction(action: ControlAction): void {
    store.setState(({ pendingActions }) => ({
      pendingActions: pendingActions.filter((other) => other !== action),
    }));
  }

  function reportOutcome(request: ControlRequest): void {
    const isLastRequest = store.getState().lastRequest?.requestId === request.requestId;
    if (isLastRequest) store.setState({ lastRequest: request });
    onOutcome(request);
  }

  function refreshQueries(): void {
    void queryClient.invalidateQueries({ type: 'inactive', refetchType: 'none' });
    void queryClient.refetchQueries({ type: 'active' });
  }

  async function getOutcome(request: ControlRequest): Promise<ControlOutcome> {
    if (session.kind === 'demo') {
      await new Promise((resolve) => setTimeout(resolve, DEMO_PENDING_MS));
      return { status: 'demo', message: null };
    }
    // Android runs five requests per host, so stalled reads would queue the control behind them.
    void queryClient.cancelQueries();
    return postControl(session.client, request);
  }

  /** The caller has acquired `action`. */
  async function sendAction(action: ControlAction): Promise<void> {
    const positions = queryClient.getQueryData<List<Position>>(queryKeys.positions)?.items ?? [];
    const pendingRequest: ControlRequest = {
      requestId: services.createId(),
      action,
      sentAt: Date.now(),
      statusBefore: getLastKnownStatus(context),
      status: 'pending',
      message: null,
    };
    store.setState({ lastRequest: pendingRequest });
    if (action === 'flatten') flattenTracker.clearRun();

    const request = { ...pendingRequest, ...(await getOutcome(pendingRequest)) };
    if (action === 'flatten' && (request.status === 'accepted' || request.status === 'failed')) {
      flattenTracker.startRun(request, positions);
      flattenTracker.recordMode(getLastKnownMode());
    }
    // The previous state and mode are no longer known, and must not hide Stop or Switch to paper.
    void queryClient.invalidateQueries({ queryKey: queryKeys.status, refetchType: 'none' });
    releaseAction(action);
    reportOutcome(request);
    refreshQueries();
  }

  async function findNotSentReason(confirmation: Confirmation): Promise<NotSentReason | null> {
    if (session.kind === 'demo') return null;
    const reason = await checkConfirmation(context, confirmation);
    if (reason || !confirmation.shouldStopFirst || !acquireAction('stop')) return reason;

    if (!(await waitForStop(sendAction('stop'), services.appState))) return 'suspended';
    // The hold is complete and Stop is sent, so closing the sheet no longer cancels the flatten.
    return checkConfirmation(context, {
      ...confirmation,
      abortSignal: new AbortController().signal,
    });
  }

  const confirm: Controller['confirm'] = async (confirmation) => {
    const { action } = confirmation;
    if (!acquireAction(action)) return 'duplicate';
    const reason = await findNotSentReason(confirmation);
    if (reason) releaseAction(action);
    else void sendAction(action);
    return reason ?? 'sending';
  };

  function confirmLastRequest(isConfirmed: (request: ControlRequest) => boolean): void {
    const { lastRequest } = store.getState();
    if (lastRequest && lastRequest.status !== 'confirmed' && isConfirmed(lastRequest)) {
      reportOutcome({ ...lastRequest, status: 'confirmed', message: null });
    }
  }

  function observeEffects(): () => void {
    const unsubscribeStatus = subscribeToStatus(queryClient, (status) => {
      if (!status) return;
      flattenTracker.recordMode(status.mode);
      confirmLastRequest(
        (request) =>
          request.status === 'failed' &&
          showsControlEffect(request.action, request.statusBefore, status),
      );
    });
    const unsubscribeFlatten = flattenTracker.store.subscribe(({ run }, previous) => {
      if (!run?.progress.isFlat || previous.run?.progress.isFlat) return;
      confirmLastRequest(({ requestId }) => requestId === run.request.requestId);
      refreshQueries();
    });
    return () => {
      unsubscribeStatus();
      unsubscribeFlatten();
      flattenTracker.clearRun();
    };
  }

  return { store, flattenTracker, confirm, getLastKnownMode, observeEffects };
}
