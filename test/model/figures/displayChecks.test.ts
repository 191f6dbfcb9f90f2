import {
  checkExpectancy,
  checkProfitFactor,
  checkUnrealizedPnlPercent,
  checkWinRate,
  getAverageLoser,
  getAverageWinner,
  getDailyPnlPercent,
  getExposurePercent,
} from '@/model/figures/displayChecks';
import { parseAccount, parsePerformance, parsePosition, parseRisk } from '@test/support/parsing';

const UNKNOWN_FIGURE = { value: null, conflictingValue: null };

function createFigure(value: number, conflictingValue: number | null = null) {
  return { value: expect.closeTo(value, 6), conflictingValue };
}

describe('daily P/L percent', () => {
  test.each([
    ['a percent is kept', { dailyPnl: 100, dailyPnlPct: 1 }, 1],
    ['a fraction is scaled', { dailyPnl: 100, dailyPnlPct: 0.01 }, 1],
    ['a fraction of the current equity is scaled', { dailyPnl: 100, dailyPnlPct: 0.0099 }, 0.99],
    ['a small percent is not taken for a fraction', { dailyPnl: 1, dailyPnlPct: 0.01 }, 0.01],
    ['a value that fits neither unit is kept', { dailyPnl: 100, dailyPnlPct: 0.2 }, 0.2],
    ['a value without a base is kept', { dailyPnl: 10_100, dailyPnlPct: 0.5 }, 0.5],
  ])('%s', (_name, fields, expected) => {
    expect(getDailyPnlPercent(parseAccount({ equity: 10_100, ...fields }))).toBeCloseTo(
      expected,
      6,
    );
  });
});

describe('exposure percent', () => {
  test.each([
    ['a fraction is scaled', { exposure: 5000, exposurePct: 0.5 }, 50],
    ['a fraction above 1 is scaled', { exposure: 18_000, exposurePct: 1.8 }, 180],
    ['a percent under 1 is kept', { exposure: 50, exposurePct: 0.5 }, 0.5],
  ])('%s', (_name, fields, expected) => {
    expect(getExposurePercent(parseRisk(fields), 10_000)).toBeCloseTo(expected, 6);
  });

  test('is unknown without equity', () => {
    expect(getExposurePercent(parseRisk(), undefined)).toBeNull();
  });
});

describe('unrealized P/L percent', () => {
  test.each([
    ['a percent agrees', { unrealizedPnlPct: 10 }, createFigure(10)],
    ['a fraction agrees', { unrealizedPnlPct: 0.1 }, createFigure(10)],
    ['a rounded value agrees', { lastPrice: 110.04, unrealizedPnlPct: 10 }, createFigure(10)],
    ['another value is replaced', { unrealizedPnlPct: 25 }, createFigure(10, 25)],
    ['a short has the opposite sign', { side: 'short', unrealizedPnlPct: -10 }, createFigure(-10)],
    [
      'a short with the sign of a long is replaced',
      { side: 'short', unrealizedPnlPct: 10 },
      createFigure(-10, 10),
    ],
    [
      'a low price does not excuse a wrong value',
      { avgPrice: 0.02, lastPrice: 0.03, unrealizedPnlPct: 5 },
      createFigure(50, 5),
    ],
    [
      'without a price, the amounts give the unit',
      { lastPrice: null, unrealizedPnlPct: 0.1 },
      createFigure(10),
    ],
    [
      'without a price or a value, it is unknown',
      { lastPrice: null, marketValue: null },
      UNKNOWN_FIGURE,
    ],
    ['with an average price of 0, it is unknown', { avgPrice: 0 }, UNKNOWN_FIGURE],
  ])('%s', (_name, fields, expected) => {
    const position = parsePosition({ avgPrice: 100, lastPrice: 110, ...fields });
    expect(checkUnrealizedPnlPercent(position)).toEqual(expected);
  });
});

describe('win rate', () => {
  test.each([
    ['a fraction agrees', { winRate: 0.6 }, createFigure(60)],
    ['a percent agrees', { winRate: 60 }, createFigure(60)],
    ['1 is 100% when every trade won', { wins: 10, losses: 0, winRate: 1 }, createFigure(100)],
    ['1 is 1% when one trade in 100 won', { trades: 100, wins: 1, winRate: 1 }, createFigure(1)],
    ['a rounded value agrees', { trades: 11, winRate: 0.55 }, createFigure(55)],
    ['another value is replaced', { winRate: 0.75 }, createFigure(60, 0.75)],
    [
      'without trades, it is unknown',
      { trades: 0, wins: 0, losses: 0, winRate: 0 },
      UNKNOWN_FIGURE,
    ],
  ])('%s', (_name, fields, expected) => {
    expect(checkWinRate(parsePerformance({ trades: 10, wins: 6, ...fields }))).toEqual(expected);
  });
});

const TRADES = { trades: 10, wins: 6, losses: 4, avgWinner: 100, avgLoser: -50 };

describe('profit factor', () => {
  test.each([
    ['a rounded value agrees', { avgWinner: 101, profitFactor: 3 }, createFigure(3)],
    ['another value is replaced', { profitFactor: 2 }, createFigure(3, 2)],
    ['without losses, it is unknown', { losses: 0, profitFactor: 999 }, UNKNOWN_FIGURE],
    ['with a gross loss of 0, it is unknown', { avgLoser: 0 }, UNKNOWN_FIGURE],
    [
      'without an average, it is not checked',
      { avgWinner: null, profitFactor: 2 },
      createFigure(2),
    ],
  ])('%s', (_name, fields, expected) => {
    expect(checkProfitFactor(parsePerformance({ ...TRADES, ...fields }))).toEqual(expected);
  });
});

describe('expectancy', () => {
  test.each([
    ['the formula agrees with break-even trades', { losses: 2, expectancy: 40 }, createFigure(40)],
    [
      'the plain mean agrees with break-even trades',
      { losses: 2, expectancy: 50 },
      createFigure(50),
    ],
    [
      'the formula on a rounded win rate agrees',
      { trades: 11, losses: 5, winRate: 0.55, expectancy: 32.5 },
      createFigure(32.5),
    ],
    [
      'the formula on a wrong win rate is replaced',
      { winRate: 0.8, expectancy: 70 },
      createFigure(40, 70),
    ],
    ['without trades, it is unknown', { trades: 0, wins: 0, losses: 0 }, UNKNOWN_FIGURE],
  ])('%s', (_name, fields, expected) => {
    expect(checkExpectancy(parsePerformance({ ...TRADES, ...fields }))).toEqual(expected);
  });
});

describe('averages', () => {
  test('a positive average loser is a magnitude', () => {
    expect(getAverageLoser(parsePerformance({ avgLoser: 50 }))).toBe(-50);
  });

  test('the average loser is unknown without losses', () => {
    expect(getAverageLoser(parsePerformance({ losses: 0, avgLoser: 0 }))).toBeNull();
  });

  test('the average winner is unknown without wins', () => {
    expect(getAverageWinner(parsePerformance({ wins: 0, avgWinner: 0 }))).toBeNull();
  });
});
