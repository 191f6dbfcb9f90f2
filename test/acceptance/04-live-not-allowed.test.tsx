import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { getButton, pressButton, renderApp } from '@test/support/renderApp';

describe('4. Live not allowed', () => {
  test('Request live mode is disabled, with its reason', async () => {
    await renderApp({ engine: createMockEngine({ liveAllowed: false }) });
    await pressButton('Settings');
    expect(getButton('Request live mode')).toBeDisabled();
    expect(screen.getByText(/^Your engine does not allow live trading/)).toBeVisible();
  });
});
