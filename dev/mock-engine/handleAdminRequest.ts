import * as z from 'zod';
import { parseJson } from '@/engine/http/parseJson';
import { isAuthorized, type MockEngine } from './createMockEngine';
import { createResponse, type MockRequest, type MockResponse } from './messages';
import { mockOptionsSchema } from './options';

function updateOptions(engine: MockEngine, body: string): MockResponse {
  const changes = mockOptionsSchema.partial().safeParse(parseJson(body));
  if (!changes.success) {
    return createResponse({ message: z.prettifyError(changes.error) }, { status: 400 });
  }
  engine.setOptions(changes.data);
  return createResponse(engine.getOptions());
}

/** Serves `/mock/*`, which configures and inspects a running mock engine. Faults do not apply. */
export function handleAdminRequest(engine: MockEngine, request: MockRequest): MockResponse {
  if (!isAuthorized(request)) return createResponse({ message: 'Invalid token.' }, { status: 401 });
  switch (`${request.method} ${request.path}`) {
    case 'GET /mock/options':
      return createResponse(engine.getOptions());
    case 'POST /mock/options':
      return updateOptions(engine, request.body);
    case 'GET /mock/requests':
      // Headers are omitted: a request can carry a real token that was typed by mistake.
      return createResponse(
        engine.requests.map(({ method, path, query, body }) => ({ method, path, query, body })),
      );
    case 'POST /mock/restart':
      engine.restart();
      return createResponse({ message: 'Restarted.' });
    default:
      return createResponse({ message: `No admin endpoint at ${request.path}.` }, { status: 404 });
  }
}
