import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** The list index of the FlashList cell that contains `node`. Recycling changes the tree order. */
export function getRowIndex(node) {
  return node.props.index ?? getRowIndex(node.parent);
}

/** The accessibility labels of `rows`, from top to bottom. */
export function getRowLabels(rows) {
  return [...rows]
    .sort((a, b) => getRowIndex(a) - getRowIndex(b))
    .map((row) => row.props.accessibilityLabel);
}

/** The symbol or message of each mounted row, from top to bottom. */
export function getRowTitles(testID: 'position-row' | 'order-row' | 'signal-row' | 'log-row') {
  return getRowLabels(screen.queryAllByTestId(testID)).map((label) => label.split(', ')[0]);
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
