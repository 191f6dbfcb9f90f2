import type { Credentials } from '@/model/connection/connection';

/** Matches `character` as encoders write it: for a slash, `/`, `\/`, `\u002f` and `%2F`. */
function createCharacterPattern(character: string): string {
  const code = character.charCodeAt(0).toString(16).padStart(4, '0');
  const anyCaseCode = code.replace(/[a-f]/g, (digit) => `[${digit}${digit.toUpperCase()}]`);
  return `(?:\\\\?\\u${code}|\\\\u${anyCaseCode}|%${anyCaseCode.replace(/^00/, '')})`;
}

/** Replaces each secret of at least `minLength` characters that an engine echoes in `text`. */
export function redactSecrets(text: string, credentials: Credentials, minLength = 1): string {
  const patterns = [credentials.token, ...credentials.extraHeaders.map((header) => header.value)]
    .filter((secret) => secret.length >= minLength)
    // Longest first, because one secret can start with another.
    .sort((first, second) => second.length - first.length)
    .map((secret) => secret.replace(/\W/g, createCharacterPattern));
  if (patterns.length === 0) return text;
  return text.replace(new RegExp(patterns.join('|'), 'g'), '[redacted]');
}
