import { formatUnitless } from '@/format/numbers';

/** The note on a recomputed P/L percent. */
export function describePnlConflict(engineValue: number): string {
  return `Percent recomputed from prices. Engine reports ${formatUnitless(engineValue)}`;
}
