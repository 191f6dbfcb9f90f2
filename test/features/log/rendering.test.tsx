import { screen } from '@testing-library/react-native';
import { createLogEntries, POLL_INTERVAL_MS } from '@test/support/feeds';
import { scrollToRow } from '@test/support/listRows';
import { advanceTime, getButton, pressButton, renderApp, typeText } from '@test/support/renderApp';

function renderLog() {
  return renderApp({ url: '/log', responses: { logs: createLogEntries(50) } });
}

/** A row's view receives a new props object each time that the row updates it. */
async function countUpdatedRows(action: () => Promise<void>) {
  const getRowProps = () => screen.getAllByTestId('log-row').map((row) => row.props);
  const previousProps = getRowProps();
  await action();
  return getRowProps().filter((props) => !previousProps.includes(props)).length;
}

test('an unchanged poll updates no row', async () => {
  await renderLog();
  expect(await countUpdatedRows(() => advanceTime(POLL_INTERVAL_MS))).toBe(0);
});

test('typing updates no row', async () => {
  await renderLog();
  expect(await countUpdatedRows(() => typeText('Search the log', 'Entry'))).toBe(0);
});

test('a new entry updates one row', async () => {
  const { engine } = await renderLog();
  engine.setResponse('logs', createLogEntries(51));
  expect(await countUpdatedRows(() => advanceTime(POLL_INTERVAL_MS))).toBe(1);
});

test.each([1, 30])('an entry stays expanded when %d arrive above it', async (count) => {
  const { engine } = await renderLog();
  await scrollToRow(5);
  await pressButton(/^Entry 44,/);
  engine.setResponse('logs', createLogEntries(50 + count));
  await advanceTime(POLL_INTERVAL_MS);
  expect(getButton(/^Entry 44,/)).toBeExpanded();
});
