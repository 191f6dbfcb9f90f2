import { truncateText } from '@/format/text';
import type { Credentials } from '@/model/connection/connection';
import { getValueAtPath } from '@/model/parsing/validation';
import { redactSecrets } from './redactSecrets';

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

/** The message in an error or control response, redacted and truncated for display. */
export function readEngineMessage(body: unknown, credentials: Credentials): string | undefined {
  const message = MESSAGE_PATHS.map((path) => getValueAtPath(body, path)).find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
  return message && truncateText(redactSecrets(message, credentials), MAX_MESSAGE_LENGTH);
}
