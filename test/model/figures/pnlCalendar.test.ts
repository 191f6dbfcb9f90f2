import { createCalendarWeeks, getTradingMonths } from '@/model/figures/pnlCalendar';

function getDayNumbers(weeks) {
  return weeks.map((week) => week.map((day) => day?.dayOfMonth ?? null));
}

test('lists each month that has a result once', () => {
  const days = ['2025-12-30', '2025-12-31', '2026-02-02'].map((date) => ({ date, pnl: 1 }));
  expect(getTradingMonths(days)).toEqual(['2025-12', '2026-02']);
});

test('lays out a month in weeks from Monday to Friday', () => {
  expect(getDayNumbers(createCalendarWeeks('2024-02', []))).toEqual([
    [null, null, null, 1, 2],
    [5, 6, 7, 8, 9],
    [12, 13, 14, 15, 16],
    [19, 20, 21, 22, 23],
    [26, 27, 28, 29, null],
  ]);
});

test('has no empty week when the month starts on a weekend', () => {
  expect(getDayNumbers(createCalendarWeeks('2026-02', []))[0]).toEqual([2, 3, 4, 5, 6]);
});

test('includes weekends when one has a result', () => {
  const weeks = createCalendarWeeks('2026-02', [{ date: '2026-02-07', pnl: 1 }]);
  expect(getDayNumbers(weeks)[1]).toEqual([2, 3, 4, 5, 6, 7, 8]);
});

test('distinguishes a result of zero from a day without a result', () => {
  const [[monday, tuesday]] = createCalendarWeeks('2026-02', [{ date: '2026-02-02', pnl: 0 }]);
  expect([monday.pnl, tuesday.pnl]).toEqual([0, null]);
});

test('sums the results of a repeated date', () => {
  const days = [10, -4].map((pnl) => ({ date: '2026-02-02', pnl }));
  expect(createCalendarWeeks('2026-02', days)[0][0].pnl).toBe(6);
});
