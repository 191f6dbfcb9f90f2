import { getBlockingSummary } from '@/model/history/blockingCriteria';
import { createCheck, createSignal } from '@test/support/builders';

function createIgnoredSignal(...rsiResults: string[]) {
  const checks = rsiResults.map((result) => createCheck({ key: 'rsi', result }));
  return createSignal({ action: 'IGNORE', checks });
}

function countRsiFailures(signals) {
  return getBlockingSummary(signals).criteria.find(({ key }) => key === 'rsi').signals.length;
}

test('n/a and absent checks are not failures', () => {
  expect(countRsiFailures([createIgnoredSignal('na'), createIgnoredSignal()])).toBe(0);
});

test('a signal that fails a criterion twice counts once', () => {
  expect(countRsiFailures([createIgnoredSignal('fail', 'fail')])).toBe(1);
});

test('only the 100 most recent IGNORE signals are counted', () => {
  const recentSignals = Array.from({ length: 100 }, () => createIgnoredSignal('pass'));
  expect(countRsiFailures([...recentSignals, createIgnoredSignal('fail')])).toBe(0);
});
