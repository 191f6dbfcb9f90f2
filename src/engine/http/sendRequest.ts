import type { Credentials } from '@/model/connection/connection';
import { EngineError, toEngineError } from '../EngineError';
import { MAX_RESPONSE_MEGABYTES } from '../limits';
import { createHttpError } from './httpErrors';
import { parseJson } from './parseJson';
import { readEngineMessage } from './readEngineMessage';
import { redactSecrets } from './redactSecrets';

const MAX_RESPONSE_BYTES = MAX_RESPONSE_MEGABYTES * 1_000_000;
/** A shorter secret, such as "paper" or "1234", can also occur in valid data. */
const MIN_UNAMBIGUOUS_SECRET_LENGTH = 12;

type FetchResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'text'>;
export type Fetch = (url: string, init: RequestInit) => Promise<FetchResponse>;

export interface HttpTarget {
  baseUrl: string;
  credentials: Credentials;
  fetch: Fetch;
}

export interface HttpRequest {
  path: string;
  /** Empty and undefined values are omitted. */
  query?: Readonly<Record<string, string | undefined>>;
  /** A request with a body is a POST. */
  body?: object;
  timeoutMs: number;
  abortSignal?: AbortSignal;
}

export interface JsonResponse {
  json: unknown;
  headers: Headers;
}

export function appendQuery(path: string, query: HttpRequest['query'] = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value) parameters.set(name, value);
  }
  const search = parameters.toString();
  return search ? `${path}?${search}` : path;
}

function buildRequestInit({ token, extraHeaders }: Credentials, body?: object): RequestInit {
  return {
    method: body ? 'POST' : 'GET',
    body: body && JSON.stringify(body),
    headers: {
      ...Object.fromEntries(extraHeaders.map(({ name, value }) => [name, value])),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
      Accept: 'application/json',
      // expo/fetch ignores the `cache` option, and both platforms cache to disk by default.
      'Cache-Control': 'no-cache, no-store',
    },
    // Following a redirect could send the credentials to another origin.
    redirect: 'manual',
    credentials: 'omit',
  };
}

function exceedsSizeLimit(text: string): boolean {
  // A UTF-16 code unit is 1 to 3 bytes of UTF-8, so the length alone decides most cases.
  if (text.length * 3 <= MAX_RESPONSE_BYTES) return false;
  return (
    text.length > MAX_RESPONSE_BYTES || new TextEncoder().encode(text).length > MAX_RESPONSE_BYTES
  );
}

/** Returns null when the body exceeds the size limit. */
async function readBodyText(response: FetchResponse): Promise<string | null> {
  if (Number(response.headers.get('Content-Length')) > MAX_RESPONSE_BYTES) return null;
  const text = await response.text();
  return exceedsSizeLimit(text) ? null : text.trim();
}

async function readJson(response: FetchResponse, credentials: Credentials): Promise<JsonResponse> {
  const text = await readBodyText(response);
  if (!response.ok) {
    throw createHttpError(response, readEngineMessage(parseJson(text ?? ''), credentials));
  }
  if (text === null) throw new EngineError('tooLarge');
  // Content-Type proves nothing: Flask labels the output of `json.dumps` as text/html.
  if (text.startsWith('<')) throw new EngineError('htmlPage');

  const json = parseJson(redactSecrets(text, credentials, MIN_UNAMBIGUOUS_SECRET_LENGTH));
  if (json === undefined) {
    const received = text === '' ? 'an empty body' : 'text that is not valid JSON';
    throw new EngineError('malformed', { problems: [{ path: '', expected: 'JSON', received }] });
  }
  return { json, headers: response.headers };
}

/** Sends one request, and never retries. `timeoutMs` covers the response body too. */
export async function sendRequest(target: HttpTarget, request: HttpRequest): Promise<JsonResponse> {
  if (request.abortSignal?.aborted) throw new EngineError('unreachable');
  const { baseUrl, credentials, fetch } = target;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  request.abortSignal?.addEventListener('abort', abortRequest);

  // expo/fetch has no timeout, and rejects with the same error for an abort and a network failure.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new EngineError('timeout')), request.timeoutMs);
  });

  try {
    const init = { ...buildRequestInit(credentials, request.body), signal: controller.signal };
    const url = `${baseUrl}${appendQuery(request.path, request.query)}`;
    const response = await Promise.race([fetch(url, init), timeout]);
    return await Promise.race([readJson(response, credentials), timeout]);
  } catch (error) {
    abortRequest();
    throw toEngineError(error);
  } finally {
    clearTimeout(timer);
    request.abortSignal?.removeEventListener('abort', abortRequest);
  }
}
