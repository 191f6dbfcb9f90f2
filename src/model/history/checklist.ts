import { formatEnumValue } from '@/format/text';
import { CHECK_KEYS, type Check } from '../api/signal';

const CHECK_LABELS = new Map([
  ['vwap', 'VWAP'],
  ['rsi', 'RSI'],
  ['macd', 'MACD'],
  ['htf', 'Higher timeframe'],
]);

export function getCheckLabel(key: string): string {
  return CHECK_LABELS.get(key) ?? formatEnumValue(key);
}

/**
 * The six criteria in the order of `CHECK_KEYS`, followed by the engine's other checks. A criterion
 * that is absent from `checks` is n/a.
 */
export function getChecklist(checks: readonly Check[]): Check[] {
  const criteria = CHECK_KEYS.map(
    (key): Check =>
      checks.find((check) => check.key === key) ?? { key, result: 'na', value: null, note: null },
  );
  return [...criteria, ...checks.filter((check) => !criteria.includes(check))];
}

/** Counts the rows of `getChecklist(checks)`. */
export function countCheckResults(
  checks: readonly Check[],
): Record<Check['result'] | 'total', number> {
  const checklist = getChecklist(checks);
  const counts = { pass: 0, fail: 0, na: 0, total: checklist.length };
  for (const { result } of checklist) counts[result] += 1;
  return counts;
}

/** For example "4 passed · 1 failed · 1 n/a". */
export function describeCheckResults(checks: readonly Check[]): string {
  const { pass, fail, na } = countCheckResults(checks);
  return [`${pass} passed`, fail > 0 && `${fail} failed`, na > 0 && `${na} n/a`]
    .filter(Boolean)
    .join(' · ');
}
