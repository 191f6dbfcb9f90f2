import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createLogEntry, createSignal } from '@test/support/builders';
import { createEngineWithResponse } from '@test/support/engines';
import { POLL_INTERVAL_MS } from '@test/support/feeds';
import { getRowTitles } from '@test/support/listRows';
import { advanceTime, pressButton, renderApp, setNetwork } from '@test/support/renderApp';

const TITLE = 'MSFT';

describe.each([
  {
    url: '/signals',
    endpoint: 'signals',
    testID: 'signal-row',
    item: createSignal({ symbol: TITLE }),
    requiredField: 'confidence',
    emptyTitle: 'No signals yet — run a scan',
  },
  {
    url: '/log',
    endpoint: 'logs',
    testID: 'log-row',
    item: createLogEntry({ message: TITLE }),
    requiredField: 'ts',
    emptyTitle: 'No log entries yet',
  },
] as const)('$url', ({ url, endpoint, testID, item, requiredField, emptyTitle }) => {
  const invalidItem = { ...item, [requiredField]: undefined };

  test('shows a skeleton while loading', async () => {
    await renderApp({ url, engine: createMockEngine({ fault: 'delay', faultEndpoint: endpoint }) });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('shows the empty state', async () => {
    await renderApp({ url, responses: { [endpoint]: [] } });
    expect(screen.getByText(emptyTitle)).toBeVisible();
  });

  test.each([
    [401, 'Token rejected'],
    [403, 'Access denied'],
    [302, 'A redirect answered instead of the engine'],
    [404, 'The engine has no such endpoint'],
    [429, 'Too many requests'],
    [503, 'The engine had an error'],
  ])('explains HTTP %d', async (status, expectedTitle) => {
    const engine = createEngineWithResponse(endpoint, {}, { status });
    await renderApp({ url, engine });
    expect(screen.getAllByText(expectedTitle)[0]).toBeVisible();
  });

  test('explains a timeout', async () => {
    await renderApp({ url, engine: createMockEngine({ fault: 'delay', faultEndpoint: endpoint }) });
    await advanceTime(10_000);
    expect(screen.getByText('The engine did not answer in time.')).toBeVisible();
  });

  test('refuses a response over the size limit', async () => {
    const engine = createEngineWithResponse(endpoint, [], {
      headers: { 'Content-Length': '50000000' },
    });
    await renderApp({ url, engine });
    expect(screen.getByText(/limit of 10 MB/)).toBeVisible();
  });

  test('Retry loads the list after an error', async () => {
    const engine = createMockEngine({ fault: 'server-error', faultEndpoint: endpoint });
    await renderApp({ url, engine, responses: { [endpoint]: [item] } });
    engine.setOptions({ fault: 'none' });
    await pressButton('Retry');
    expect(getRowTitles(testID)).toEqual([TITLE]);
  });

  test('keeps the readable rows and counts the others', async () => {
    await renderApp({ url, responses: { [endpoint]: [item, invalidItem] } });
    expect(getRowTitles(testID)).toEqual([TITLE]);
    expect(
      screen.getByText(`1 row could not be read. [1].${requiredField}`, { exact: false }),
    ).toBeVisible();
  });

  test('does not show an unreadable list as empty', async () => {
    await renderApp({ url, responses: { [endpoint]: [invalidItem] } });
    expect(screen.getByText('Unexpected data from engine')).toBeVisible();
    expect(screen.queryByText(emptyTitle)).toBeNull();
  });

  test('greys the rows while offline', async () => {
    const { services } = await renderApp({ url, responses: { [endpoint]: [item] } });
    await setNetwork(services, 'offline');
    expect(screen.getByText(/^Offline — last updated/)).toBeVisible();
    expect(screen.getByText(TITLE)).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });

  test('discards the rows when the mode changes', async () => {
    const { engine } = await renderApp({ url, responses: { [endpoint]: [item] } });
    engine.data.status.mode = 'live';
    engine.setOptions({ fault: 'delay', faultEndpoint: endpoint });
    await advanceTime(POLL_INTERVAL_MS);
    expect(getRowTitles(testID)).toEqual([]);
  });

  test('lists demo data without a request', async () => {
    const { services } = await renderApp({ url, session: 'demo' });
    expect(getRowTitles(testID)).not.toEqual([]);
    expect(services.fetch).not.toHaveBeenCalled();
  });
});
