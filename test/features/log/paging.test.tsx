import { screen } from '@testing-library/react-native';
import { createPage } from '@test/support/builders';
import { createPagedEngine } from '@test/support/engines';
import { createLogEntries, enterSearch, POLL_INTERVAL_MS } from '@test/support/feeds';
import { getRowTitles, scrollToRow } from '@test/support/listRows';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pullToRefresh,
  relaunchApp,
  renderApp,
  setAppState,
  setNetwork,
} from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';

async function renderPagedLog(entryCount: number, pageSize: number) {
  const entries = createLogEntries(entryCount);
  const app = await renderApp({
    url: '/log',
    engine: createPagedEngine('logs', entries, pageSize),
  });
  const addEntries = (count: number) =>
    entries.unshift(...createLogEntries(entries.length + count).slice(0, count));
  return { ...app, entries, addEntries };
}

describe('older pages', () => {
  test('scrolling near the end loads the next page', async () => {
    const { engine } = await renderPagedLog(500, 50);
    await scrollToRow(40);
    expect(getRequests(engine, '/logs').map(({ query }) => query)).toEqual([{}, { cursor: '50' }]);
  });

  test('a failed page leaves the loaded entries', async () => {
    const { engine } = await renderPagedLog(4, 2);
    engine.setOptions({ fault: 'server-error', faultEndpoint: 'logs' });
    await pressButton('Load older entries');
    expect(screen.getByText('The engine had an error')).toBeVisible();
    expect(getRowTitles('log-row')).toEqual(['Entry 4', 'Entry 3']);
  });

  test('Retry loads a failed page', async () => {
    const { engine } = await renderPagedLog(3, 2);
    engine.setOptions({ fault: 'server-error', faultEndpoint: 'logs' });
    await pressButton('Load older entries');
    engine.setOptions({ fault: 'none' });
    await pressButton('Retry');
    expect(getRowTitles('log-row')).toEqual(['Entry 3', 'Entry 2', 'Entry 1']);
  });

  test('overlapping pages list each entry once', async () => {
    const { addEntries } = await renderPagedLog(3, 2);
    addEntries(1);
    await pressButton('Load older entries');
    expect(getRowTitles('log-row')).toEqual(['Entry 3', 'Entry 2', 'Entry 1']);
  });

  test('a repeated cursor ends paging', async () => {
    await renderApp({ url: '/log', responses: { logs: createPage(createLogEntries(2), 'next') } });
    await pressButton('Load older entries');
    expect(screen.queryByText('Load older entries')).toBeNull();
  });

  test('paging is disabled while offline', async () => {
    const { services } = await renderPagedLog(4, 2);
    await setNetwork(services, 'offline');
    expect(getButton('Load older entries')).toBeDisabled();
  });

  test('paging resumes from a stored log after a relaunch', async () => {
    const { services } = await renderPagedLog(3, 2);
    await setAppState(services, 'background');
    await setAppState(services, 'active');
    await relaunchApp(services, '/log');
    await pressButton('Load older entries');
    expect(getRowTitles('log-row')).toEqual(['Entry 3', 'Entry 2', 'Entry 1']);
  });

  test('a search keeps its pages while the tab is hidden', async () => {
    await renderPagedLog(4, 2);
    await enterSearch('Search the log', 'Entry 1');
    await pressButton('Search older entries');
    await openTab('Signals');
    await advanceTime(90_000);
    await openTab('Log');
    expect(getRowTitles('log-row')).toEqual(['Entry 1']);
  });
});

describe('refresh', () => {
  test('a refresh after 50 loaded pages is one request', async () => {
    const { engine } = await renderPagedLog(500, 2);
    while (getRequests(engine, '/logs').length < 50) await pressButton('Load older entries');
    engine.requests.length = 0;
    await pullToRefresh();
    expect(getRequests(engine, '/logs').map(({ query }) => query)).toEqual([{}]);
  });

  test('a poll adds new entries and keeps the older pages', async () => {
    const { addEntries } = await renderPagedLog(3, 2);
    await pressButton('Load older entries');
    addEntries(1);
    await advanceTime(POLL_INTERVAL_MS);
    expect(getRowTitles('log-row')).toEqual(['Entry 4', 'Entry 3', 'Entry 2', 'Entry 1']);
  });

  test('more than a page of new entries leaves no gap', async () => {
    const { entries, addEntries } = await renderPagedLog(3, 2);
    await pressButton('Load older entries');
    addEntries(3);
    await advanceTime(POLL_INTERVAL_MS);
    expect(getRowTitles('log-row')).toEqual(entries.map(({ message }) => message));
  });

  test('new entries leave a scrolled list on the same entries', async () => {
    const { addEntries } = await renderPagedLog(500, 50);
    await scrollToRow(25);
    addEntries(30);
    await advanceTime(POLL_INTERVAL_MS);
    expect(getRowTitles('log-row')).toContain('Entry 475');
  });

  test('a list at the top shows the entries of a new day', async () => {
    const { entries, addEntries } = await renderPagedLog(500, 50);
    addEntries(30);
    for (const entry of entries.slice(0, 30)) entry.ts = '2025-03-06T12:00:00Z';
    await advanceTime(POLL_INTERVAL_MS);
    expect(getRowTitles('log-row')[0]).toBe('Entry 530');
  });

  test('a hidden tab sends no request', async () => {
    const { engine } = await renderPagedLog(4, 2);
    await openTab('Signals');
    await advanceTime(3 * POLL_INTERVAL_MS);
    await pullToRefresh();
    expect(getRequests(engine, '/logs')).toHaveLength(1);
  });
});
