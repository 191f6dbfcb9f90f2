import { formatCount } from '@/format/numbers';
import type { Problem } from '@/model/parsing/validation';

export interface CheckOutcome {
  /** Only an unreadable or unprotected endpoint is `failed`. The app works despite a `warning`. */
  status: 'pending' | 'passed' | 'warning' | 'failed' | 'skipped';
  summary: string;
  problems?: Problem[];
  /** The consequence for the app, or what to change. */
  help?: string;
  latencyMs?: number;
}

export interface CheckResult extends CheckOutcome {
  section: (typeof REPORT_SECTIONS)[number];
  title: string;
}

/** Every check, in the order in which they run. */
export type Report = readonly CheckResult[];

export interface ReportSummary {
  status: 'passed' | 'warning' | 'failed';
  title: string;
  /** For example "1 failed · 2 warnings · 12 passed". */
  counts: string;
}

export const REPORT_SECTIONS = ['Endpoints', 'Behavior'] as const;

export const MAX_LISTED_PROBLEM_COUNT = 20;

export const NO_DATA_OUTCOME: CheckOutcome = { status: 'skipped', summary: 'No data to check' };

/** A warning if there are `problems`, otherwise a pass. */
export function createOutcome(
  problems: Problem[],
  texts: { passed: string; warning: string; help: string },
): CheckOutcome {
  if (problems.length === 0) return { status: 'passed', summary: texts.passed };
  return { status: 'warning', summary: texts.warning, problems, help: texts.help };
}

export function countChecks(report: Report, status: CheckOutcome['status']): number {
  return report.filter((result) => result.status === status).length;
}

export function summarizeReport(report: Report): ReportSummary {
  const counts = (['failed', 'warning', 'passed', 'skipped'] as const)
    .map((status) => ({ status, count: countChecks(report, status) }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) =>
      status === 'warning' ? formatCount(count, status) : `${count} ${status}`,
    )
    .join(' · ');

  // The last failure is the most severe: an unprotected engine outranks an unreadable endpoint.
  const failure = report.filter((result) => result.status === 'failed').at(-1);
  if (failure) {
    const title = failure.section === 'Endpoints' ? 'Needs a fix' : failure.summary;
    return { status: 'failed', title, counts };
  }
  if (countChecks(report, 'warning') > 0) {
    return { status: 'warning', title: 'Works, with warnings', counts };
  }
  return { status: 'passed', title: 'No problems found', counts };
}
