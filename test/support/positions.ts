import { screen } from '@testing-library/react-native';
import { pressByRole, renderApp, type RenderAppOptions } from './renderApp';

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

/** The view of a detail screen that holds `label` and its value. */
export function getField(label: string) {
  return screen.getByText(label).parent;
}
