import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { confirmControl } from '@test/support/controls';
import { advanceTime, pressButton, renderApp } from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

async function cancelLiveRequest() {
  const { engine, services } = await renderApp({ engine: createMockEngine({ liveAllowed: true }) });
  services.biometrics.result.setState('canceled');
  await pressButton('Settings');
  await confirmControl('live');
  await advanceTime(20_000);
  return engine;
}

describe('5. Biometric cancel', () => {
  test('no /control/live call is made', async () => {
    const engine = await cancelLiveRequest();
    expect(screen.getByText('Not sent: authentication canceled')).toBeOnTheScreen();
    expect(getSentControls(engine)).toEqual([]);
  });

  test('the mode stays paper', async () => {
    await cancelLiveRequest();
    await pressButton('Cancel');
    expect(screen.getByLabelText('Mode: paper')).toBeVisible();
  });
});
