import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createRisk } from '@test/support/builders';
import { advanceTime } from '@test/support/renderApp';
import { renderRiskTab } from '@test/support/risk';

function getBar(name) {
  return screen.getByRole('progressbar', { name });
}

describe('exposure', () => {
  test('is shown against equity', async () => {
    await renderRiskTab({
      account: { equity: 10_000 },
      risk: { exposure: 3810, exposurePct: 38.1 },
    });
    expect(screen.getByText('$3,810 of $10,000 equity')).toBeVisible();
    expect(screen.getByText('38.1%')).toBeVisible();
    expect(getBar('Exposure')).toHaveAccessibilityValue({ now: 38 });
  });

  test('is scaled when the amounts show that the engine sent a fraction', async () => {
    await renderRiskTab({
      account: { equity: 10_000 },
      risk: { exposure: 15_000, exposurePct: 1.5 },
    });
    expect(screen.getByText('150.0%')).toBeVisible();
  });

  test('is not scaled just because it is small', async () => {
    await renderRiskTab({ account: { equity: 10_000 }, risk: { exposure: 50, exposurePct: 0.5 } });
    expect(screen.getByText('0.5%')).toBeVisible();
  });

  test('above equity is flagged, with a full bar', async () => {
    await renderRiskTab({
      account: { equity: 10_000 },
      risk: { exposure: 14_200, exposurePct: 142 },
    });
    expect(screen.getByText('Above equity')).toBeVisible();
    expect(screen.getByText('142.0%')).toHaveStyle({ color: LIGHT_COLORS.warning });
    expect(getBar('Exposure')).toHaveAccessibilityValue({ now: 100 });
  });

  test('keeps its amount and has no bar when the account cannot be read', async () => {
    await renderRiskTab({ account: { equity: 'n/a' }, risk: { exposure: 3810 } });
    expect(screen.getByText('3,810')).toBeVisible();
    expect(screen.queryByRole('progressbar', { name: 'Exposure' })).toBeNull();
  });

  test('is not shown against a stale equity', async () => {
    const { engine } = await renderRiskTab({ risk: { exposure: 5050 } });
    engine.setOptions({ fault: 'server-error', faultEndpoint: 'account' });
    await advanceTime(10_000);
    expect(screen.getByText('$5,050')).toBeVisible();
  });

  test.each([
    [8, '5 of 8 positions'],
    [0, '5 positions'],
  ])('with a maximum of %i positions reads "%s"', async (maxPositions, expected) => {
    await renderRiskTab({ risk: { openPositions: 5, maxPositions } });
    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('daily loss', () => {
  test.each([
    [800.79, '79%', 'accent'],
    [800.8, '80%', 'warning'],
    [1000.99, '99%', 'warning'],
    [1001, '100%', 'negative'],
    [1201.2, '120%', 'negative'],
  ])(
    'of %p against 1,001.00 reads %s, with a bar in the %s color',
    async (dailyLossUsed, percent, color) => {
      await renderRiskTab({ risk: { dailyLossUsed, dailyLossLimit: 1001 } });
      expect(screen.getByText(percent)).toBeVisible();
      expect(getBar('Daily loss used').children[0]).toHaveStyle({
        backgroundColor: LIGHT_COLORS[color],
      });
    },
  );

  test('near the limit says so, with the amount left', async () => {
    await renderRiskTab({ risk: { dailyLossUsed: 820, dailyLossLimit: 1000 } });
    expect(screen.getByText('Near the limit')).toBeVisible();
    expect(screen.getByText('$180.00 left')).toBeVisible();
  });

  test('beyond the limit says so, with the excess', async () => {
    await renderRiskTab({ risk: { dailyLossUsed: 1040, dailyLossLimit: 1000 } });
    expect(screen.getByText('Limit reached')).toBeVisible();
    expect(screen.getByText('$40.00 over')).toBeVisible();
  });

  test('reads a negative limit as its magnitude', async () => {
    await renderRiskTab({ risk: { dailyLossUsed: 250, dailyLossLimit: -1000 } });
    expect(screen.getByText('$250.00 of $1,000.00')).toBeVisible();
  });

  test('with a limit of 0 reads "No limit set" and has no bar', async () => {
    await renderRiskTab({ risk: { dailyLossUsed: 250, dailyLossLimit: 0 } });
    expect(screen.getByText('No limit set')).toBeVisible();
    expect(screen.getByText('$250.00')).toBeVisible();
    expect(screen.queryByRole('progressbar', { name: 'Daily loss used' })).toBeNull();
  });

  test('that is negative is malformed', async () => {
    await renderRiskTab({ risk: { dailyLossUsed: -250 } });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Unexpected data from engine.*dailyLossUsed/s,
    );
  });

  test('updates at the refresh interval', async () => {
    const { engine } = await renderRiskTab();
    engine.setResponse('risk', createRisk({ dailyLossUsed: 300, dailyLossLimit: 1000 }));
    await advanceTime(10_000);
    expect(screen.getByText('30%')).toBeVisible();
  });
});
