import { READ_ENDPOINTS } from '@/engine/endpoints';
import { parseJson } from '@/engine/http/parseJson';
import { CONTROL_ACTIONS, type ControlResponse } from '@/model/api/control';
import { getValueAtPath } from '@/model/parsing/validation';
import { createFakeEngine, type FakeEngine } from '../fakes/createFakeEngine';
import { injectFault, waitForDuration } from './injectFault';
import { createResponse, type MockRequest, type MockResponse } from './messages';
import { DEFAULT_MOCK_OPTIONS, MOCK_TOKEN, type Endpoint, type MockOptions } from './options';
import { readEndpoint } from './readEndpoint';

type RequestHandler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

/** The engine API over the fake engine, independent of the transport. */
export interface MockEngine {
  data: FakeEngine['data'];
  /** Every request received, oldest first. */
  requests: MockRequest[];
  getOptions: () => MockOptions;
  setOptions: (changes: Partial<MockOptions>) => void;
  /** Answers `endpoint` with `handler`, or with the fake engine again if `handler` is null. */
  setHandler: (endpoint: Endpoint, handler: RequestHandler | null) => void;
  /** Answers `endpoint` with a constant response. */
  setResponse: (endpoint: Endpoint, ...response: Parameters<typeof createResponse>) => void;
  /** Simulates a process restart: the engine is stopped, and its log and request ids are lost. */
  restart: () => void;
  handleRequest: (request: MockRequest) => Promise<MockResponse>;
}

export function isAuthorized(request: MockRequest): boolean {
  return request.headers.authorization === `Bearer ${MOCK_TOKEN}`;
}

function findEndpoint({ method, path }: MockRequest): Endpoint | undefined {
  if (method === 'GET') return READ_ENDPOINTS.find((endpoint) => path === `/${endpoint}`);
  return method === 'POST' && path.startsWith('/control/') ? 'control' : undefined;
}

export function createMockEngine(initialOptions: Partial<MockOptions> = {}): MockEngine {
  let options = { ...DEFAULT_MOCK_OPTIONS, ...initialOptions };
  const fakeEngine = createFakeEngine(() => options);
  const requests: MockRequest[] = [];
  const handlers = new Map<Endpoint, RequestHandler | null>();
  const controlResponses = new Map<string, Promise<ControlResponse>>();
  const notFoundResponse = createResponse({ message: 'No such endpoint.' }, { status: 404 });

  async function executeControl({ path, body }: MockRequest): Promise<MockResponse> {
    const action = CONTROL_ACTIONS.find((name) => path === `/control/${name}`);
    if (!action) return notFoundResponse;
    const requestId = getValueAtPath(parseJson(body), ['requestId']);
    if (typeof requestId !== 'string' || requestId === '') {
      return createResponse({ message: 'requestId must be a string.' }, { status: 400 });
    }
    const response = controlResponses.get(requestId) ?? fakeEngine.sendControl(action, requestId);
    controlResponses.set(requestId, response);
    return createResponse(await response);
  }

  async function executeRequest(endpoint: Endpoint, request: MockRequest): Promise<MockResponse> {
    const handler = handlers.get(endpoint);
    if (handler) return handler(request);
    if (endpoint === 'control') return executeControl(request);
    return createResponse(await readEndpoint(fakeEngine, endpoint, request.query));
  }

  function getFault(endpoint: Endpoint, request: MockRequest): MockOptions['fault'] {
    if (!isAuthorized(request)) return 'unauthorized';
    return [endpoint, 'all'].includes(options.faultEndpoint) ? options.fault : 'none';
  }

  return {
    data: fakeEngine.data,
    requests,
    getOptions: () => options,
    setOptions(changes) {
      options = { ...options, ...changes };
    },
    setHandler(endpoint, handler) {
      handlers.set(endpoint, handler);
    },
    setResponse(endpoint, ...responseArguments) {
      const response = createResponse(...responseArguments);
      handlers.set(endpoint, () => response);
    },
    restart() {
      controlResponses.clear();
      fakeEngine.data.logs = [];
      const restartedStatus = {
        state: 'stopped',
        mode: 'paper',
        lastScanAt: null,
        nextScanAt: null,
      };
      Object.assign(fakeEngine.data.status, restartedStatus);
    },
    async handleRequest(request) {
      requests.push(request);
      if (options.latencyMs > 0) await waitForDuration(options.latencyMs);
      const endpoint = findEndpoint(request);
      if (!endpoint) return notFoundResponse;
      const fault = getFault(endpoint, request);
      return injectFault(fault, endpoint, () => executeRequest(endpoint, request));
    },
  };
}
