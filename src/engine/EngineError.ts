import type { Problem } from '@/model/parsing/validation';

export type EngineErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'missingToken'
  | 'unauthorized'
  | 'forbidden'
  | 'redirect'
  | 'htmlPage'
  | 'notFound'
  | 'rateLimited'
  | 'clientError'
  | 'serverError'
  | 'tooLarge'
  | 'malformed';

interface EngineErrorDetails {
  httpStatus?: number;
  /** The `message` or `detail` of the engine's error response. */
  engineMessage?: string;
  retryAfterMs?: number;
  problems?: Problem[];
}

export class EngineError extends Error {
  override readonly name = 'EngineError';
  readonly kind: EngineErrorKind;
  readonly details: EngineErrorDetails;

  constructor(kind: EngineErrorKind, details: EngineErrorDetails = {}) {
    super(`Engine request failed: kind=${kind}, httpStatus=${details.httpStatus ?? 'none'}`);
    this.kind = kind;
    this.details = details;
  }
}

/** Discards any other error, because its message can quote a request header, and so the token. */
export function toEngineError(error: unknown): EngineError {
  return error instanceof EngineError ? error : new EngineError('unreachable');
}
