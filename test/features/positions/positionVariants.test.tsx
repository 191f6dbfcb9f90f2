import { screen, within } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createAccount, createPosition } from '@test/support/builders';
import { getRowTitles } from '@test/support/listRows';
import { renderPositions } from '@test/support/positions';

function getRowText(text: string) {
  return within(screen.getByTestId('position-row')).getByText(text);
}

test.each([
  ['decimal strings', { qty: '10', avgPrice: '101.50' }, 'Long 10 · avg $101.50'],
  ['a Decimal zero', { unrealizedPnl: '0E-8' }, '$0.00'],
  ['a null last price', { lastPrice: null }, 'last —'],
  ['a null average price', { avgPrice: null }, 'Long 10 · avg —'],
  ['a null P/L', { unrealizedPnl: null }, '—'],
  ['a null percent', { unrealizedPnlPct: null }, '—'],
  ['a Python enum', { side: 'PositionSide.LONG' }, 'Long 10 · avg $100.00'],
  ['a negative short', { side: 'short', qty: -10 }, 'Short 10 · avg $100.00'],
  ['a price under 1', { lastPrice: 0.4312 }, 'last $0.4312'],
  ['a price far under 1', { lastPrice: 0.0000051 }, 'last $0.0000051'],
  ['a fractional quantity', { qty: 0.123456789 }, 'Long 0.123456789 · avg $100.00'],
  ['a percent sent as a fraction', { unrealizedPnlPct: 0.1 }, '+10.00%'],
  ['a row with an unknown field', { exchange: 'NASDAQ' }, 'AAPL'],
])('reads %s', async (_name, fields, expectedText) => {
  await renderPositions([createPosition(fields)]);
  expect(getRowText(expectedText)).toBeVisible();
});

test.each(['NaN', 'Infinity', '1.7976931348623157e308'])(
  'a bare %s price is a dash',
  async (literal) => {
    await renderPositions(
      JSON.stringify([createPosition({ lastPrice: 'LITERAL' })]).replace('"LITERAL"', literal),
    );
    expect(getRowText('last —')).toBeVisible();
  },
);

test('a loss that rounds to zero is a neutral 0.00', async () => {
  await renderPositions([createPosition({ unrealizedPnl: -0.001 })]);
  expect(getRowText('$0.00')).toHaveStyle({ color: LIGHT_COLORS.textPrimary });
});

test('amounts are in the currency of the account', async () => {
  await renderPositions([createPosition()], {
    responses: { account: createAccount({ currency: 'USDT' }) },
  });
  expect(getRowText('+100.00 USDT')).toBeVisible();
});

test('a percent that disagrees with the prices is recomputed, with a note', async () => {
  await renderPositions([createPosition({ unrealizedPnlPct: 25 })]);
  expect(getRowText('+10.00%')).toBeVisible();
  expect(getRowText('Percent recomputed from prices. Engine reports 25')).toBeVisible();
});

test('the percent of a short has the opposite sign of its price change', async () => {
  await renderPositions([createPosition({ side: 'short', unrealizedPnlPct: -10 })]);
  expect(screen.getByTestId('position-row')).toHaveTextContent(/−10\.00%$/);
});

test('the total counts the negative market value of a short as positive', async () => {
  await renderPositions([
    createPosition({ marketValue: 1000 }),
    createPosition({ side: 'short', qty: -5, marketValue: -500 }),
  ]);
  expect(screen.getByText('$1,500.00')).toBeVisible();
});

test('a total that lacks a value says so', async () => {
  await renderPositions([createPosition(), createPosition({ symbol: 'F', marketValue: null })]);
  expect(screen.getByText('Excludes 1 position').parent).toHaveTextContent(
    /^Market value\$1,100\.00/,
  );
});

test('a total without any value is a dash', async () => {
  await renderPositions([createPosition({ marketValue: null })]);
  expect(screen.getByText('Excludes 1 position').parent).toHaveTextContent(/^Market value—/);
});

test('null is an empty list', async () => {
  await renderPositions('null');
  expect(screen.getByText('No open positions')).toBeVisible();
});

test.each(['', 'abc', true, undefined])(
  'a price of %p makes only its row unreadable',
  async (avgPrice) => {
    await renderPositions([createPosition(), createPosition({ symbol: 'F', avgPrice })]);
    expect(screen.getByText(/^1 row could not be read\. \[1\]\.avgPrice/)).toBeVisible();
    expect(getRowTitles('position-row')).toEqual(['AAPL']);
  },
);

test('the count includes unreadable rows', async () => {
  await renderPositions([createPosition(), {}]);
  expect(screen.getByText('2 open')).toBeVisible();
});

test.each([
  ['only unreadable rows', [{}]],
  ['an object', { positions: [] }],
])('a response with %s is not shown as empty', async (_name, body) => {
  await renderPositions(body);
  expect(screen.getByText('Unexpected data from engine')).toBeVisible();
  expect(screen.queryByText('No open positions')).toBeNull();
});
