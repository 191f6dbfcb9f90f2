import { parseTimestamp } from '@/model/parsing/timestamps';
import { EngineError, type EngineErrorKind } from '../EngineError';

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

export function createHttpError(
  { status, headers }: Pick<Response, 'status' | 'headers'>,
  engineMessage?: string,
): EngineError {
  return new EngineError(getErrorKind(status), {
    httpStatus: status,
    engineMessage,
    retryAfterMs: status === 429 ? parseRetryAfterMs(headers) : undefined,
  });
}
