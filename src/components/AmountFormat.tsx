import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { formatAmount, formatPrice, type AmountOptions } from '@/format/currency';
import { formatQuantity } from '@/format/numbers';
import { useCurrency } from '@/queries/useCurrency';
import { useSetting } from '@/session/SessionContext';

/** Has a constant length, so that it reveals no magnitude. */
export const MASKED_AMOUNT = '••••';

/** Formatters for the account's currency. Screens use only these, so Hide amounts covers them all. */
export interface AmountFormat {
  /** A balance or P/L amount. Masked by Hide amounts. */
  formatAmount: (value: number | null, options?: AmountOptions) => string;
  /** Masked by Hide amounts. */
  formatQuantity: (value: number | null) => string;
  /** A share price. Never masked. */
  formatPrice: (value: number | null) => string;
  isMasked: boolean;
}

const AmountFormatContext = createContext<AmountFormat | null>(null);

export function AmountFormatProvider({ children }: { children: ReactNode }): ReactElement {
  const currency = useCurrency();
  const isMasked = useSetting('hideAmounts');
  const format: AmountFormat = {
    formatAmount: (value, options) =>
      isMasked ? MASKED_AMOUNT : formatAmount(value, currency, options),
    formatQuantity: (value) => (isMasked ? MASKED_AMOUNT : formatQuantity(value)),
    formatPrice: (value) => formatPrice(value, currency),
    isMasked,
  };
  return <AmountFormatContext value={format}>{children}</AmountFormatContext>;
}

export function useAmountFormat(): AmountFormat {
  const format = use(AmountFormatContext);
  if (!format) throw new Error('useAmountFormat requires an AmountFormatProvider.');
  return format;
}
