import { screen } from '@testing-library/react-native';
import { CHARTS, layOutCharts, startScrubbing } from '@test/support/charts';
import { getStatLines, renderRiskTab } from '@test/support/risk';

const performance = { dailyPnl: [{ date: '2026-01-05', pnl: 400 }] };
const JANUARY_5 = /^Jan 5(, 2026)?$/;

describe.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('on a phone in %s', (timeZone, offsetMinutes) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('the clock has the offset of that time zone', () => {
    expect(new Date('2026-01-05T00:00:00Z').getTimezoneOffset()).toBe(offsetMinutes);
  });

  test('a best day of 2026-01-05 is January 5', async () => {
    await renderRiskTab({ performance });
    expect(getStatLines('Best day')[1]).toMatch(JANUARY_5);
  });

  test('the calendar shows 2026-01-05 as January 5, in the Monday column', async () => {
    await renderRiskTab({ performance });
    const column = screen.getByLabelText('January 5: +$400.00').parent;
    expect(column.parent.children.indexOf(column)).toBe(0);
  });

  test('the bar of 2026-01-05 scrubs as January 5', async () => {
    await renderRiskTab({ performance });
    await layOutCharts();
    const caption = screen.getByText('Total');
    await startScrubbing(CHARTS.dailyPnl, 0);
    expect(caption).toHaveTextContent(JANUARY_5);
  });
});
