import { screen } from '@testing-library/react-native';
import { createAccount } from '@test/support/builders';
import { openConnectScreen, submitConnection } from '@test/support/connectionForm';

describe('3. Good connection', () => {
  test('Dashboard shows the PAPER chip', async () => {
    await openConnectScreen();
    await submitConnection();
    expect(screen.getByText('PAPER')).toBeVisible();
  });

  test('Dashboard shows the figures of /account', async () => {
    const account = createAccount({
      equity: 20_200,
      cash: 1234.56,
      buyingPower: 2469.12,
      dailyPnl: 200,
      dailyPnlPct: 1,
    });
    await openConnectScreen({ responses: { account } });
    await submitConnection();
    expect(screen.getByText('$20,200.00')).toBeVisible();
    expect(screen.getByText('$1,234.56')).toBeVisible();
    expect(screen.getByText('$2,469.12')).toBeVisible();
    expect(screen.getByText('+$200.00 (+1.00%)')).toBeVisible();
  });
});
