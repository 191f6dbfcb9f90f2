import { getExtremeDays, getMaxDrawdown, getNetPnl } from '@/model/figures/performanceSummary';

function createPoints(equities) {
  return equities.map((equity, index) => ({ t: index, equity }));
}

function createDays(pnls) {
  return pnls.map((pnl, index) => ({ date: `2026-01-0${index + 1}`, pnl }));
}

describe('getMaxDrawdown', () => {
  test.each([
    ['counts the first point as a peak', [100, 90, 75], { percent: -25, amount: -25 }],
    ['ignores a low that precedes the peak', [50, 200, 180], { percent: -10, amount: -20 }],
    ['spans a partial recovery', [100, 80, 95, 60, 120], { percent: -40, amount: -40 }],
    [
      'ranks declines by percent, not by amount',
      [100, 50, 1000, 900],
      { percent: -50, amount: -50 },
    ],
    ['is zero for a rising curve', [100, 110], { percent: 0, amount: 0 }],
    [
      'ignores the zeros before an account is funded',
      [0, 0, 100, 90],
      { percent: -10, amount: -10 },
    ],
    ['exceeds 100% when equity turns negative', [100, -20], { percent: -120, amount: -120 }],
    ['is null without a point', [], null],
    ['is null when equity was never positive', [0, -5], null],
  ])('%s', (_behavior, equities, expected) => {
    expect(getMaxDrawdown(createPoints(equities))).toEqual(expected);
  });
});

describe('getNetPnl', () => {
  test('sums to whole cents', () => {
    expect(getNetPnl(createDays([0.1, 0.2]))).toBe(0.3);
  });

  test('is null without a day', () => {
    expect(getNetPnl([])).toBeNull();
  });
});

describe('getExtremeDays', () => {
  test('returns the smallest loss as the best of losing days', () => {
    const days = createDays([-30, -10, -50]);
    expect(getExtremeDays(days)).toEqual({ best: days[1], worst: days[2] });
  });

  test('returns the earliest of equal days', () => {
    const days = createDays([10, 10]);
    expect(getExtremeDays(days)).toEqual({ best: days[0], worst: days[0] });
  });

  test('is null without a day', () => {
    expect(getExtremeDays([])).toBeNull();
  });
});
