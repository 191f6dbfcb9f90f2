import { styleText } from 'node:util';
import {
  MAX_LISTED_PROBLEM_COUNT,
  REPORT_SECTIONS,
  summarizeReport,
  type CheckResult,
  type Report,
} from '@/engine/diagnostics/report';
import { formatLatency } from '@/format/time';
import { describeProblem } from '@/model/parsing/validation';

const TITLE_WIDTH = 17;
const DETAIL_INDENT = ' '.repeat(10);

const STATUS_LABELS: Record<CheckResult['status'], string> = {
  passed: styleText('green', 'PASS'),
  warning: styleText('yellow', 'WARN'),
  failed: styleText('red', 'FAIL'),
  skipped: styleText('dim', 'SKIP'),
  pending: styleText('dim', 'WAIT'),
};

/** The engine's text must not reach the terminal as an escape sequence or a line break. */
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function formatResult(result: CheckResult): string[] {
  const { status, title, summary, latencyMs, problems = [], help } = result;
  const latency = latencyMs === undefined ? '' : ` (${formatLatency(latencyMs)})`;
  const heading = removeControlCharacters(`${title.padEnd(TITLE_WIDTH)}${summary}${latency}`);
  const details = problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(describeProblem);
  if (problems.length > details.length) details.push('More are not listed.');
  if (help) details.push(help);
  return [
    `  ${STATUS_LABELS[status]}  ${heading}`,
    ...details.map((detail) => DETAIL_INDENT + removeControlCharacters(detail)),
  ];
}

export function formatReport(report: Report): string {
  const sectionLines = REPORT_SECTIONS.flatMap((section) => [
    section,
    ...report.filter((result) => result.section === section).flatMap(formatResult),
    '',
  ]);
  const { title, counts } = summarizeReport(report);
  return [...sectionLines, `${title}: ${counts}`].join('\n');
}
