import { fireEvent, screen } from '@testing-library/react-native';
import { createLogEntry } from '@test/support/builders';
import { createPagedEngine } from '@test/support/engines';
import { createLogEntries, enterSearch, POLL_INTERVAL_MS } from '@test/support/feeds';
import { getRowTitles } from '@test/support/listRows';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderApp,
  setNetwork,
  typeText,
} from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';

const SEARCH_LABEL = 'Search the log';

/** The engine serves the same entries for every filter. */
function renderLog(...entries: object[]) {
  const ts = '2025-03-04T15:00:00Z';
  const logs = entries.map((fields, id) => createLogEntry({ id, ts, ...fields }));
  return renderApp({ url: '/log', responses: { logs } });
}

describe('search', () => {
  test('sends one request when typing pauses', async () => {
    const { engine } = await renderLog();
    await typeText(SEARCH_LABEL, 's');
    await typeText(SEARCH_LABEL, 'st');
    await enterSearch(SEARCH_LABEL, 'stop ');
    expect(getRequests(engine, '/logs').map(({ query }) => query)).toEqual([{}, { q: 'stop' }]);
  });

  test('starts at once on the Search key', async () => {
    await renderLog({ message: 'Stopped' }, { message: 'Started' });
    await typeText(SEARCH_LABEL, 'stop');
    await fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await advanceTime(0);
    expect(getRowTitles('log-row')).toEqual(['Stopped']);
  });

  test.each(['P&L', '50%', '#1', '(a+'])('treats %s as text', async (text) => {
    const { engine } = await renderLog({ message: `Reached ${text}` }, { message: 'P 50 1 a' });
    await enterSearch(SEARCH_LABEL, text);
    expect(getRequests(engine, '/logs').at(-1).query).toEqual({ q: text });
    expect(getRowTitles('log-row')).toEqual([`Reached ${text}`]);
  });

  test.each(['message', 'reason'])('highlights a match deep inside the %s', async (field) => {
    await renderLog({ [field]: `${'frame '.repeat(3000)}Timeout in broker` });
    await enterSearch(SEARCH_LABEL, 'timeout');
    expect(screen.getByText('Timeout').props.style).toHaveProperty('backgroundColor');
  });

  test('keeps the previous results until the new ones arrive', async () => {
    const { engine } = await renderLog({ message: 'Stopped' }, { message: 'Started' });
    await enterSearch(SEARCH_LABEL, 'stop');
    engine.setOptions({ latencyMs: 3000 });
    await enterSearch(SEARCH_LABEL, 'start');
    expect(getRowTitles('log-row')).toEqual(['Stopped']);
  });

  test('does not show "No entries match" while a request is pending', async () => {
    const { engine } = await renderLog({ message: 'Stopped' });
    await enterSearch(SEARCH_LABEL, 'stox');
    engine.setOptions({ latencyMs: 3000 });
    await enterSearch(SEARCH_LABEL, 'stop');
    expect(screen.queryByText('No entries match')).toBeNull();
  });

  test('ignores a slow response to an older search', async () => {
    const { engine } = await renderLog({ message: 'Stopped' }, { message: 'Started' });
    engine.setOptions({ latencyMs: 3000 });
    await enterSearch(SEARCH_LABEL, 'stop');
    engine.setOptions({ latencyMs: 0 });
    await enterSearch(SEARCH_LABEL, 'start');
    await advanceTime(3000);
    expect(getRowTitles('log-row')).toEqual(['Started']);
  });

  test('searches the cached entries while offline', async () => {
    const { services } = await renderLog({ message: 'Stopped' }, { message: 'Started' });
    await setNetwork(services, 'offline');
    await enterSearch(SEARCH_LABEL, 'stop');
    expect(getRowTitles('log-row')).toEqual(['Stopped']);
  });

  test.each(['Clear search', 'Clear filters'])('%s restores the whole log', async (name) => {
    await renderLog({ message: 'Started' });
    await enterSearch(SEARCH_LABEL, 'stop');
    await pressButton(name);
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(getRowTitles('log-row')).toEqual(['Started']);
  });
});

describe('filters', () => {
  test('sends the level and the category', async () => {
    const { engine } = await renderLog();
    await pressByRole('radio', 'Warn');
    await pressButton('Category');
    await pressByRole('radio', 'Risk');
    expect(getRequests(engine, '/logs').at(-1).query).toEqual({ level: 'warn', category: 'risk' });
  });

  test('applies the level that the engine ignores', async () => {
    await renderLog({ message: 'Scanned' }, { message: 'Rejected', level: 'error' });
    await pressByRole('radio', 'Error');
    expect(getRowTitles('log-row')).toEqual(['Rejected']);
  });

  test('applies a category of the engine’s own without sending it', async () => {
    const { engine } = await renderLog(
      { message: 'Scanned' },
      { message: 'Reconnected', category: 'MarketData' },
    );
    await pressButton('Category');
    await pressByRole('radio', 'Market data');
    expect(getRowTitles('log-row')).toEqual(['Reconnected']);
    expect(getRequests(engine, '/logs').at(-1).query).toEqual({});
  });
});

describe('a paged engine that ignores filters', () => {
  async function searchPagedLog(entryCount: number, text: string) {
    const engine = createPagedEngine('logs', createLogEntries(entryCount), 50);
    await renderApp({ url: '/log', engine });
    await enterSearch(SEARCH_LABEL, text);
    return engine;
  }

  test('says how far an incomplete search has reached', async () => {
    await searchPagedLog(100, 'stop');
    expect(screen.getByText('Searched the latest 50 so far.')).toBeVisible();
    expect(screen.queryByText('No entries match')).toBeNull();
  });

  test('"Search older entries" finds a match on the next page', async () => {
    await searchPagedLog(100, 'Entry 42');
    await pressButton('Search older entries');
    expect(getRowTitles('log-row')).toEqual(['Entry 42']);
  });

  test('shows "No entries match" after the last page', async () => {
    await searchPagedLog(100, 'stop');
    await pressButton('Search older entries');
    expect(screen.getByText('No entries match')).toBeVisible();
  });

  test.each([
    ['no match', 'stop'],
    ['one match', 'Entry 999'],
  ])('requests no older page by itself with %s', async (_description, text) => {
    const engine = await searchPagedLog(1000, text);
    await advanceTime(3 * POLL_INTERVAL_MS);
    expect(getRequests(engine, '/logs').filter(({ query }) => query.cursor)).toEqual([]);
  });
});
