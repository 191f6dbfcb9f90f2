import { formatAmount, formatPrice } from '@/format/currency';

test.each([
  [51422.99, 'USD', '$51,422.99'],
  [-217.6, 'USD', '−$217.60'],
  [123456789.01, 'EUR', '€123,456,789.01'],
  [1200, 'USDT', '1,200.00\u00A0USDT'],
  [1200, null, '1,200.00'],
  [null, 'USD', '—'],
])('formats %p in %s as %s', (value, currency, expected) => {
  expect(formatAmount(value, currency)).toBe(expected);
});

test('a signed gain has a plus sign', () => {
  expect(formatAmount(612.4, 'USD', { isSigned: true })).toBe('+$612.40');
});

test.each([-0.004, -0, 0.004])('%p rounds to a zero without a sign', (value) => {
  expect(formatAmount(value, 'USD', { isSigned: true })).toBe('$0.00');
});

test.each([
  [0.4312, '$0.4312'],
  [0.0000051, '$0.0000051'],
  [0.5, '$0.50'],
  [231.104, '$231.10'],
])('formats the price %p as %s', (price, expected) => {
  expect(formatPrice(price, 'USD')).toBe(expected);
});
