import { screen } from '@testing-library/react-native';
import { pressByRole, renderApp } from './renderApp';

type RenderAppOptions = Parameters<typeof renderApp>[0];

/** Opens the Positions tab on an engine that answers `/positions` with `positions`. */
export function renderPositions(positions: unknown, options: RenderAppOptions = {}) {
  return renderApp({
    ...options,
    url: '/positions',
    responses: { positions, ...options.responses },
  });
}

/** Opens the Orders segment on an engine that answers `/orders` with `orders`, for any filter. */
export async function renderOrders(orders: unknown, options: RenderAppOptions = {}) {
  const app = await renderApp({
    ...options,
    url: '/positions',
    responses: { orders, ...options.responses },
  });
  await pressByRole('radio', 'Orders');
  return app;
}

/** The list index of the FlashList cell that contains `node`. Recycling changes the tree order. */
export function getRowIndex(node) {
  return node.props.index ?? getRowIndex(node.parent);
}

/** The accessibility labels of `rows`, from top to bottom. */
export function getRowLabels(rows) {
  return [...rows]
    .sort((a, b) => getRowIndex(a) - getRowIndex(b))
    .map((row) => row.props.accessibilityLabel);
}

export function getRowSymbols(testId: 'position-row' | 'order-row') {
  return getRowLabels(screen.queryAllByTestId(testId)).map((label) => label.split(',')[0]);
}
