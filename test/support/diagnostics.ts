import { checkEngine } from '@/engine/diagnostics/checkEngine';
import { describeProblem } from '@/model/parsing/validation';
import type { MockEngine } from '@dev/mock-engine/createMockEngine';
import { createInProcessTarget } from './httpTargets';

/** Runs every check, and returns the one with `title`, with its problems as text. */
export async function getCheckResult(title: string, engine: MockEngine) {
  const report = await checkEngine(createInProcessTarget(engine));
  const { problems = [], ...result } = report.find((candidate) => candidate.title === title);
  return { ...result, problems: problems.map(describeProblem) };
}
