import { screen } from '@testing-library/react-native';
import { advanceTime, getButton, pressByRole, renderApp } from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';
import { renderRiskTab } from '@test/support/risk';

function isBusy(element) {
  return element !== null && (element.props['aria-busy'] === true || isBusy(element.parent));
}

test('opens on 30 days', async () => {
  await renderApp({ url: '/risk' });
  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  expect(screen.getByText('Past 30 days')).toBeVisible();
});

test.each(['7', '90'])('choosing %s days reads and shows that range', async (days) => {
  const { engine } = await renderApp({ url: '/risk' });
  await pressByRole('radio', `${days} days`);
  expect(getRequests(engine, '/performance').at(-1).query).toEqual({ days });
  expect(screen.getByText(`Past ${days} days`)).toBeVisible();
});

test('labels the range from the response, not from the request', async () => {
  await renderRiskTab({ performance: { rangeDays: 3116 } });
  expect(screen.getByText('Past 3,116 days')).toBeVisible();
});

test('keeps the previous range, marked as busy, until the new one arrives', async () => {
  const { engine } = await renderApp({ url: '/risk' });
  engine.setOptions({ latencyMs: 2000 });
  await pressByRole('radio', '7 days');
  expect(isBusy(screen.getByText('Past 30 days'))).toBe(true);
  await advanceTime(2000);
  expect(isBusy(screen.getByText('Past 7 days'))).toBe(false);
});

test('a range that fails does not show the figures of the previous one', async () => {
  const { engine } = await renderApp({ url: '/risk' });
  engine.setOptions({ fault: 'server-error', faultEndpoint: 'performance' });
  await pressByRole('radio', '90 days');
  expect(getButton('Retry')).toBeVisible();
  expect(screen.queryByText('Win rate')).toBeNull();
});

test('the picker stays usable after a range fails', async () => {
  const { engine } = await renderApp({ url: '/risk' });
  engine.setOptions({ fault: 'server-error', faultEndpoint: 'performance' });
  await pressByRole('radio', '90 days');
  await pressByRole('radio', '30 days');
  expect(screen.getByText('Past 30 days')).toBeVisible();
});
