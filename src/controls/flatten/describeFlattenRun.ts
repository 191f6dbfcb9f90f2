import { formatCount } from '@/format/numbers';
import { formatTimestamp, formatTimeWithSeconds } from '@/format/time';
import type { Message } from '@/ui/feedback/toast';
import { formatSymbolList } from '../controlMessages';
import { FLATTEN_TIMEOUT_SECONDS, type FlattenRun } from './createFlattenTracker';

interface FlattenDescription {
  /** For example "3 of 5 closed". */
  title: string;
  closedPercent: number;
  tone: Message['tone'];
  /** The conclusion, or why the progress is not current. Null while positions are closing. */
  notice: Pick<Message, 'title' | 'detail'> | null;
}

function describeUnconfirmed({
  progress,
  hasModeChanged,
}: FlattenRun): FlattenDescription['notice'] {
  const unclosedSymbols = progress.symbols.filter(({ state }) => state !== 'closed');
  const parts = [
    formatSymbolList(unclosedSymbols),
    progress.unreadableRowCount > 0 && formatCount(progress.unreadableRowCount, 'unreadable row'),
  ];
  const cause = hasModeChanged
    ? 'The engine changed mode'
    : `${FLATTEN_TIMEOUT_SECONDS} s have passed`;
  return {
    title: `Not confirmed closed: ${parts.filter(Boolean).join(' · ') || 'all positions'}`,
    detail: `${cause}. Check your broker.`,
  };
}

export function describeFlattenRun(
  run: FlattenRun,
  isStale: boolean,
  today: number,
): FlattenDescription {
  const { progress, checkedAt } = run;
  const symbolCount = progress.symbols.length;
  const closedCount = progress.symbols.filter(({ state }) => state === 'closed').length;
  const checkTime =
    checkedAt === null ? null : formatTimestamp(checkedAt, today, formatTimeWithSeconds);
  const countTitle = symbolCount > 0 ? `${closedCount} of ${symbolCount} closed` : null;

  if (progress.isFlat && checkTime !== null) {
    const notice = {
      title: `Flat at ${checkTime}`,
      detail: 'No open position and no working order.',
    };
    return { title: countTitle ?? 'Nothing open', closedPercent: 100, tone: 'positive', notice };
  }

  const title = countTitle ?? 'Positions unknown';
  const closedPercent = symbolCount > 0 ? (closedCount * 100) / symbolCount : 0;
  if (run.hasTimedOut || run.hasModeChanged) {
    return { title, closedPercent, tone: 'negative', notice: describeUnconfirmed(run) };
  }
  if (isStale) {
    const detail =
      checkTime === null ? 'Nothing is confirmed yet.' : `Last checked at ${checkTime}.`;
    return {
      title,
      closedPercent,
      tone: 'warning',
      notice: { title: 'Progress can’t be read', detail },
    };
  }
  return { title, closedPercent, tone: 'accent', notice: null };
}
