/** Runs "Check engine", for the screen and the command line. It sends GET requests only. */
import { READ_ENDPOINTS } from '../endpoints';
import type { EngineErrorKind } from '../EngineError';
import { checkAuthentication } from './checkAuthentication';
import { checkCaching } from './checkCaching';
import { checkDerivedFigures } from './checkDerivedFigures';
import { checkFilters } from './checkFilters';
import { checkPaging } from './checkPaging';
import { describeProbe } from './describeProbe';
import type { CheckOutcome, CheckResult, Report } from './report';
import { sendProbe, type EndpointProbes, type ProbeTarget } from './sendProbe';
import { checkClock, checkTimeOffsets } from './timeChecks';

interface CheckDefinition extends Pick<CheckResult, 'section' | 'title'> {
  run: (probes: EndpointProbes, target: ProbeTarget) => CheckOutcome | Promise<CheckOutcome>;
}

/** Each adds its probe to `probes`, which the behavior checks then read. */
const ENDPOINT_CHECKS = READ_ENDPOINTS.map((endpoint): CheckDefinition => ({
  section: 'Endpoints',
  title: `/${endpoint}`,
  async run(probes, target) {
    const probe = await sendProbe(target, endpoint);
    Object.assign(probes, { [endpoint]: probe });
    return describeProbe(probe);
  },
}));

const CHECKS: CheckDefinition[] = [
  ...ENDPOINT_CHECKS,
  { section: 'Behavior', title: 'Token', run: checkAuthentication },
  { section: 'Behavior', title: 'Caching', run: checkCaching },
  { section: 'Behavior', title: 'Clock', run: checkClock },
  { section: 'Behavior', title: 'Time zones', run: checkTimeOffsets },
  { section: 'Behavior', title: 'Derived figures', run: checkDerivedFigures },
  { section: 'Behavior', title: 'Filters', run: checkFilters },
  { section: 'Behavior', title: 'Paging', run: checkPaging },
];

const CONNECTION_ERROR_KINDS: EngineErrorKind[] = [
  'unreachable',
  'timeout',
  'missingToken',
  'unauthorized',
  'rateLimited',
];

const NOT_CHECKED_OUTCOME: CheckOutcome = {
  status: 'skipped',
  summary: 'Needs a working connection',
};

export const PENDING_REPORT: Report = CHECKS.map(({ section, title }) => ({
  section,
  title,
  status: 'pending',
  summary: 'Not checked yet',
}));

/** After two such failures, more requests would only add timeouts or provoke a ban. */
function hasConnectionFailed({ status, account }: EndpointProbes): boolean {
  return [status, account].every(
    (probe) => probe?.error && CONNECTION_ERROR_KINDS.includes(probe.error.kind),
  );
}

/**
 * Sends one request at a time, so that each latency is the endpoint's own. Calls `onProgress`
 * after each check. Rejects only if `target.abortSignal` is aborted.
 */
export async function checkEngine(
  target: ProbeTarget,
  onProgress?: (report: Report) => void,
): Promise<Report> {
  const probes: EndpointProbes = {};
  const results: CheckResult[] = [];
  for (const { section, title, run } of CHECKS) {
    const outcome = hasConnectionFailed(probes) ? NOT_CHECKED_OUTCOME : await run(probes, target);
    results.push({ section, title, ...outcome });
    onProgress?.([...results, ...PENDING_REPORT.slice(results.length)]);
  }
  return results;
}
