import { formatNumber } from '@/format/numbers';

/** The note on a recomputed P/L percent. `engineValue` has no unit, because its unit is unknown. */
export function describePnlConflict(engineValue: number): string {
  const value = formatNumber(engineValue, { minDecimals: 0, maxDecimals: 4 });
  return `Percent recomputed from prices. Engine reports ${value}`;
}
