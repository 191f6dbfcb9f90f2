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

/** Each `limit` is the smallest magnitude that would round to one digit more. */
const COMPACT_SCALES = [
  { limit: 9.995, divisor: 1, suffix: '', decimals: 2 },
  { limit: 999.5, divisor: 1, suffix: '', decimals: 0 },
  { limit: 9950, divisor: 1e3, suffix: 'K', decimals: 1 },
  { limit: 999_500, divisor: 1e3, suffix: 'K', decimals: 0 },
  { limit: 9_950_000, divisor: 1e6, suffix: 'M', decimals: 1 },
  { limit: 999_500_000, divisor: 1e6, suffix: 'M', decimals: 0 },
];
const LARGEST_COMPACT_SCALE = { divisor: 1e9, suffix: 'B', decimals: 1 };

export interface AmountOptions {
  isSigned?: boolean;
  decimals?: number;
  /** At most three digits, such as "$1.2K". Omits a currency that has no symbol. */
  isCompact?: boolean;
}

/** A null `currency` is not known yet, and gets no symbol. */
function getCurrencyAffix(currency: string | null): Pick<NumberStyle, 'prefix' | 'suffix'> {
  if (currency === null) return {};
  const symbol = CURRENCY_SYMBOLS.get(currency);
  return symbol ? { prefix: symbol } : { suffix: `${NO_BREAK_SPACE}${currency}` };
}

function formatCompactAmount(value: number, style: Partial<NumberStyle>): string {
  const { divisor, suffix, decimals } =
    COMPACT_SCALES.find(({ limit }) => Math.abs(value) < limit) ?? LARGEST_COMPACT_SCALE;
  return formatNumber(value / divisor, {
    ...style,
    minDecimals: decimals,
    maxDecimals: decimals,
    suffix,
  });
}

export function formatAmount(
  value: number | null,
  currency: string | null,
  { isSigned, decimals = 2, isCompact }: AmountOptions = {},
): string {
  const affix = getCurrencyAffix(currency);
  if (isCompact && value !== null) return formatCompactAmount(value, { isSigned, ...affix });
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
