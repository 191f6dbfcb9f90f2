import { countCheckResults, getChecklist } from '@/model/history/checklist';
import { CHECK_KEYS } from '@/model/api/signal';
import { createCheck } from '@test/support/builders';

test('orders the six criteria before any other check', () => {
  const checks = ['atr', 'htf', 'trend'].map((key) => createCheck({ key }));
  expect(getChecklist(checks).map(({ key }) => key)).toEqual([...CHECK_KEYS, 'atr']);
});

test('keeps a second check of the same criterion', () => {
  const secondCheck = createCheck({ result: 'fail' });
  expect(getChecklist([createCheck(), secondCheck]).at(-1)).toBe(secondCheck);
});

test('counts an absent criterion as n/a', () => {
  expect(countCheckResults([createCheck()])).toEqual({ pass: 1, fail: 0, na: 5, total: 6 });
});
