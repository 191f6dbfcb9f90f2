import {
  formatCount,
  formatDecimal,
  formatPercent,
  formatQuantity,
  formatSignedPercent,
  getRoundedSign,
} from '@/format/numbers';

test.each([
  [1200, '1,200'],
  [0.123456789, '0.123456789'],
  [0.1 + 0.2, '0.3'],
  [1e-9, '0.000000001'],
])('formats the quantity %p as %s', (value, expected) => {
  expect(formatQuantity(value)).toBe(expected);
});

test.each([
  [14.791, '+14.79%'],
  [-0.4213, '−0.42%'],
  [-0.004, '0.00%'],
  [-0, '0.00%'],
])('formats the change %p as %s', (value, expected) => {
  expect(formatSignedPercent(value)).toBe(expected);
});

test('a percent has one decimal by default', () => {
  expect(formatPercent(46.97)).toBe('47.0%');
});

test.each([null, NaN, Infinity])('formats %p as a dash', (value) => {
  expect(formatDecimal(value, 2)).toBe('—');
});

test.each([
  [0.006, 1],
  [-0.006, -1],
  [-0.004, 0],
  [null, 0],
])('the rounded sign of %p is %p', (value, expected) => {
  expect(getRoundedSign(value)).toBe(expected);
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1200, '1,200 entries'],
])('formats the count %p as %s', (count, expected) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expected);
});
