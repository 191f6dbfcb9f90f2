import { createContext, use } from 'react';
import { getRoundedSign } from '@/format/numbers';
import { DARK_COLORS, type Colors } from './tokens';

export type Tone = 'primary' | 'secondary' | 'accent' | 'positive' | 'negative' | 'warning';

export const ColorsContext = createContext<Colors>(DARK_COLORS);

/** While true, every tone below it is drawn in the secondary text color. Marks stale figures. */
export const MutedContext = createContext(false);

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useToneColor(tone: Tone): string {
  const colors = useColors();
  if (use(MutedContext) || tone === 'secondary') return colors.textSecondary;
  return tone === 'primary' ? colors.textPrimary : colors[tone];
}

/** `color` is #RRGGBB. */
export function applyOpacity(color: string, opacity: number): string {
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return `rgba(${channels.join(',')},${opacity})`;
}

/** The background of a chip, badge or notice whose content has `tone`. */
export function useTintColor(tone: Tone): string {
  const colors = useColors();
  const isNeutral = use(MutedContext) || tone === 'primary' || tone === 'secondary';
  if (isNeutral) return colors.surfaceRaised;
  return tone === 'warning' ? colors.warningTint : applyOpacity(colors[tone], colors.tintOpacity);
}

/** The tone of a gain or loss. A value that is unknown or rounds to zero is neutral. */
export function getSignTone(value: number | null): Tone {
  const sign = getRoundedSign(value);
  if (sign === 0) return 'primary';
  return sign > 0 ? 'positive' : 'negative';
}
