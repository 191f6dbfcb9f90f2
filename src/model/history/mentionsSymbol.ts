const WORD_CHARACTER = '[A-Za-z0-9À-ÖØ-öø-ɏ]';
/** Between upper-case letters or digits, these join one name: BRK.B, BTC/USD, BF-B, S&P. */
const JOINER = '[./&_-]';

const PREFIX_PATTERN = new RegExp(`(?:${WORD_CHARACTER}|[A-Z0-9]${JOINER})$`);
const SUFFIX_PATTERN = new RegExp(`^(?:${WORD_CHARACTER}|${JOINER}[A-Z0-9])`);
const CONTEXT_LENGTH = 2;

/** True if `text` contains `symbol` in the same case, and not as part of a longer word or symbol. */
export function mentionsSymbol(text: string, symbol: string): boolean {
  if (symbol === '') return false;
  for (let start = text.indexOf(symbol); start >= 0; start = text.indexOf(symbol, start + 1)) {
    const end = start + symbol.length;
    const hasPrefix = PREFIX_PATTERN.test(text.substring(start - CONTEXT_LENGTH, start));
    const hasSuffix = SUFFIX_PATTERN.test(text.substring(end, end + CONTEXT_LENGTH));
    if (!hasPrefix && !hasSuffix) return true;
  }
  return false;
}
