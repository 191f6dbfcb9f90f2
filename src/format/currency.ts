import { formatNumber, type NumberStyle } from './numbers';

// Intl rejects a code such as USDT, and Hermes on iOS has no `formatToParts` to extract a symbol.
const CURRENCY_SYMBOLS = new Map([
  ['USD', '$'],
  ['EUR', '€'],
  ['GBP', '£'],
  ['JPY', '¥'],
  ['INR', '₹'],
  ['KRW', '₩'],
  ['CAD', 'CA$'],
  ['AUD', 'A$'],
  ['NZD', 'NZ$'],
  ['HKD', 'HK$'],
]);
const NO_BREAK_SPACE = '\u00A0';
const PRICE_SIGNIFICANT_DIGITS = 6;
const MAX_PRICE_DECIMALS = 20;

export interface AmountOptions {
  isSigned?: boolean;
  decimals?: number;
}

/** A null `currency` is not known yet, and gets no symbol. */
function getCurrencyAffix(currency: string | null): Pick<NumberStyle, 'prefix' | 'suffix'> {
  if (currency === null) return {};
  const symbol = CURRENCY_SYMBOLS.get(currency);
  return symbol ? { prefix: symbol } : { suffix: `${NO_BREAK_SPACE}${currency}` };
}

export function formatAmount(
  value: number | null,
  currency: string | null,
  { isSigned, decimals = 2 }: AmountOptions = {},
): string {
  const affix = getCurrencyAffix(currency);
  return formatNumber(value, { minDecimals: decimals, maxDecimals: decimals, isSigned, ...affix });
}

function getPriceDecimals(price: number | null): number {
  if (!price || Math.abs(price) >= 1) return 2;
  const leadingZeroCount = -Math.floor(Math.log10(Math.abs(price))) - 1;
  return Math.min(leadingZeroCount + PRICE_SIGNIFICANT_DIGITS, MAX_PRICE_DECIMALS);
}

/** A price under 1 keeps its significant digits. */
export function formatPrice(price: number | null, currency: string | null): string {
  const affix = getCurrencyAffix(currency);
  return formatNumber(price, { minDecimals: 2, maxDecimals: getPriceDecimals(price), ...affix });
}
