import { execFileSync } from 'node:child_process';
import {
  formatDay,
  formatDuration,
  formatLatency,
  formatTimestamp,
  formatTimeWithSeconds,
} from '@/format/time';

// Without an offset, `Date.parse` uses the local time zone, as the formatters do.
const NOW = Date.parse('2026-03-09T12:00:00');

test.each([
  ['2026-03-09T00:05:00', '00:05'],
  ['2026-03-08T23:59:00', 'Mar 8, 23:59'],
  ['2025-03-09T09:41:00', 'Mar 9, 2025, 09:41'],
])('formats the time %s as %p', (time, expected) => {
  expect(formatTimestamp(Date.parse(time), NOW)).toBe(expected);
});

test('seconds have two digits', () => {
  expect(formatTimeWithSeconds(Date.parse('2026-03-09T09:41:02'))).toBe('09:41:02');
});

test.each([
  ['2026-03-09T00:00:00', 'Today'],
  ['2026-03-08T00:00:00', 'Yesterday'],
  ['2026-03-07T23:59:59', 'Mar 7'],
  ['2026-03-10T00:00:00', 'Mar 10'],
])('formats the day of %s as %p', (time, expected) => {
  expect(formatDay(Date.parse(time), NOW)).toBe(expected);
});

// A test cannot change the time zone of its own process.
test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a trading date is not shifted in %s',
  (timeZone) => {
    const script = `require('./src/format/time').formatTradingDate('2026-01-05', ${NOW})`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    expect(output.trim()).toBe('Jan 5');
  },
);

test.each([
  [-5000, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [119 * 60_000, '119 min'],
  [47 * 3_600_000, '47 h'],
  [48 * 3_600_000, '2 d'],
])('formats the duration %p ms as %p', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [84, '84 ms'],
  [2440, '2.4 s'],
])('formats the latency %p ms as %p', (latencyMs, expected) => {
  expect(formatLatency(latencyMs)).toBe(expected);
});
