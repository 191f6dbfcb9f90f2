import { parseTimestamp, parseTradingDate } from '@/model/parsing/timestamps';
import { createStatus } from '@test/support/builders';
import { getProblems, parseStatus } from '@test/support/parsing';

const EPOCH_MS = Date.UTC(2025, 2, 4, 15, 2);

test.each([
  '2025-03-04T15:02:00Z',
  '2025-03-04t15:02z',
  '2025-03-04T15:02:00.000000+00:00',
  '2025-03-04T15:02:00.000000000Z',
  '2025-03-04 15:02:00+00',
  '2025-03-04T10:02:00-05:00',
  '2025-03-04T20:32:00+0530',
  '2025-03-05T04:02:00+13:00',
  '2025-03-04 15:02:00 UTC',
  '2025-03-04 10:02:00 -0500 EST',
  '2025-03-04T10:02-05:00[America/New_York]',
  'Tue, 04 Mar 2025 15:02:00 GMT',
  '4 Mar 2025 16:02:00 +0100',
  1741100520,
  1741100520000,
  1741100520000000,
  '1741100520',
  '1741100520000000000',
])('%p is 15:02 UTC on March 4, 2025', (value) => {
  expect(parseTimestamp(value).epochMs).toBe(EPOCH_MS);
});

test.each([
  ['2025-03-04T15:02:00.5Z', 500],
  ['2025-03-04T15:02:00.123456789Z', 123],
  ['2025-03-04 15:02:00,250', 250],
  [1741100520.25, 250],
])('%p keeps its milliseconds', (value, milliseconds) => {
  expect(parseTimestamp(value).epochMs).toBe(EPOCH_MS + milliseconds);
});

test('a time without an offset is UTC, and is marked as such', () => {
  expect(parseTimestamp('2025-03-04T15:02:00')).toEqual({ epochMs: EPOCH_MS, offsetMs: null });
});

test.each([
  '',
  'yesterday',
  '03/04/2025',
  '2025-02-30T10:00:00Z',
  '2025-13-01T10:00:00Z',
  '2025-03-04T25:00:00Z',
  '2025-03-04T15:02:00+99:00',
  '2025-03-04T15:02:00+05:99',
  '2025-03-04 09:02:00 CST',
  '2025-03-04 03:02:00 PM',
  'Tue, 04 Foo 2025 15:02:00 GMT',
  '0001-01-01T00:00:00Z',
  '0099-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  20250304,
  20250304150200,
  0,
  -1741100520,
  true,
  null,
])('%p is not a timestamp', (value) => {
  expect(parseTimestamp(value)).toBeNull();
});

test.each([null, undefined, 0, 'NaT', '0001-01-01T00:00:00Z', '1970-01-01T00:00:00+00:00'])(
  'the scan time %p means never',
  (lastScanAt) => {
    expect(parseStatus({ lastScanAt }).lastScanAt).toBeNull();
  },
);

test('an unreadable scan time is malformed, not never', () => {
  expect(getProblems('status', createStatus({ lastScanAt: 'soon' }))).toEqual([
    'lastScanAt: expected a date and time, received "soon"',
  ]);
});

test.each([
  '2026-01-05',
  '2026-01-05T00:00:00.000',
  '2026-01-05T00:00:00+13:00',
  '2026-01-05T23:00:00-08:00',
  'Mon, 05 Jan 2026 00:00:00 GMT',
  Date.UTC(2026, 0, 5),
])('the trading date of %p is January 5', (value) => {
  expect(parseTradingDate(value)).toBe('2026-01-05');
});
