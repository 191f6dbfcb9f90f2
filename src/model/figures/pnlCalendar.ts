/** Trading dates are calendar dates, so everything here is computed in UTC. */
import type { DailyPnl } from '../api/performance';
import { getNetPnl } from './performanceSummary';

const WEEK_LENGTH = 7;
const WORK_WEEK_LENGTH = 5;

export interface CalendarDay {
  dayOfMonth: number;
  /** Null if the engine reported no result for this date. */
  pnl: number | null;
}

/** Starts on Monday. A day of another month is null. */
type CalendarWeek = (CalendarDay | null)[];

/** 0 for Monday, 6 for Sunday. */
function getWeekdayIndex(date: string): number {
  return (new Date(`${date}T00:00:00Z`).getUTCDay() + 6) % WEEK_LENGTH;
}

function getDayCount(month: string): number {
  const [year = 0, monthNumber = 1] = month.split('-').map(Number);
  // Day 0 of the next month is the last day of this one.
  return new Date(Date.UTC(year, monthNumber, 0)).getUTCDate();
}

/** The months (YYYY-MM) that have a result, in the order of `days`. */
export function getTradingMonths(days: readonly DailyPnl[]): string[] {
  return [...new Set(days.map((day) => day.date.slice(0, 7)))];
}

export function getDaysOfMonth(days: readonly DailyPnl[], month: string): DailyPnl[] {
  return days.filter((day) => day.date.startsWith(month));
}

/**
 * Lays out `month` (YYYY-MM), whose results are `days`. Weeks end on Friday unless a Saturday or a
 * Sunday has a result.
 */
export function createCalendarWeeks(month: string, days: readonly DailyPnl[]): CalendarWeek[] {
  const dayCount = getDayCount(month);
  const leadingCellCount = getWeekdayIndex(`${month}-01`);
  const hasWeekendResult = days.some((day) => getWeekdayIndex(day.date) >= WORK_WEEK_LENGTH);
  const columnCount = hasWeekendResult ? WEEK_LENGTH : WORK_WEEK_LENGTH;

  function createDay(dayOfMonth: number): CalendarDay | null {
    if (dayOfMonth < 1 || dayOfMonth > dayCount) return null;
    const date = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
    return { dayOfMonth, pnl: getNetPnl(days.filter((day) => day.date === date)) };
  }

  const weeks: CalendarWeek[] = [];
  for (let monday = 1 - leadingCellCount; monday <= dayCount; monday += WEEK_LENGTH) {
    weeks.push(Array.from({ length: columnCount }, (_cell, index) => createDay(monday + index)));
  }
  // A month that starts on a hidden weekend has no day in its first week.
  return weeks.filter((week) => week.some((day) => day !== null));
}
