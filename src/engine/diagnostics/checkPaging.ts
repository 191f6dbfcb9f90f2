import { formatCount } from '@/format/numbers';
import { getLogEntryKey, type LogEntry } from '@/model/api/logEntry';
import { getSignalKey, type Signal } from '@/model/api/signal';
import { getValueAtPath, type Problem } from '@/model/parsing/validation';
import { createOutcome, NO_DATA_OUTCOME, type CheckOutcome } from './report';
import {
  createRequestProblem,
  sendProbe,
  type EndpointProbes,
  type Probe,
  type ProbeTarget,
} from './sendProbe';

type PageProbe = Probe<'signals' | 'logs'>;
type Row = Signal | LogEntry;

function getRows(probe: PageProbe): Row[] {
  return probe.model?.items ?? [];
}

function getRowKey(row: Row): string {
  return 'ts' in row ? getLogEntryKey(row) : getSignalKey(row);
}

function findOrderProblems(path: string, rows: Row[]): Problem[] {
  const times = rows.map((row) => ('ts' in row ? row.ts : row.createdAt));
  const isNewestFirst = times.every((time, index) => time <= (times[index - 1] ?? time));
  const received = 'an older row before a newer one';
  return isNewestFirst ? [] : [{ path, expected: 'the newest row first', received }];
}

/** An envelope with a misspelled cursor, such as `next_cursor`, reads as the last page. */
function findEnvelopeProblems({ requestPath, response }: PageProbe): Problem[] {
  const json = response?.json;
  if (Array.isArray(json) || getValueAtPath(json, ['nextCursor']) !== undefined) return [];
  return [{ path: `${requestPath} nextCursor`, expected: 'a cursor or null', received: 'nothing' }];
}

function findSecondPageProblems(firstPage: PageProbe, secondPage: PageProbe): Problem[] {
  const path = `${firstPage.requestPath} page 2`;
  if (!secondPage.model) return [{ ...createRequestProblem(secondPage, 'older rows'), path }];

  const firstKeys = new Set(getRows(firstPage).map(getRowKey));
  const newRows = getRows(secondPage).filter((row) => !firstKeys.has(getRowKey(row)));
  const repeatedCount = getRows(secondPage).length - newRows.length;
  const problems = [
    ...findOrderProblems(firstPage.requestPath, [...getRows(firstPage), ...newRows]),
    ...secondPage.model.problems.map((problem) => ({
      ...problem,
      path: `${path} ${problem.path}`,
    })),
  ];
  if (repeatedCount > 0) {
    const received = `${formatCount(repeatedCount, 'row')} of page 1`;
    problems.push({ path, expected: 'older rows', received });
  }
  if (secondPage.model.nextCursor === firstPage.model?.nextCursor) {
    const received = 'the cursor of page 1';
    problems.push({ path: `${path} nextCursor`, expected: 'a new cursor or null', received });
  }
  return problems;
}

async function findPagingProblems(firstPage: PageProbe, target: ProbeTarget): Promise<Problem[]> {
  const { endpoint, requestPath, model } = firstPage;
  if (!model?.nextCursor) {
    return [
      ...findOrderProblems(requestPath, getRows(firstPage)),
      ...findEnvelopeProblems(firstPage),
    ];
  }
  const secondPage = await sendProbe(target, endpoint, { cursor: model.nextCursor });
  return findSecondPageProblems(firstPage, secondPage);
}

export async function checkPaging(
  { signals, logs }: EndpointProbes,
  target: ProbeTarget,
): Promise<CheckOutcome> {
  const firstPages = [signals, logs]
    .filter((probe) => probe !== undefined)
    .filter((probe) => getRows(probe).length > 0);
  if (firstPages.length === 0) return NO_DATA_OUTCOME;

  const problems: Problem[] = [];
  for (const firstPage of firstPages)
    problems.push(...(await findPagingProblems(firstPage, target)));
  const hasSecondPage = firstPages.some((probe) => probe.model?.nextCursor);
  return createOutcome(problems, {
    passed: hasSecondPage ? 'Page 2 continues page 1' : 'One page, newest first',
    warning: 'Pages are not in sequence',
    help: 'The app shows each entry once, but some may be missing or out of order.',
  });
}
