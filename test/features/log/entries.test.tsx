import { screen, userEvent } from '@testing-library/react-native';
import { formatTimeWithSeconds } from '@/format/time';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createLogEntry, createPage } from '@test/support/builders';
import { createLogEntries } from '@test/support/feeds';
import { getRowTitles, scrollToRow } from '@test/support/listRows';
import { getButton, pressButton, renderApp } from '@test/support/renderApp';

const LONG_MESSAGE = 'Traceback '.repeat(2000).trim();

function renderLog(logs: unknown) {
  return renderApp({ url: '/log', responses: { logs } });
}

test('a row reads as one sentence', async () => {
  const ts = new Date(2025, 2, 4, 10, 33, 47).toISOString();
  const fields = { ts, level: 'warn', category: 'risk', message: 'Near limit', reason: 'Halved' };
  await renderLog(createPage([createLogEntry(fields)]));
  expect(getButton('Near limit, 10:33:47, Warn, Risk, Halved')).toBeVisible();
});

test('shows a heading for each day', async () => {
  const ts = new Date(2020, 2, 4, 10).toISOString();
  await renderLog([createLogEntry(), createLogEntry({ ts })]);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Mar 4, 2020' })).toBeVisible();
});

test('lists newest first when the engine lists oldest first', async () => {
  await renderLog(createLogEntries(3).reverse());
  expect(getRowTitles('log-row')).toEqual(['Entry 3', 'Entry 2', 'Entry 1']);
});

test('mounts at most 60 rows of 10,000 entries', async () => {
  await renderLog(createLogEntries(10_000));
  await scrollToRow(5000);
  expect(getRowTitles('log-row').length).toBeGreaterThan(0);
  expect(getRowTitles('log-row').length).toBeLessThanOrEqual(60);
});

describe('a long entry', () => {
  test('lays out only its start while collapsed', async () => {
    await renderLog([createLogEntry({ message: LONG_MESSAGE })]);
    expect(screen.getByText(/^Traceback.{0,200}…$/)).toHaveProp('numberOfLines', 2);
  });

  test('expands into selectable text on a tap', async () => {
    await renderLog([createLogEntry({ message: LONG_MESSAGE })]);
    await pressButton(/^Traceback/);
    expect(screen.getByText(LONG_MESSAGE)).toHaveProp('selectable', true);
  });

  test('collapses on a second tap', async () => {
    await renderLog([createLogEntry({ message: LONG_MESSAGE })]);
    await pressButton(/^Traceback/);
    await pressButton(/^Traceback/);
    expect(screen.getByTestId('log-row')).toBeCollapsed();
  });

  test('stays expanded after the long press that selects text', async () => {
    await renderLog([createLogEntry({ message: LONG_MESSAGE })]);
    await pressButton(/^Traceback/);
    await userEvent.longPress(screen.getByTestId('log-row'), { duration: 800 });
    expect(screen.getByTestId('log-row')).toBeExpanded();
  });

  test('does not expand the entry that reuses its row', async () => {
    await renderLog(createLogEntries(100));
    await pressButton(/^Entry 100,/);
    await scrollToRow(50);
    expect(screen.queryByRole('button', { expanded: true })).toBeNull();
  });
});

describe('response variants', () => {
  test.each([
    ['WARNING', 'Warn · Scan'],
    ['critical', 'Error · Scan'],
    ['LogLevel.ERROR', 'Error · Scan'],
    ['debug', 'Scan'],
  ])('shows the level %s as "%s"', async (level, expectedText) => {
    await renderLog([createLogEntry({ level })]);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('shows another category under its own name, in neutral style', async () => {
    await renderLog([createLogEntry({ category: 'MARKET_DATA' })]);
    expect(screen.getByText('Market data')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });

  test.each([
    '2025-03-04T10:02:07-05:00',
    '2025-03-04T15:02:07.123456789Z',
    '2025-03-04 15:02:07.123456+00:00',
    '2025-03-04T15:02:07',
    'Tue, 04 Mar 2025 15:02:07 GMT',
    1741100527,
    1741100527000,
  ])('shows the time %s as the same instant', async (ts) => {
    await renderLog([createLogEntry({ ts })]);
    expect(screen.getByText(formatTimeWithSeconds(Date.UTC(2025, 2, 4, 15, 2, 7)))).toBeVisible();
  });

  test('shows no reason for a bare NaN', async () => {
    await renderLog(JSON.stringify([createLogEntry()]).replace('"reason":null', '"reason":NaN'));
    expect(screen.getByText('Scan')).toBeVisible();
  });

  test('lists every entry when an integer id repeats after a restart', async () => {
    await renderLog(createLogEntries(2).map((entry) => ({ ...entry, id: 0 })));
    expect(getRowTitles('log-row')).toEqual(['Entry 2', 'Entry 1']);
  });

  test('reads a bare array as the last page', async () => {
    await renderLog(createLogEntries(1));
    expect(getRowTitles('log-row')).toEqual(['Entry 1']);
    expect(screen.queryByText('Load older entries')).toBeNull();
  });

  test('reads null as an empty log', async () => {
    await renderLog(null);
    expect(screen.getByText('No log entries yet')).toBeVisible();
  });
});
