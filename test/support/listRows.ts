import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** The list index of the FlashList cell that contains `node`. Recycling changes the tree order. */
export function getRowIndex(node) {
  return node.props.index ?? getRowIndex(node.parent);
}

function sortRows(rows) {
  return [...rows].sort((a, b) => getRowIndex(a) - getRowIndex(b));
}

/** The accessibility labels of `rows`, from top to bottom. */
export function getRowLabels(rows) {
  return sortRows(rows).map((row) => row.props.accessibilityLabel);
}

/** A row without a label is named by its texts, of which the first is its title. */
function getRowTitle(row) {
  return (
    row.props.accessibilityLabel?.split(', ')[0] ?? within(row).getAllByText(/./)[0].props.children
  );
}

/** The symbol or message of each mounted row, from top to bottom. */
export function getRowTitles(testID: 'position-row' | 'order-row' | 'signal-row' | 'log-row') {
  return sortRows(screen.queryAllByTestId(testID)).map(getRowTitle);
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
