import { getAllocation, getEquityPercent } from '@/model/positions/allocation';
import { createPosition } from '@test/support/builders';

function createPositions(marketValues) {
  return marketValues.map((marketValue, index) =>
    createPosition({ symbol: `S${index}`, marketValue }),
  );
}

test('orders shares from largest to smallest', () => {
  expect(getAllocation(createPositions([25, 75])).shares).toEqual([
    { symbol: 'S1', percent: 75 },
    { symbol: 'S0', percent: 25 },
  ]);
});

test('adds positions after the sixth to the remainder', () => {
  expect(getAllocation(createPositions(Array(10).fill(100))).remainder).toEqual({
    count: 4,
    percent: 40,
  });
});

test('adds a position under 2% to the remainder', () => {
  expect(getAllocation(createPositions([99, 1])).remainder).toEqual({ count: 1, percent: 1 });
});

test('gives no share to an unknown, zero or negative market value', () => {
  expect(getAllocation(createPositions([null, 0, -5]))).toEqual({
    shares: [],
    remainder: { count: 0, percent: 0 },
  });
});

test.each([undefined, 0, -100])('the share of an equity of %s is unknown', (equity) => {
  expect(getEquityPercent(createPosition(), equity)).toBeNull();
});
