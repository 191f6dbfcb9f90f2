import { formatAmount } from '@/format/currency';

const OPTIONS = { isSigned: true, isCompact: true };

test.each([
  [-0.004, '$0.00'],
  [0.42, '+$0.42'],
  [9.996, '+$10'],
  [-217.6, '−$218'],
  [999.49, '+$999'],
  [999.5, '+$1.0K'],
  [9950, '+$10K'],
  [-999_500, '−$1.0M'],
  [123_456_789.01, '+$123M'],
  [2_500_000_000, '+$2.5B'],
  [null, '—'],
])('abbreviates %p as %s', (value, expected) => {
  expect(formatAmount(value, 'USD', OPTIONS)).toBe(expected);
});

test('omits a currency that has no symbol', () => {
  expect(formatAmount(1234, 'USDT', OPTIONS)).toBe('+1.2K');
});
