/** Shown for a value that is unknown or undefined. */
export const UNKNOWN_VALUE = '—';
const MINUS_SIGN = '−';

export interface NumberStyle {
  minDecimals: number;
  maxDecimals: number;
  /** Prefix a positive value with "+". */
  isSigned?: boolean;
  prefix?: string;
  suffix?: string;
}

// Creating a formatter is slow on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(minDecimals: number, maxDecimals: number): Intl.NumberFormat {
  const key = `${minDecimals}-${maxDecimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** The sign of `value` after rounding to `decimals`: 1, −1, or 0 for zero and unknown values. */
export function getRoundedSign(value: number | null, decimals = 2): number {
  return value === null || Math.abs(value) < 0.5 / 10 ** decimals ? 0 : Math.sign(value);
}

// Hermes on iOS ignores Intl's `signDisplay`.
function getSignText(value: number, digits: string, isSigned = false): string {
  if (!/[1-9]/.test(digits)) return '';
  if (value < 0) return MINUS_SIGN;
  return isSigned ? '+' : '';
}

export function formatNumber(value: number | null, style: NumberStyle): string {
  if (value === null || !Number.isFinite(value)) return UNKNOWN_VALUE;
  const digits = getFormatter(style.minDecimals, style.maxDecimals).format(Math.abs(value));
  const sign = getSignText(value, digits, style.isSigned);
  return `${sign}${style.prefix ?? ''}${digits}${style.suffix ?? ''}`;
}

export function formatDecimal(value: number | null, decimals: number): string {
  return formatNumber(value, { minDecimals: decimals, maxDecimals: decimals });
}

export function formatQuantity(value: number | null): string {
  return formatNumber(value, { minDecimals: 0, maxDecimals: 9 });
}

/** For an engine's figure whose unit, percent or fraction, is unknown. */
export function formatUnitless(value: number): string {
  return formatNumber(value, { minDecimals: 0, maxDecimals: 4 });
}

export function formatPercent(percent: number | null, decimals = 1): string {
  return formatNumber(percent, { minDecimals: decimals, maxDecimals: decimals, suffix: '%' });
}

export function formatSignedPercent(percent: number | null): string {
  return formatNumber(percent, { minDecimals: 2, maxDecimals: 2, isSigned: true, suffix: '%' });
}

/** For example "1 position" and "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count, 0)} ${count === 1 ? singular : plural}`;
}

/** A score from 0 to 100. A value under 1 keeps two decimals, because it can be a fraction. */
export function formatConfidence(confidence: number): string {
  return formatNumber(confidence, { minDecimals: 0, maxDecimals: confidence < 1 ? 2 : 1 });
}
