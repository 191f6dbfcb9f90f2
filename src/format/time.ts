/** Instants are epoch milliseconds, and are shown in the phone's time zone on a 24-hour clock. */

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The local midnight that starts the day of `time`. */
export function getStartOfDay(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** "09:41" */
export function formatTime(time: number): string {
  const date = new Date(time);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** "09:41:52" */
export function formatTimeWithSeconds(time: number): string {
  return `${formatTime(time)}:${padTwoDigits(new Date(time).getSeconds())}`;
}

/** "Jan 5", with the year if it differs from the year of `now`. */
export function formatDate(time: number, now: number): string {
  const date = new Date(time);
  const monthAndDay = `${MONTH_NAMES[date.getMonth()]?.slice(0, 3) ?? ''} ${date.getDate()}`;
  const year = date.getFullYear();
  return year === new Date(now).getFullYear() ? monthAndDay : `${monthAndDay}, ${year}`;
}

/** Formats a YYYY-MM-DD trading date as `formatDate` does, identically in every time zone. */
export function formatTradingDate(tradingDate: string, now: number): string {
  const [year = 0, month = 1, day = 1] = tradingDate.split('-').map(Number);
  return formatDate(new Date(year, month - 1, day, 12).getTime(), now);
}

/** "Today", "Yesterday" or the date. */
export function formatDay(time: number, now: number): string {
  const day = getStartOfDay(time);
  const today = getStartOfDay(now);
  if (day === today) return 'Today';
  return day === getStartOfDay(today - 1) ? 'Yesterday' : formatDate(time, now);
}

/** "09:41" on the day of `now`, otherwise "Jan 5, 09:41". */
export function formatTimestamp(time: number, now: number, formatClock = formatTime): string {
  const isToday = getStartOfDay(time) === getStartOfDay(now);
  return isToday ? formatClock(time) : `${formatDate(time, now)}, ${formatClock(time)}`;
}

/** "42 s", "47 min", "3 h" or "2 d", rounded down. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(Math.floor(durationMs / 1000), 0);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  if (minutes < 120) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} d`;
}

/** "84 ms" or "2.4 s" */
export function formatLatency(latencyMs: number): string {
  return latencyMs < 1000 ? `${latencyMs} ms` : `${(latencyMs / 1000).toFixed(1)} s`;
}
