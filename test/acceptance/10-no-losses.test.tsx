import { getStatLines, renderRiskTab } from '@test/support/risk';

describe('10. No losses', () => {
  const performance = {
    trades: 5,
    wins: 5,
    losses: 0,
    winRate: 1,
    profitFactor: null,
    expectancy: 100,
    avgWinner: 100,
    avgLoser: 0,
  };

  test('profit factor shows a dash', async () => {
    await renderRiskTab({ performance });
    expect(getStatLines('Profit factor')).toEqual(['—']);
  });

  test('win rate shows 100%', async () => {
    await renderRiskTab({ performance });
    expect(getStatLines('Win rate')).toEqual(['100%']);
  });
});
