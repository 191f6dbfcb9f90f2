/** Every age is measured against `serverTime`, because the phone's clock can differ from the engine's. */
import { isEngineActive } from './controlRules';
import { getDailyLoss, type DailyLoss } from './figures/dailyLoss';
import type { RiskSnapshot } from './api/risk';
import type { StatusSummary } from './api/status';

const MAX_SCAN_LATENESS_MS = 2 * 60_000;
const MAX_SCAN_AGE_MS = 15 * 60_000;
const MAX_ACCOUNT_AGE_MS = 5 * 60_000;

export type Alert =
  | { kind: 'engineError' }
  | { kind: 'dailyLoss'; dailyLoss: DailyLoss }
  | { kind: 'scanOverdue' }
  | { kind: 'dailyLossUnknown' };

/** Without `nextScanAt`, a hung engine looks the same as a closed market, so the result is false. */
export function isScanOverdue(status: StatusSummary, serverTime: number): boolean {
  return (
    isEngineActive(status) &&
    status.nextScanAt !== null &&
    serverTime - status.nextScanAt > MAX_SCAN_LATENESS_MS
  );
}

/** Whether the header shows the scan's age in amber. */
export function isScanAgeSuspicious(status: StatusSummary, serverTime: number): boolean {
  if (status.nextScanAt !== null) return isScanOverdue(status, serverTime);
  return (
    isEngineActive(status) &&
    status.lastScanAt !== null &&
    serverTime - status.lastScanAt > MAX_SCAN_AGE_MS
  );
}

export function isAccountOutdated(asOf: number, serverTime: number): boolean {
  return serverTime - asOf > MAX_ACCOUNT_AGE_MS;
}

interface AlertInputs {
  status: StatusSummary | undefined;
  hasOverdueScan: boolean;
  /** 'failed' if the last read of `/risk` failed or was malformed. */
  risk: RiskSnapshot | 'failed' | undefined;
}

/** Most severe first. */
export function getAlerts({ status, hasOverdueScan, risk }: AlertInputs): Alert[] {
  const dailyLoss = risk && risk !== 'failed' ? getDailyLoss(risk) : null;
  const alerts: Alert[] = [];
  if (status?.state === 'error') alerts.push({ kind: 'engineError' });
  if (dailyLoss && dailyLoss.level !== 'normal') alerts.push({ kind: 'dailyLoss', dailyLoss });
  if (hasOverdueScan) alerts.push({ kind: 'scanOverdue' });
  if (risk === 'failed') alerts.push({ kind: 'dailyLossUnknown' });
  return alerts;
}
