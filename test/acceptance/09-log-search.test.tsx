import { screen } from '@testing-library/react-native';
import { enterSearch } from '@test/support/feeds';
import { getRowTitles } from '@test/support/listRows';
import { openTab, renderApp } from '@test/support/renderApp';

describe('9. Log search', () => {
  test('a search for "stop" lists only entries that contain it', async () => {
    await renderApp();
    await openTab('Log');
    await enterSearch('Search the log', 'stop');
    expect(getRowTitles('log-row')).toEqual([
      'NVDA stop raised to $132.90',
      'NVDA stop set at $129.50',
    ]);
  });

  test('a nonsense query shows "No entries match"', async () => {
    await renderApp();
    await openTab('Log');
    await enterSearch('Search the log', 'qwxzy');
    expect(screen.getByText('No entries match')).toBeVisible();
  });
});
