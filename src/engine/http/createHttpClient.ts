import { parseResponse, type EndpointModels, type ReadEndpoint } from '../endpoints';
import type { EngineClient } from '../EngineClient';
import { CONTROL_TIMEOUT_MS, READ_TIMEOUT_MS } from '../limits';
import { readEngineMessage } from './readEngineMessage';
import { sendRequest, type HttpRequest, type HttpTarget } from './sendRequest';

export function createHttpClient(target: HttpTarget): EngineClient {
  async function getModel<Endpoint extends ReadEndpoint>(
    endpoint: Endpoint,
    abortSignal?: AbortSignal,
    query?: HttpRequest['query'],
  ): Promise<EndpointModels[Endpoint]> {
    const request = { path: `/${endpoint}`, query, abortSignal, timeoutMs: READ_TIMEOUT_MS };
    const { json } = await sendRequest(target, request);
    return parseResponse(endpoint, json);
  }

  return {
    getStatus: (abortSignal) => getModel('status', abortSignal),
    getAccount: (abortSignal) => getModel('account', abortSignal),
    getPositions: (abortSignal) => getModel('positions', abortSignal),
    getOrders: (status, abortSignal) => getModel('orders', abortSignal, { status }),
    getSignals: (request, abortSignal) => getModel('signals', abortSignal, { ...request }),
    getRisk: (abortSignal) => getModel('risk', abortSignal),
    getPerformance: (days, abortSignal) =>
      getModel('performance', abortSignal, { days: String(days) }),
    getLogs: (request, abortSignal) => getModel('logs', abortSignal, { ...request }),
    async sendControl(action, requestId) {
      const { json } = await sendRequest(target, {
        path: `/control/${action}`,
        body: { requestId },
        timeoutMs: CONTROL_TIMEOUT_MS,
      });
      const { status } = parseResponse('control', json);
      return { status, message: readEngineMessage(json, target.credentials) ?? null };
    },
  };
}
