import { insertDayHeadings } from '@/model/history/dayHeadings';

const MIDNIGHT = new Date(2025, 2, 4).getTime();

function getRows(times: number[]) {
  return insertDayHeadings(
    times.map((time) => ({ key: String(time), item: time })),
    (time) => time,
  );
}

test('starts a day at local midnight', () => {
  const types = getRows([MIDNIGHT + 1, MIDNIGHT, MIDNIGHT - 1]).map(({ type }) => type);
  expect(types).toEqual(['heading', 'item', 'item', 'heading', 'item']);
});

test('marks the last row of each day', () => {
  const rows = getRows([MIDNIGHT + 1, MIDNIGHT, MIDNIGHT - 1]).filter(
    ({ type }) => type === 'item',
  );
  expect(rows.map(({ isLastOfDay }) => isLastOfDay)).toEqual([false, true, true]);
});

test('returns no heading without rows', () => {
  expect(getRows([])).toEqual([]);
});
