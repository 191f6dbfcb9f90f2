import { createMockEngine, type MockEngine } from '@dev/mock-engine/createMockEngine';
import { createResponse } from '@dev/mock-engine/messages';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { createPage } from './builders';

/** The equity of an unchanged mock engine, as Dashboard shows it. */
export const MOCK_EQUITY = '$104,382.17';

export function createEngineWithStatus(fields) {
  const engine = createMockEngine();
  Object.assign(engine.data.status, fields);
  return engine;
}

export function createEngineWithResponse(endpoint, ...response) {
  const engine = createMockEngine();
  engine.setResponse(endpoint, ...response);
  return engine;
}

/** An engine that serves `items` with offset cursors, and ignores every filter. */
export function createPagedEngine(
  endpoint: 'signals' | 'logs',
  items: unknown[],
  pageSize: number,
) {
  const engine = createMockEngine();
  engine.setHandler(endpoint, ({ query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + pageSize;
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return createResponse(createPage(items.slice(startIndex, endIndex), nextCursor));
  });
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
