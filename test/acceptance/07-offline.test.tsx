import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createAccount } from '@test/support/builders';
import { getButton, renderApp, setNetwork } from '@test/support/renderApp';

async function loadDashboardAndGoOffline() {
  const { services } = await renderApp({ responses: { account: createAccount() } });
  await setNetwork(services, 'offline');
}

describe('7. Offline', () => {
  test('the offline message appears', async () => {
    await loadDashboardAndGoOffline();
    expect(screen.getByText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible();
  });

  test.each(['$10,100.00', '+$100.00 (+1.00%)', '$4,000.00'])(
    '%s stays, greyed',
    async (figure) => {
      await loadDashboardAndGoOffline();
      expect(screen.getByText(figure)).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
    },
  );

  test.each(['Stop', 'Run scan', 'Switch to paper', 'Flatten all'])(
    '%s is disabled',
    async (name) => {
      await loadDashboardAndGoOffline();
      expect(getButton(name)).toBeDisabled();
    },
  );
});
