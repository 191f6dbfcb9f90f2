import { assignPositionKeys, parsePositionSymbol } from '@/model/positions/positionKeys';
import { createPosition } from '@test/support/builders';

test('identical positions get different keys', () => {
  const [first, second] = assignPositionKeys([createPosition(), createPosition()]);
  expect(first.key).not.toBe(second.key);
});

test('the keys of lots do not depend on the order of the response', () => {
  const lots = [createPosition({ avgPrice: 100 }), createPosition({ avgPrice: 90 })];
  expect(assignPositionKeys([...lots].reverse())).toEqual(assignPositionKeys(lots));
});

test.each(['BRK/B', 'A|long', 'A|2'])(
  'the symbol %s is parsed from the key of each lot',
  (symbol) => {
    const lots = assignPositionKeys([createPosition({ symbol }), createPosition({ symbol })]);
    expect(lots.map(({ key }) => parsePositionSymbol(key))).toEqual([symbol, symbol]);
  },
);
