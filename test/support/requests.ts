import type { MockEngine } from '@dev/mock-engine/createMockEngine';

export function getRequests(engine: MockEngine, path: string) {
  return engine.requests.filter((request) => request.path === path);
}

/** The action of each POST that `engine` received, in order. */
export function getSentControls(engine: MockEngine) {
  return engine.requests
    .filter(({ method }) => method === 'POST')
    .map(({ path }) => path.replace('/control/', ''));
}
