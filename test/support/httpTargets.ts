import type { RequestListener } from 'node:http';
import { EXAMPLE_ENGINE_URL } from '@dev/fakes/storeSession';
import type { MockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { startMockServer } from '@dev/mock-engine/startMockServer';
import { startServer, type RunningServer } from '@dev/startServer';
import { createInProcessFetch } from './createInProcessFetch';

const runningServers: RunningServer[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())));

function createCredentials(fields = {}) {
  return { token: MOCK_TOKEN, extraHeaders: [], ...fields };
}

function createServerTarget(server: RunningServer, credentials) {
  runningServers.push(server);
  return { baseUrl: server.url, credentials: createCredentials(credentials), fetch };
}

/** Serves `engine` on a loopback port until the end of the test. */
export async function serveEngine(engine: MockEngine, credentials?) {
  return createServerTarget(await startMockServer(engine), credentials);
}

/** Serves `listener` on a loopback port until the end of the test. */
export async function serveListener(listener: RequestListener, credentials?) {
  return createServerTarget(await startServer(listener), credentials);
}

/** Reaches `engine` without a socket. */
export function createInProcessTarget(engine: MockEngine, credentials?) {
  return {
    baseUrl: EXAMPLE_ENGINE_URL,
    credentials: createCredentials(credentials),
    fetch: createInProcessFetch(engine, EXAMPLE_ENGINE_URL),
  };
}
