import type { Credentials } from '@/model/connection';

/** Replaces each secret of at least `minLength` characters that an engine echoes in `text`. */
export function redactSecrets(text: string, credentials: Credentials, minLength = 1): string {
  return [credentials.token, ...credentials.extraHeaders.map((header) => header.value)]
    .filter((secret) => secret.length >= minLength)
    .reduce((redactedText, secret) => redactedText.replaceAll(secret, '[redacted]'), text);
}
