const STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?/;
const NON_FINITE_PATTERN = /-?(?:NaN|Infinity)/;
/** A property value of 16 or more digits, which a double may not hold exactly. */
const LONG_INTEGER_PATTERN = /:\s*(\d{16,})(?![\d.eE])/;

const UNSAFE_NUMBER_PATTERN = new RegExp(
  `${NON_FINITE_PATTERN.source}|${LONG_INTEGER_PATTERN.source}`,
);
// Matching strings too leaves a "NaN" inside one unchanged.
const TOKEN_PATTERN = new RegExp(`${STRING_PATTERN.source}|${UNSAFE_NUMBER_PATTERN.source}`, 'g');

function replaceUnsafeNumbers(text: string): string {
  if (!UNSAFE_NUMBER_PATTERN.test(text)) return text;
  return text.replace(TOKEN_PATTERN, (token, longInteger?: string) => {
    if (token.startsWith('"')) return token;
    return longInteger ? `:"${longInteger}"` : 'null';
  });
}

/**
 * Parses JSON. The bare `NaN` and `Infinity` of Python's encoder become null, and a 64-bit id or
 * cursor becomes a string with every digit. Returns undefined when `text` is not JSON.
 */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(replaceUnsafeNumbers(text));
  } catch {
    return undefined;
  }
}
