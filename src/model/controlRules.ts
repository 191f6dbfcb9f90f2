import type { ControlAction } from './api/control';
import type { EngineStatus, StatusSummary, TradingMode } from './api/status';

/** A later scan is the engine's own schedule, not the effect of the request. */
const MAX_SCAN_DELAY_MS = 60_000;

export type DisabledReason =
  'offline' | 'statusUnavailable' | 'alreadyPaper' | 'alreadyLive' | 'liveNotAllowed';

/** True for a control that can lead to new orders. The others reduce risk, and never wait on a read. */
export function canIncreaseRisk(action: ControlAction): boolean {
  return action === 'start' || action === 'scan' || action === 'live';
}

export function requiresBiometrics(action: ControlAction, mode: TradingMode | null): boolean {
  return action === 'live' || (canIncreaseRisk(action) && mode === 'live');
}

export function isEngineActive({ state }: StatusSummary): boolean {
  return state === 'running' || state === 'scanning';
}

/** `freshStatus` is null when the status is unknown or stale. Returns null for an enabled control. */
export function getDisabledReason(
  action: ControlAction,
  freshStatus: StatusSummary | null,
  isOffline: boolean,
): DisabledReason | null {
  if (isOffline) return 'offline';
  if (!freshStatus) return canIncreaseRisk(action) ? 'statusUnavailable' : null;
  if (action === 'paper' && freshStatus.mode === 'paper') return 'alreadyPaper';
  if (action === 'live' && freshStatus.mode === 'live') return 'alreadyLive';
  if (action === 'live' && !freshStatus.liveAllowedByBackend) return 'liveNotAllowed';
  return null;
}

function showsRequestedScan(before: EngineStatus, after: EngineStatus): boolean {
  const deadline = Math.min(before.serverTime + MAX_SCAN_DELAY_MS, before.nextScanAt ?? Infinity);
  if (after.state === 'scanning' && before.state !== 'scanning') return after.serverTime < deadline;
  return (
    after.lastScanAt !== null &&
    after.lastScanAt > (before.lastScanAt ?? 0) &&
    after.lastScanAt < deadline
  );
}

/** Whether `after`, a status read after `action` was sent, proves that the action took effect. */
export function showsControlEffect(
  action: ControlAction,
  before: EngineStatus | undefined,
  after: EngineStatus,
): boolean {
  switch (action) {
    case 'start':
      return isEngineActive(after);
    case 'stop':
      return after.state === 'stopped';
    case 'paper':
    case 'live':
      return after.mode === action;
    case 'scan':
      return before !== undefined && showsRequestedScan(before, after);
    case 'flatten':
      // Only positions and orders show it.
      return false;
  }
}
