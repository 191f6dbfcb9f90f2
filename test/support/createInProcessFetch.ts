import type { Fetch } from '@/engine/http/sendRequest';
import type { MockEngine } from '@dev/mock-engine/createMockEngine';

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
  });
}

/** A `fetch` that calls `engine` without a socket, so that it works under fake timers. */
export function createInProcessFetch(engine: MockEngine, baseUrl: string): Fetch {
  return async (url, init) => {
    if (!url.startsWith(`${baseUrl}/`)) throw new Error(`No server at ${url}.`);
    const { pathname, searchParams } = new URL(url.slice(baseUrl.length), baseUrl);
    const request = {
      method: init.method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: Object.fromEntries(new Headers(init.headers)),
      body: init.body ?? '',
    };
    const response = await Promise.race([
      engine.handleRequest(request),
      rejectOnAbort(init.signal),
    ]);
    if (response.delivery === 'dropped') throw new Error('The connection was closed.');
    return {
      status: response.status,
      ok: response.status >= 200 && response.status < 300,
      headers: new Headers(response.headers),
      text: async () =>
        response.delivery === 'stalled' ? rejectOnAbort(init.signal) : response.body.toString(),
    };
  };
}
