import type { Problem } from '@/model/parsing/validation';
import { parseResponse, type EndpointModels, type ReadEndpoint } from '../endpoints';
import { toEngineError, type EngineError } from '../EngineError';
import {
  appendQuery,
  sendRequest,
  type HttpRequest,
  type HttpTarget,
  type JsonResponse,
} from '../http/sendRequest';
import { READ_TIMEOUT_MS } from '../limits';

export const PROBE_RANGE_DAYS = 90;

/** The widest queries that the app sends, so that a probe covers the rows of every screen. */
const DEFAULT_QUERIES: Partial<Record<ReadEndpoint, HttpRequest['query']>> = {
  orders: { status: 'all' },
  performance: { days: String(PROBE_RANGE_DAYS) },
};

export interface ProbeTarget extends HttpTarget {
  abortSignal?: AbortSignal;
}

/** The result of one GET request. */
export interface Probe<Endpoint extends ReadEndpoint = ReadEndpoint> {
  endpoint: Endpoint;
  /** With the query, for example `/logs?level=error`. */
  requestPath: string;
  startTime: number;
  latencyMs: number;
  /** Present if the engine answered 2xx with JSON, whether or not it is valid. */
  response?: JsonResponse;
  /** Exactly one of `model` and `error` is present. */
  model?: EndpointModels[Endpoint];
  error?: EngineError;
}

/** The unfiltered, authenticated probe of each endpoint. */
export type EndpointProbes = { [Endpoint in ReadEndpoint]?: Probe<Endpoint> };

/** The only way in which diagnostics reach the engine. Rejects only if `target` is aborted. */
export async function sendProbe<Endpoint extends ReadEndpoint>(
  target: ProbeTarget,
  endpoint: Endpoint,
  query: HttpRequest['query'] = DEFAULT_QUERIES[endpoint],
): Promise<Probe<Endpoint>> {
  const { abortSignal } = target;
  const path = `/${endpoint}`;
  const startTime = Date.now();
  const requestPath = appendQuery(path, query);
  const probe: Probe<Endpoint> = { endpoint, requestPath, startTime, latencyMs: 0 };
  try {
    const request = { path, query, abortSignal, timeoutMs: READ_TIMEOUT_MS };
    probe.response = await sendRequest(target, request).finally(() => {
      probe.latencyMs = Date.now() - startTime;
    });
    probe.model = parseResponse(endpoint, probe.response.json);
  } catch (error) {
    if (abortSignal?.aborted) throw error;
    probe.error = toEngineError(error);
  }
  return probe;
}

export function hasNoResponse({ error }: Probe): boolean {
  return error !== undefined && ['unreachable', 'timeout', 'missingToken'].includes(error.kind);
}

/** Describes a failed probe without the engine's own text. */
export function createRequestProblem(probe: Probe, expected: string): Problem {
  const httpStatus = probe.error?.details.httpStatus;
  const failure = hasNoResponse(probe) ? 'no answer' : 'an unreadable response';
  return {
    path: probe.requestPath,
    expected,
    received: httpStatus ? `HTTP ${httpStatus}` : failure,
  };
}
