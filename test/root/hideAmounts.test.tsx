/**
 * Compares two accounts that have the same prices and percentages, and differ in every balance, P/L
 * amount and quantity. If they read the same, no such figure is shown, nor one derived from them.
 */
import { screen } from '@testing-library/react-native';
import {
  createAccount,
  createLogEntry,
  createOrder,
  createPerformance,
  createPosition,
  createRisk,
  createSignal,
} from '@test/support/builders';
import { confirmFlatten } from '@test/support/controls';
import { createEngineWithStatus } from '@test/support/engines';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { createDailyPnl, createEquityCurve } from '@test/support/risk';
import { getMountedStrings, openScreen, SCREENS } from '@test/support/screens';

/** The same for both accounts, so that their times read the same too. */
const LAUNCH_TIME = new Date(2026, 1, 10, 12);

const CONNECTED_SCREENS = [
  {
    name: 'the Start sheet',
    status: { state: 'stopped' },
    buttons: ['Start'],
    text: 'Start engine',
  },
  {
    name: 'the paper sheet',
    status: { mode: 'live' },
    buttons: ['Switch to paper'],
    text: 'Use paper mode',
  },
  { name: 'the live sheet', buttons: ['Settings', 'Request live mode'], text: 'Use live mode' },
  { name: 'the Forget sheet', buttons: ['Settings', 'Forget'], text: 'Forget engine' },
  { name: 'Edit connection', buttons: ['Settings', 'Edit'], text: 'Advanced' },
  {
    name: 'Check engine',
    buttons: ['Settings', 'Check engine'],
    text: /expectancy: expected about/,
  },
];

/** The daily loss raises an alert, and the expectancy gets a note because it disagrees. */
function createResponses(scale: number) {
  const symbol = 'AMD';
  const scaleFields = (fields) =>
    Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, value * scale]));
  return {
    account: createAccount(
      scaleFields({ equity: 10_100, cash: 4000, buyingPower: 8000, dailyPnl: 100 }),
    ),
    positions: [
      createPosition({
        symbol,
        ...scaleFields({ qty: 10, marketValue: 1100, unrealizedPnl: 100 }),
      }),
    ],
    orders: [createOrder({ symbol, ...scaleFields({ qty: 10, filledQty: 4 }) })],
    risk: createRisk(scaleFields({ exposure: 5050, dailyLossLimit: 1000, dailyLossUsed: 900 })),
    performance: createPerformance({
      ...scaleFields({ expectancy: 75, avgWinner: 100, avgLoser: -50 }),
      equityCurve: createEquityCurve([10_000, 9700, 10_100].map((equity) => equity * scale)),
      dailyPnl: createDailyPnl([-300, 400].map((pnl) => pnl * scale)),
    }),
    signals: [createSignal({ symbol })],
    logs: [createLogEntry()],
  };
}

async function readScreen(target, { scale, hideAmounts = true }) {
  jest.useFakeTimers({ now: LAUNCH_TIME });
  const engine = createEngineWithStatus(target.status);
  engine.setOptions({ liveAllowed: true });
  await renderApp({ engine, responses: createResponses(scale), settings: { hideAmounts } });
  await openScreen(target);
  expect(screen.getByText(target.text)).toBeOnTheScreen();
  const strings = getMountedStrings();
  await screen.unmount();
  return strings;
}

test.each([...SCREENS, ...CONNECTED_SCREENS])('$name reveals no amount', async (target) => {
  expect(await readScreen(target, { scale: 37 })).toEqual(await readScreen(target, { scale: 1 }));
});

test.each([
  ['text', '$148,000.00'],
  ['accessibility labels', expect.stringMatching(/^Equity chart: \$370,000\.00/)],
])(
  'without Hide amounts, the compared strings include the amounts in %s',
  async (_name, expected) => {
    expect(await readScreen(SCREENS[0], { scale: 37, hideAmounts: false })).toContainEqual(
      expected,
    );
  },
);

test('flatten progress masks the quantity that is still open', async () => {
  const { engine } = await renderApp({
    responses: createResponses(2),
    settings: { hideAmounts: true },
  });
  await confirmFlatten();
  engine.setResponse('positions', createResponses(1).positions);
  await advanceTime(2000);
  expect(screen.getByText('•••• of •••• still open')).toBeOnTheScreen();
});
