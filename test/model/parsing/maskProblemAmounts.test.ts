import { maskProblemAmounts } from '@/model/parsing/maskProblemAmounts';

test.each([
  ['equity', '"$1,200.50"', '"$*"'],
  ['[2].qty', '-5', '-*'],
  ['dailyPnl[0].pnl', '"12 EUR"', '"* EUR"'],
  ['[2].avgPrice', '"1,200.50"', '"1,200.50"'],
  ['dailyPnlPct', '"1.5%"', '"1.5%"'],
])('in %s, %s is shown as %s', (path, received, expected) => {
  expect(maskProblemAmounts({ path, expected: 'a number', received }, '*').received).toBe(expected);
});

test('the zero in a rule is not masked', () => {
  const problem = { path: 'dailyLossUsed', expected: '0 or a positive amount', received: '-20' };
  expect(maskProblemAmounts(problem, '*').expected).toBe('0 or a positive amount');
});
