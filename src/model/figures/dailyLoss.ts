import type { RiskSnapshot } from '../api/risk';

const WARNING_PERCENT = 80;

export interface DailyLoss {
  level: 'normal' | 'warning' | 'reached';
  /** Rounded down, so that it reads 80 or 100 only when `level` has changed. */
  usedPercent: number;
  remainingAmount: number;
  /** The loss beyond the limit. */
  excessAmount: number;
}

function getLevel(usedPercent: number): DailyLoss['level'] {
  if (usedPercent >= 100) return 'reached';
  return usedPercent >= WARNING_PERCENT ? 'warning' : 'normal';
}

/** Returns null when no limit is set. Compares whole cents, because 800.8 / 1001 < 0.8 in doubles. */
export function getDailyLoss(risk: RiskSnapshot): DailyLoss | null {
  const limitCents = Math.round(risk.dailyLossLimit * 100);
  if (limitCents === 0) return null;
  const usedCents = Math.round(risk.dailyLossUsed * 100);
  const usedPercent = Math.floor((usedCents * 100) / limitCents);
  return {
    level: getLevel(usedPercent),
    usedPercent,
    remainingAmount: Math.max(limitCents - usedCents, 0) / 100,
    excessAmount: Math.max(usedCents - limitCents, 0) / 100,
  };
}
