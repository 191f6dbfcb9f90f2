import { createFlattenProgress, updateFlattenProgress } from '@/model/flattenProgress';
import { createList } from '@/model/parsing/list';
import { createOrder, createPosition } from '@test/support/builders';

const UNREADABLE_LIST = { ...createList([]), invalidCount: 1 };

/** The progress of a flatten of 10 AAPL after one check. By default the check finds nothing. */
function getProgress(snapshot = {}) {
  const initialProgress = createFlattenProgress([createPosition({ symbol: 'AAPL', qty: 10 })]);
  return updateFlattenProgress(initialProgress, {
    positions: createList([]),
    openOrders: createList([]),
    rejectedOrders: [],
    ...snapshot,
  });
}

test('no position and no working order is flat', () => {
  expect(getProgress()).toMatchObject({
    isFlat: true,
    symbols: [{ symbol: 'AAPL', state: 'closed' }],
  });
});

test('a partly closed position keeps its original quantity', () => {
  const { symbols } = getProgress({ positions: createList([createPosition({ qty: 4 })]) });
  expect(symbols).toEqual([{ symbol: 'AAPL', state: 'open', openQty: 4, totalQty: 10 }]);
});

test('a new symbol is added', () => {
  const { symbols } = getProgress({ positions: createList([createPosition({ symbol: 'F' })]) });
  expect(symbols.map(({ symbol }) => symbol)).toEqual(['AAPL', 'F']);
});

test.each(['new', 'partially_filled', 'held'])('an order with status %s is not flat', (status) => {
  expect(
    getProgress({ openOrders: createList([createOrder({ symbol: 'F', status })]) }).isFlat,
  ).toBe(false);
});

test('a filled order from an engine that ignores the filter is flat', () => {
  expect(getProgress({ openOrders: createList([createOrder({ status: 'filled' })]) }).isFlat).toBe(
    true,
  );
});

test.each(['positions', 'openOrders'])('an unreadable row in %s confirms no symbol', (field) => {
  expect(getProgress({ [field]: UNREADABLE_LIST })).toMatchObject({
    isFlat: false,
    symbols: [{ state: 'unknown' }],
  });
});

test('a rejection is not reported while another order for the symbol is working', () => {
  const { symbols } = getProgress({
    positions: createList([createPosition()]),
    openOrders: createList([createOrder()]),
    rejectedOrders: [createOrder({ status: 'rejected' })],
  });
  expect(symbols[0].state).toBe('open');
});
