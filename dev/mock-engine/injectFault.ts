import { createResponse, type MockResponse } from './messages';
import type { Endpoint, MockOptions } from './options';

const DELAY_MS = 20_000;

const MALFORMED_FIELDS: Record<Endpoint, string> = {
  status: 'mode',
  account: 'equity',
  positions: 'avgPrice',
  orders: 'submittedAt',
  signals: 'confidence',
  risk: 'dailyLossUsed',
  performance: 'trades',
  logs: 'ts',
  control: 'status',
};

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Replaces the first occurrence only, so that the other rows of a list stay readable. */
function corruptField(response: MockResponse, field: string): MockResponse {
  const pattern = new RegExp(`"${field}":("[^"]*"|[^,}]*)`);
  return { ...response, body: response.body.toString().replace(pattern, `"${field}":"n/a"`) };
}

/** `executeRequest` is called only for the faults in which the request reaches the engine. */
export async function injectFault(
  fault: MockOptions['fault'],
  endpoint: Endpoint,
  executeRequest: () => Promise<MockResponse>,
): Promise<MockResponse> {
  switch (fault) {
    case 'none':
      return executeRequest();
    case 'unauthorized':
      return createResponse({ message: 'Invalid token.' }, { status: 401 });
    case 'server-error':
      return createResponse({ message: 'Broker connection lost.' }, { status: 503 });
    case 'unreachable':
      return { ...createResponse(''), delivery: 'dropped' };
    case 'delay':
      await waitForDuration(DELAY_MS);
      return executeRequest();
    case 'malformed-json':
      return { ...(await executeRequest()), body: '{"truncated": ' };
    case 'malformed-field':
      return corruptField(await executeRequest(), MALFORMED_FIELDS[endpoint]);
    case 'dropped-response':
      return { ...(await executeRequest()), delivery: 'dropped' };
    case 'stalled-body':
      return { ...(await executeRequest()), delivery: 'stalled' };
  }
}
