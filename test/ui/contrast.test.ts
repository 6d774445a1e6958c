import { formatStyles, palettes } from '../../src/themes';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const getContrast = (lighter: string, darker: string) =>
  (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);

it.each(Object.entries(palettes))(
  'every %s text colour has a contrast of 4.5 on every dark fill',
  (_mode, palette) => {
    const { text, textMuted, primary, success, warning, error, info } = palette;
    const textColors = [
      text,
      textMuted,
      primary,
      success,
      warning,
      error,
      info,
      ...Object.values(formatStyles).map((style) => style.color),
    ];
    const fills = [palette.background, palette.surface, palette.surfaceRaised, palette.textOnAccent];
    const weakPairs = textColors.flatMap((color) =>
      fills.filter((fill) => getContrast(color, fill) < 4.5).map((fill) => [color, fill]),
    );
    expect(weakPairs).toEqual([]);
  },
);
