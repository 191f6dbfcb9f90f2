import { SEARCH_DEBOUNCE_MS } from '@/ui/inputs/SearchField';
import { createLogEntry } from './builders';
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

export async function enterSearch(label: string, text: string) {
  await typeText(label, text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}
