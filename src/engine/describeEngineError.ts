import { describeProblem } from '@/model/parsing/validation';
import type { EngineError } from './EngineError';
import { MAX_RESPONSE_MEGABYTES } from './limits';

export interface ErrorDescription {
  title: string;
  detail: string;
  /** The action that is most likely to resolve the error. */
  remedy: 'retry' | 'editConnection' | 'checkEngine';
}

/** The only conversion from an error kind to the text that the user sees. */
export function describeEngineError({ kind, details }: EngineError): ErrorDescription {
  const { httpStatus, engineMessage, problems = [] } = details;
  const httpDetail = `HTTP ${httpStatus ?? 'error'}${engineMessage ? `: ${engineMessage}` : ''}`;
  switch (kind) {
    case 'unreachable':
      return {
        title: 'Engine unreachable',
        detail: 'Check that the engine is running and that this device can reach it.',
        remedy: 'retry',
      };
    case 'timeout':
      return {
        title: 'Engine unreachable',
        detail: 'The engine did not answer in time.',
        remedy: 'retry',
      };
    case 'missingToken':
      return {
        title: 'Token missing',
        detail: 'This phone’s keychain no longer has the token. Enter it again.',
        remedy: 'editConnection',
      };
    case 'unauthorized':
      return {
        title: 'Token rejected',
        detail: 'The engine answered, but refused this token.',
        remedy: 'editConnection',
      };
    case 'forbidden':
      return {
        title: 'Access denied',
        detail: 'The engine, or a proxy in front of it, denied access.',
        remedy: 'editConnection',
      };
    case 'redirect':
      return {
        title: 'A redirect answered instead of the engine',
        detail: 'Redirects are not followed. Use the engine’s final address.',
        remedy: 'editConnection',
      };
    case 'htmlPage':
      return {
        title: 'A web page answered instead of the engine',
        detail: 'It may be a proxy’s or a Wi-Fi network’s sign-in page.',
        remedy: 'editConnection',
      };
    case 'notFound':
      return {
        title: 'The engine has no such endpoint',
        detail: 'It answered with HTTP 404. Check the URL’s path and the engine’s routes.',
        remedy: 'checkEngine',
      };
    case 'rateLimited':
      return { title: 'Too many requests', detail: httpDetail, remedy: 'retry' };
    case 'clientError':
      return { title: 'The engine refused the request', detail: httpDetail, remedy: 'retry' };
    case 'serverError':
      return { title: 'The engine had an error', detail: httpDetail, remedy: 'retry' };
    case 'tooLarge':
      return {
        title: 'Response too large',
        detail: `The engine sent more than the limit of ${MAX_RESPONSE_MEGABYTES} MB.`,
        remedy: 'checkEngine',
      };
    case 'malformed':
      return {
        title: 'Unexpected data from engine',
        detail: problems[0] ? describeProblem(problems[0]) : 'The response could not be read.',
        remedy: 'checkEngine',
      };
  }
}
