import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@test/support/renderApp';

test.each([
  'is not financial advice',
  'guarantees no outcome',
  'Trading carries risk of loss',
  'backtest and paper results are hypothetical',
  'raises no alert while it is closed',
  'collects no personal data',
])('About states "%s"', async (statement) => {
  await renderApp({ url: '/settings' });
  await pressButton('About and disclaimer');
  expect(screen.getByText(statement, { exact: false })).toBeVisible();
});
