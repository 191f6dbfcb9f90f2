import { checkEngine } from '@/engine/diagnostics/checkEngine';
import { describeProblem } from '@/model/validation';
import { createMockEngine, type MockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { createInProcessTarget } from './httpTargets';

/** Runs every check, and returns the one with `title`, with its problems as text. */
export async function getCheckResult(title: string, engine: MockEngine) {
  const report = await checkEngine(createInProcessTarget(engine));
  const { problems = [], ...result } = report.find((candidate) => candidate.title === title);
  return { ...result, problems: problems.map(describeProblem) };
}

export function createEngineWithResponse(endpoint, ...response) {
  const engine = createMockEngine();
  engine.setResponse(endpoint, ...response);
  return engine;
}

/** A mock engine that merges the result of `getChanges` into each request before handling it. */
export function createRewritingEngine(getChanges): MockEngine {
  const engine = createMockEngine();
  return {
    ...engine,
    handleRequest: (request) => engine.handleRequest({ ...request, ...getChanges(request) }),
  };
}

/** A mock engine that does not check the token of a request for which `isExempt` is true. */
export function createUnprotectedEngine(isExempt) {
  return createRewritingEngine(
    (request) => isExempt(request) && { headers: { authorization: `Bearer ${MOCK_TOKEN}` } },
  );
}
