import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { startServer, type ListenOptions, type RunningServer } from '../startServer';
import type { MockEngine } from './createMockEngine';
import { handleAdminRequest } from './handleAdminRequest';
import type { MockRequest, MockResponse } from './messages';

// The browser preview runs on another origin. A phone needs none of these.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': '*',
  'Access-Control-Max-Age': '7200',
};

async function readRequest(incoming: IncomingMessage): Promise<MockRequest> {
  const url = new URL(incoming.url ?? '/', 'http://localhost');
  const headerEntries = Object.entries(incoming.headers);
  return {
    method: incoming.method ?? 'GET',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(headerEntries.map(([name, value]) => [name, String(value)])),
    body: await readText(incoming),
  };
}

function writeResponse(outgoing: ServerResponse, response: MockResponse): void {
  if (response.delivery === 'dropped') {
    outgoing.destroy();
    return;
  }
  const body = Buffer.from(response.body);
  const headers = { ...CORS_HEADERS, 'Content-Length': body.length, ...response.headers };
  outgoing.writeHead(response.status, headers);
  if (response.delivery === 'stalled') outgoing.write(body.subarray(0, body.length / 2));
  else outgoing.end(body);
}

async function routeRequest(engine: MockEngine, request: MockRequest): Promise<MockResponse> {
  if (request.method === 'OPTIONS') {
    const allowedHeaders = request.headers['access-control-request-headers'] ?? '';
    return { status: 204, headers: { 'Access-Control-Allow-Headers': allowedHeaders }, body: '' };
  }
  if (request.path.startsWith('/mock/')) return handleAdminRequest(engine, request);
  return engine.handleRequest(request);
}

export function startMockServer(
  engine: MockEngine,
  options?: ListenOptions,
): Promise<RunningServer> {
  return startServer((incoming, outgoing) => {
    readRequest(incoming)
      .then((request) => routeRequest(engine, request))
      .then((response) => writeResponse(outgoing, response))
      .catch((error: unknown) => outgoing.writeHead(500, CORS_HEADERS).end(String(error)));
  }, options);
}
