// Matching strings too leaves a "NaN" inside one unchanged.
const STRING_OR_NON_FINITE_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|-?(?:NaN|Infinity)/g;
const NON_FINITE_PATTERN = /NaN|Infinity/;

function replaceNonFiniteNumbers(text: string): string {
  if (!NON_FINITE_PATTERN.test(text)) return text;
  return text.replace(STRING_OR_NON_FINITE_PATTERN, (match) =>
    match.startsWith('"') ? match : 'null',
  );
}

/**
 * Parses JSON, reading the bare `NaN` and `Infinity` that Python's encoder emits as null.
 * Returns undefined when `text` is not JSON.
 */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(replaceNonFiniteNumbers(text));
  } catch {
    return undefined;
  }
}
