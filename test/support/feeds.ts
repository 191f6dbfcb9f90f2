import { fireEvent, screen } from '@testing-library/react-native';
import { SEARCH_DEBOUNCE_MS } from '@/ui/SearchField';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createResponse } from '@dev/mock-engine/messages';
import { createLogEntry, createPage } from './builders';
import { advanceTime, typeText } from './renderApp';

export const POLL_INTERVAL_MS = 10_000;

/** "Entry `count`" down to "Entry 1", one second apart. An entry is the same for every `count`. */
export function createLogEntries(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const id = count - index;
    const ts = new Date(2025, 2, 4, 10, 0, id).toISOString();
    return createLogEntry({ id, ts, message: `Entry ${id}` });
  });
}

/** An engine that serves `items` with offset cursors, and ignores every filter. */
export function createPagedEngine(
  endpoint: 'signals' | 'logs',
  items: unknown[],
  pageSize: number,
) {
  const engine = createMockEngine();
  engine.setHandler(endpoint, ({ query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + pageSize;
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return createResponse(createPage(items.slice(startIndex, endIndex), nextCursor));
  });
  return engine;
}

export async function enterSearch(label: string, text: string) {
  await typeText(label, text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

/** The message or symbol of each mounted row, from top to bottom. */
export function getRowTitles(testID: 'log-row' | 'signal-row') {
  return screen
    .queryAllByTestId(testID)
    .sort((a, b) => getListIndex(a) - getListIndex(b))
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

/** FlashList's Jest setup measures each row as 100 pt, and the list as 900 pt. */
export async function scrollToRow(rowIndex: number) {
  const [list] = screen.container.queryAll((node) => node.props.maintainVisibleContentPosition);
  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * 100 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(200);
}
