import { screen } from '@testing-library/react-native';
import { openConnectScreen, submitConnection } from '@test/support/connectionForm';
import { getStoredItems } from '@test/support/storedSession';

describe('2. Bad token', () => {
  test('"Token rejected" appears', async () => {
    await openConnectScreen();
    await submitConnection({ token: 'wrong-token' });
    expect(screen.getByText('Token rejected')).toBeVisible();
  });

  test('nothing is saved', async () => {
    const { services } = await openConnectScreen();
    await submitConnection({ token: 'wrong-token' });
    expect(getStoredItems(services)).toEqual([]);
  });
});
