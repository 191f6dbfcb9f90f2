export const DARK_COLORS = {
  background: '#0A0C10',
  surface: '#14171D',
  surfaceRaised: '#1F242D',
  border: '#252A33',
  textPrimary: '#F4F6F8',
  textSecondary: '#98A1B0',
  accent: '#86A3FF',
  positive: '#3AD690',
  negative: '#FF7580',
  warning: '#F5B544',
  warningTint: '#302819',
  switchThumb: '#FFFFFF',
  tintOpacity: 0.14,
};

export type Colors = typeof DARK_COLORS;

export const LIGHT_COLORS: Colors = {
  background: '#F5F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEDF1',
  border: '#E1E4EA',
  textPrimary: '#0E1116',
  textSecondary: '#586172',
  accent: '#2F50D4',
  positive: '#057046',
  negative: '#BD2235',
  warning: '#8F5200',
  // A translucent `warning` would look grey-brown, so its tint is a color of its own.
  warningTint: '#FFEFCC',
  switchThumb: '#FFFFFF',
  tintOpacity: 0.1,
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, medium, semibold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontSize: 42, lineHeight: 48, letterSpacing: -1.8, fontFamily: semibold },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.9, fontFamily: semibold },
  figure: { fontSize: 20, lineHeight: 26, letterSpacing: -0.5, fontFamily: semibold },
  heading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.3, fontFamily: semibold },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1, fontFamily: regular },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, fontFamily: regular },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0, fontFamily: medium },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { screenMargin: 16, cardPadding: 16, cardGap: 12 } as const;
export const RADIUS = { card: 20, button: 16, field: 14, sheet: 28, pill: 999 } as const;
export const OPACITY = { disabled: 0.4, dimmed: 0.5, pressed: 0.6 } as const;
export const DURATION_MS = { press: 150, slide: 220, sheet: 280, bar: 400, flash: 500 } as const;
export const MIN_TOUCH_SIZE = 44;
