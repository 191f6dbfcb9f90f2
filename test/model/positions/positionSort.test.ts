import { assignPositionKeys } from '@/model/positions/positionKeys';
import { sortPositions } from '@/model/positions/positionSort';
import { createPosition } from '@test/support/builders';

function getSortedSymbols(positions, sort) {
  return sortPositions(assignPositionKeys(positions), sort).map(({ item }) => item.symbol);
}

test.each(['marketValue', 'pnlDescending', 'pnlAscending'])(
  '%s puts an unknown amount last',
  (sort) => {
    const positions = [
      createPosition({ symbol: 'A', marketValue: null, unrealizedPnl: null }),
      createPosition({ symbol: 'B', unrealizedPnl: -5 }),
      createPosition({ symbol: 'C', unrealizedPnl: 5 }),
    ];
    expect(getSortedSymbols(positions, sort).at(-1)).toBe('A');
  },
);

test('equal amounts are ordered by symbol', () => {
  const positions = [createPosition({ symbol: 'B' }), createPosition({ symbol: 'A' })];
  expect(getSortedSymbols(positions, 'marketValue')).toEqual(['A', 'B']);
});
