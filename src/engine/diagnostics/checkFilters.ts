import { formatCount } from '@/format/numbers';
import {
  matchesLogFilter,
  matchesOrderFilter,
  matchesSignalFilter,
  type LogFilter,
  type SignalFilter,
} from '@/model/api/filters';
import type { Problem } from '@/model/parsing/validation';
import type { EndpointModels } from '../endpoints';
import type { HttpRequest } from '../http/sendRequest';
import { createOutcome, NO_DATA_OUTCOME, type CheckOutcome } from './report';
import {
  createRequestProblem,
  PROBE_RANGE_DAYS,
  sendProbe,
  type EndpointProbes,
  type Probe,
  type ProbeTarget,
} from './sendProbe';

/** Valid as a symbol and as a search text, and unlikely to match a row. */
const UNMATCHED_TEXT = 'ZZZZ';

type FilterableEndpoint = 'orders' | 'signals' | 'logs';
type FilterTest = (target: ProbeTarget) => Promise<Problem[]>;

/** Returns null if `query` excludes no row of `unfiltered`, since its response would prove nothing. */
function createFilterTest<Endpoint extends FilterableEndpoint>(
  unfiltered: Probe<Endpoint> | undefined,
  query: HttpRequest['query'],
  matchesQuery: (item: EndpointModels[Endpoint]['items'][number]) => boolean,
): FilterTest | null {
  const countMismatches = ({ items }: EndpointModels[Endpoint]): number =>
    items.filter((item) => !matchesQuery(item)).length;
  if (!unfiltered?.model || countMismatches(unfiltered.model) === 0) return null;

  return async (target) => {
    const probe = await sendProbe(target, unfiltered.endpoint, query);
    const expected = 'only matching rows';
    if (!probe.model) return [createRequestProblem(probe, expected)];
    const mismatchCount = countMismatches(probe.model);
    const received = formatCount(mismatchCount, 'other row');
    return mismatchCount === 0 ? [] : [{ path: probe.requestPath, expected, received }];
  };
}

/** One test per parameter, each with a value that excludes the newest row. */
function createFilterTests({ orders, signals, logs }: EndpointProbes): FilterTest[] {
  const newestSignal = signals?.model?.items[0];
  const newestEntry = logs?.model?.items[0];
  const signalFilters: SignalFilter[] = [
    { action: newestSignal?.action === 'BUY' ? 'EXIT' : 'BUY' },
    { symbol: UNMATCHED_TEXT },
  ];
  const logFilters: LogFilter[] = [
    { q: UNMATCHED_TEXT },
    { level: newestEntry?.level === 'warn' ? 'error' : 'warn' },
    { category: newestEntry?.category === 'risk' ? 'order' : 'risk' },
  ];
  return [
    createFilterTest(orders, { status: 'open' }, (order) => matchesOrderFilter(order, 'open')),
    ...signalFilters.map((filter) =>
      createFilterTest(signals, { ...filter }, (signal) => matchesSignalFilter(signal, filter)),
    ),
    ...logFilters.map((filter) =>
      createFilterTest(logs, { ...filter }, (entry) => matchesLogFilter(entry, filter)),
    ),
  ].filter((test) => test !== null);
}

function findRangeProblems({ performance }: EndpointProbes): Problem[] {
  if (!performance?.model || performance.model.rangeDays === PROBE_RANGE_DAYS) return [];
  const path = `${performance.requestPath} rangeDays`;
  return [
    { path, expected: String(PROBE_RANGE_DAYS), received: String(performance.model.rangeDays) },
  ];
}

export async function checkFilters(
  probes: EndpointProbes,
  target: ProbeTarget,
): Promise<CheckOutcome> {
  const tests = createFilterTests(probes);
  const problems = findRangeProblems(probes);
  if (tests.length === 0 && problems.length === 0) return NO_DATA_OUTCOME;
  for (const runTest of tests) problems.push(...(await runTest(target)));
  return createOutcome(problems, {
    passed: 'The engine applies them',
    warning: 'Some filters are not applied',
    help: 'The app filters the rows that it has loaded, so a search takes more requests. It never trims performance data.',
  });
}
