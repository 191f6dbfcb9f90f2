import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { formatTime } from '@/format/time';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createCheck, createPage, createSignal } from '@test/support/builders';
import { createPagedEngine } from '@test/support/engines';
import { enterSearch } from '@test/support/feeds';
import { getRowTitles } from '@test/support/listRows';
import {
  getButton,
  pressButton,
  pressByRole,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';
import { getRequests, getSentControls } from '@test/support/requests';

function renderSignals(signals: unknown) {
  return renderApp({ url: '/signals', responses: { signals } });
}

/** One signal a day, newest first. */
function createSignals(...symbols: string[]) {
  return symbols.map((symbol, index) =>
    createSignal({ id: index, symbol, createdAt: new Date(2020, 2, 20 - index, 10).toISOString() }),
  );
}

test('a row reads as one sentence', async () => {
  const createdAt = new Date(2025, 2, 4, 10, 41).toISOString();
  await renderSignals(createPage([createSignal({ createdAt, checks: [createCheck()] })]));
  const name = 'AAPL BUY confidence 80, 1 of 6 checks passed Breakout on volume 10:41';
  expect(getButton(name)).toBeVisible();
});

test('a row has an icon in the color of each of the six results', async () => {
  const checks = [
    createCheck({ key: 'trend' }),
    createCheck({ key: 'vwap' }),
    createCheck({ result: 'fail' }),
  ];
  await renderSignals([createSignal({ checks })]);
  const paths = screen.getByTestId('signal-row').queryAll((node) => node.type === 'RNSVGPath');
  // Each icon starts with an absolute move.
  expect(paths.map(({ props }) => [props.stroke.payload, props.d.match(/M/g).length])).toEqual([
    [processColor(LIGHT_COLORS.positive), 2],
    [processColor(LIGHT_COLORS.negative), 1],
    [processColor(LIGHT_COLORS.textSecondary), 3],
  ]);
});

test('shows a heading for each day', async () => {
  await renderSignals(createSignals('AMD', 'F'));
  expect(screen.getAllByRole('heading', { name: /^Mar (20|19), 2020$/ })).toHaveLength(2);
});

test('lists newest first when the engine lists oldest first', async () => {
  await renderSignals(createSignals('AMD', 'F').reverse());
  expect(getRowTitles('signal-row')).toEqual(['AMD', 'F']);
});

test('loads older signals', async () => {
  const engine = createPagedEngine('signals', createSignals('AMD', 'F'), 1);
  await renderApp({ url: '/signals', engine });
  await pressButton('Load older signals');
  expect(getRowTitles('signal-row')).toEqual(['AMD', 'F']);
});

describe('filters', () => {
  test('sends the action and the symbol', async () => {
    const { engine } = await renderSignals([]);
    await pressByRole('radio', 'EXIT');
    await enterSearch('Search symbol', ' BRK/B ');
    expect(getRequests(engine, '/signals').at(-1).query).toEqual({
      action: 'EXIT',
      symbol: 'BRK/B',
    });
  });

  test('applies the action that the engine ignores', async () => {
    await renderSignals([createSignal(), createSignal({ symbol: 'META', action: 'EXIT' })]);
    await pressByRole('radio', 'EXIT');
    expect(getRowTitles('signal-row')).toEqual(['META']);
  });

  test('matches a symbol by case-insensitive prefix', async () => {
    await renderSignals(createSignals('AMD', 'TEAM', 'AMZN'));
    await enterSearch('Search symbol', 'am');
    expect(getRowTitles('signal-row')).toEqual(['AMD', 'AMZN']);
  });

  test('"Search older signals" finds a match on the next page', async () => {
    const engine = createPagedEngine('signals', createSignals('AMD', 'F'), 1);
    await renderApp({ url: '/signals', engine });
    await enterSearch('Search symbol', 'F');
    await pressButton('Search older signals');
    expect(getRowTitles('signal-row')).toEqual(['F']);
  });

  test('says when no signal matches', async () => {
    await renderSignals(createSignals('AMD'));
    await enterSearch('Search symbol', 'F');
    expect(screen.getByText('No signals match')).toBeVisible();
  });
});

describe('empty state', () => {
  test('Run scan sends nothing before its confirmation', async () => {
    const { engine } = await renderSignals([]);
    await pressButton('Run scan');
    expect(getButton('Cancel')).toBeOnTheScreen();
    expect(getSentControls(engine)).toEqual([]);
  });

  test('a confirmed scan lists its signals', async () => {
    const { engine } = await renderSignals([]);
    await pressButton('Run scan');
    engine.setResponse('signals', createSignals('AMD'));
    await pressButton('Scan now');
    expect(getSentControls(engine)).toEqual(['scan']);
    expect(getRowTitles('signal-row')).toEqual(['AMD']);
  });

  test('Run scan is disabled with its reason while offline', async () => {
    const { services } = await renderSignals([]);
    await setNetwork(services, 'offline');
    expect(getButton('Run scan')).toBeDisabled();
    expect(screen.getByText('Run scan needs a connection to the engine.')).toBeVisible();
  });
});

describe('response variants', () => {
  test.each([
    ['72.50', '72.5'],
    ['0E-8', '0'],
    [0.82, '0.82'],
  ])('shows the confidence %j as %s', async (confidence, expectedText) => {
    await renderSignals([createSignal({ confidence })]);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each(['', 'abc', true, 101])(
    'reports the confidence %j as malformed',
    async (confidence) => {
      await renderSignals([createSignal({ confidence })]);
      expect(screen.getByText(/\[0\]\.confidence: expected/)).toBeVisible();
    },
  );

  test.each(['exit', 'SignalAction.EXIT'])('shows the action %s as EXIT', async (action) => {
    await renderSignals([createSignal({ action })]);
    expect(screen.getByTestId('signal-row')).toHaveTextContent(/^AAPLEXIT/);
  });

  test.each(['Tue, 04 Mar 2025 15:02:00 GMT', '2025-03-04 15:02:00.123456', 1741100520])(
    'shows the time %s as the same instant',
    async (createdAt) => {
      await renderSignals([createSignal({ createdAt })]);
      expect(screen.getByText(formatTime(Date.UTC(2025, 2, 4, 15, 2)))).toBeVisible();
    },
  );

  test('reads null as an empty list', async () => {
    await renderSignals(null);
    expect(screen.getByText('No signals yet — run a scan')).toBeVisible();
  });
});
