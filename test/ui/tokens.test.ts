import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';

const TONE_NAMES = ['accent', 'positive', 'negative', 'warning'];
const TEXT_NAMES = ['textPrimary', 'textSecondary', ...TONE_NAMES];

function parseColor(hex) {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255);
}

/** The relative luminance of WCAG 2. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function combineNames(firstNames, secondNames) {
  return firstNames.flatMap((first) => secondNames.map((second) => [first, second]));
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('in the %s theme', (_name, colors) => {
  const getColor = (name) => parseColor(colors[name]);

  function getTint(tone, background) {
    if (tone === 'warning') return getColor('warningTint');
    return getColor(background).map(
      (value, index) => value + (getColor(tone)[index] - value) * colors.tintOpacity,
    );
  }

  test.each(combineNames(TEXT_NAMES, ['background', 'surface', 'surfaceRaised']))(
    '%s on %s has a contrast of 4.5',
    (text, background) => {
      expect(getContrast(getColor(text), getColor(background))).toBeGreaterThanOrEqual(4.5);
    },
  );

  describe.each(combineNames(TONE_NAMES, ['background', 'surface']))(
    'on the %s tint over %s',
    (tone, background) => {
      test.each([tone, 'textSecondary'])('%s has a contrast of 4.5', (text) => {
        expect(getContrast(getColor(text), getTint(tone, background))).toBeGreaterThanOrEqual(4.5);
      });
    },
  );
});
