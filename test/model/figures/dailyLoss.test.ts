import { getDailyLoss } from '@/model/figures/dailyLoss';
import { createRisk } from '@test/support/builders';

test.each([
  [0, 'normal', 0],
  [800.79, 'normal', 79],
  [800.8, 'warning', 80],
  [1000.99, 'warning', 99],
  [1001, 'reached', 100],
  [2002, 'reached', 200],
])('a loss of %p against 1,001.00 is %s, at %i percent', (dailyLossUsed, level, usedPercent) => {
  const risk = createRisk({ dailyLossUsed, dailyLossLimit: 1001 });
  expect(getDailyLoss(risk)).toMatchObject({ level, usedPercent });
});

test('below the limit, the remaining amount is in whole cents', () => {
  const risk = createRisk({ dailyLossUsed: 0.1, dailyLossLimit: 0.3 });
  expect(getDailyLoss(risk)).toMatchObject({ remainingAmount: 0.2, excessAmount: 0 });
});

test('beyond the limit, there is an excess and nothing remains', () => {
  const risk = createRisk({ dailyLossUsed: 1040.5, dailyLossLimit: 1000 });
  expect(getDailyLoss(risk)).toMatchObject({ remainingAmount: 0, excessAmount: 40.5 });
});

test('a limit of 0 is no limit', () => {
  expect(getDailyLoss(createRisk({ dailyLossUsed: 50, dailyLossLimit: 0 }))).toBeNull();
});
