import { getStartOfDay } from '@/format/time';
import type { Keyed } from '../parsing/list';

/**
 * FlashList keeps its first visible key in place. With a constant key at index 0, a list that is
 * scrolled to the top stays there, and shows the first entry of a new day.
 */
const FIRST_HEADING_KEY = 'first-heading';

export type DayListRow<Item> =
  | { type: 'heading'; key: string; time: number }
  | { type: 'item'; key: string; item: Item; isLastOfDay: boolean };

/** Inserts a heading before the first row of each local day. `rows` must be newest first. */
export function insertDayHeadings<Item>(
  rows: readonly Keyed<Item>[],
  getTime: (item: Item) => number,
): DayListRow<Item>[] {
  const result: DayListRow<Item>[] = [];
  let startOfDay = Infinity;
  rows.forEach(({ key, item }, index) => {
    if (getTime(item) < startOfDay) {
      startOfDay = getStartOfDay(getTime(item));
      const headingKey = index === 0 ? FIRST_HEADING_KEY : `heading-${startOfDay}`;
      result.push({ type: 'heading', key: headingKey, time: startOfDay });
    }
    const nextRow = rows[index + 1];
    const isLastOfDay = nextRow === undefined || getTime(nextRow.item) < startOfDay;
    result.push({ type: 'item', key, item, isLastOfDay });
  });
  return result;
}
