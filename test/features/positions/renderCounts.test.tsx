import { screen } from '@testing-library/react-native';
import { OrderRow } from '@/features/positions/list/OrderRow';
import { PositionRow } from '@/features/positions/list/PositionRow';
import { createOrder, createPosition } from '@test/support/builders';
import { renderOrders, renderPositions } from '@test/support/positions';
import { advanceTime } from '@test/support/renderApp';

const POSITIONS = ['AMD', 'MSFT', 'TSLA'].map((symbol) => createPosition({ symbol }));
const ORDERS = ['AMD', 'MSFT', 'TSLA'].map((symbol) => createOrder({ symbol }));

// `type` is the function that `memo` wraps. The spies call it unchanged.
const renderSpies = {
  positions: jest.spyOn(PositionRow, 'type'),
  orders: jest.spyOn(OrderRow, 'type'),
};

/** Answers the next poll of `endpoint` with `body`. Returns the symbol of each row render. */
async function recordRowRenders(engine, endpoint, body) {
  renderSpies[endpoint].mockClear();
  engine.setResponse(endpoint, body);
  await advanceTime(10_000);
  return renderSpies[endpoint].mock.calls.map(([props]) => props.symbol);
}

test('an unchanged poll renders no position row', async () => {
  const { engine } = await renderPositions(POSITIONS);
  expect(await recordRowRenders(engine, 'positions', POSITIONS)).toEqual([]);
});

test('a reordered response renders no position row', async () => {
  const { engine } = await renderPositions(POSITIONS);
  expect(await recordRowRenders(engine, 'positions', [...POSITIONS].reverse())).toEqual([]);
});

test('a price that moves its row to the top renders only that row', async () => {
  const { engine } = await renderPositions(POSITIONS);
  const positions = POSITIONS.with(2, { ...POSITIONS[2], lastPrice: 120, marketValue: 1200 });
  expect(await recordRowRenders(engine, 'positions', positions)).toEqual(['TSLA']);
});

test('an unchanged poll renders no order row', async () => {
  const { engine } = await renderOrders(ORDERS);
  expect(await recordRowRenders(engine, 'orders', ORDERS)).toEqual([]);
});

test('a new order renders only its own row', async () => {
  const { engine } = await renderOrders(ORDERS);
  const orders = [createOrder({ symbol: 'NVDA' }), ...ORDERS];
  expect(await recordRowRenders(engine, 'orders', orders)).toEqual(['NVDA']);
});

test('500 positions mount fewer than 30 rows', async () => {
  await renderPositions(
    Array.from({ length: 500 }, (_, index) => createPosition({ symbol: `S${index}` })),
  );
  expect(screen.getAllByTestId('position-row').length).toBeLessThan(30);
});
