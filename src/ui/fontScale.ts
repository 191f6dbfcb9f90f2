import { PixelRatio } from 'react-native';
import type { TextVariant } from './tokens';

/** As in the system's own apps, text that is already large grows less, so that its words still fit. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.3 };

/** The factor by which the system text size scales `variant`. */
export function getFontScale(variant: TextVariant): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALES[variant] ?? Infinity);
}
