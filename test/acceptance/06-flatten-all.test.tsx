import { screen, userEvent } from '@testing-library/react-native';
import { createPosition } from '@test/support/builders';
import { openFlattenSheet } from '@test/support/controls';
import { advanceTime, getButton } from '@test/support/renderApp';
import { getRequests, getSentControls } from '@test/support/requests';

const positions = ['AAPL', 'AMD', 'F'].map((symbol) => createPosition({ symbol }));

describe('6. Flatten all', () => {
  test('the sheet states 3 positions', async () => {
    await openFlattenSheet({ responses: { positions } });
    expect(screen.getByText('Flatten 3 positions?')).toBeOnTheScreen();
  });

  test('a short tap sends nothing', async () => {
    const { engine } = await openFlattenSheet({ responses: { positions } });
    await userEvent.press(getButton('Hold to flatten'));
    await advanceTime(5000);
    expect(getSentControls(engine)).toEqual([]);
  });

  test('a 1.5 s hold sends one POST with a requestId', async () => {
    const { engine } = await openFlattenSheet({ responses: { positions } });
    await userEvent.longPress(getButton('Hold to flatten'), { duration: 1500 });
    await advanceTime(5000);
    expect(getSentControls(engine)).toEqual(['flatten']);
    const [request] = getRequests(engine, '/control/flatten');
    expect(JSON.parse(request.body)).toEqual({ requestId: expect.stringMatching(/.+/) });
  });
});
