import { truncateText } from '@/format/text';
import { parseTimestamp } from '@/model/timestamps';
import { getValueAtPath } from '@/model/validation';
import { EngineError, type EngineErrorKind } from '../EngineError';

const MAX_MESSAGE_LENGTH = 300;
const MESSAGE_PATHS = [
  ['message'],
  ['detail'],
  ['error'],
  ['detail', 'message'],
  ['error', 'message'],
  // FastAPI's validation error.
  ['detail', 0, 'msg'],
];

function getErrorKind(httpStatus: number): EngineErrorKind {
  if (httpStatus === 401) return 'unauthorized';
  if (httpStatus === 403) return 'forbidden';
  if (httpStatus === 404) return 'notFound';
  if (httpStatus === 429) return 'rateLimited';
  if (httpStatus >= 500) return 'serverError';
  // The Fetch standard reports a redirect that was not followed as status 0; expo/fetch keeps 3xx.
  return httpStatus >= 400 ? 'clientError' : 'redirect';
}

/** `Retry-After` is a number of seconds or an HTTP date on the server's clock. */
function parseRetryAfterMs(headers: Headers): number | undefined {
  const header = headers.get('Retry-After');
  if (header === null) return undefined;
  if (/^\d+(\.\d+)?$/.test(header)) return Number(header) * 1000;
  const retryTime = parseTimestamp(header);
  const serverTime = parseTimestamp(headers.get('Date'))?.epochMs ?? Date.now();
  return retryTime ? Math.max(retryTime.epochMs - serverTime, 0) : undefined;
}

export function findEngineMessage(body: unknown): string | undefined {
  return MESSAGE_PATHS.map((path) => getValueAtPath(body, path)).find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
}

export function createHttpError(
  { status, headers }: Pick<Response, 'status' | 'headers'>,
  engineMessage?: string,
): EngineError {
  return new EngineError(getErrorKind(status), {
    httpStatus: status,
    engineMessage: engineMessage && truncateText(engineMessage, MAX_MESSAGE_LENGTH),
    retryAfterMs: status === 429 ? parseRetryAfterMs(headers) : undefined,
  });
}
