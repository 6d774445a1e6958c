import type { TextStyle } from 'react-native';

export type FontRole = 'title' | 'heading' | 'label' | 'body' | 'bodyBold' | 'numeral';
type Script = 'latin' | 'cyrillic' | 'arabic' | 'han';

interface Typeface {
  /** Absent for the system font. */
  family?: string;
  weight?: TextStyle['fontWeight'];
  lineHeightRatio: number;
  /** Evens out the apparent size: the Latin display fonts are much narrower than the others. */
  sizeRatio?: number;
  letterSpacingRatio?: number;
  isUppercase?: boolean;
}

const MIN_FONT_SIZE = 12;

const latinTypefaces: Record<FontRole, Typeface> = {
  title: { family: 'Anton_400Regular', lineHeightRatio: 1.36, isUppercase: true },
  heading: {
    family: 'BebasNeue_400Regular',
    lineHeightRatio: 1.15,
    letterSpacingRatio: 0.04,
    isUppercase: true,
  },
  label: {
    family: 'BarlowCondensed_600SemiBold',
    lineHeightRatio: 1.25,
    letterSpacingRatio: 0.07,
    isUppercase: true,
  },
  body: { family: 'Exo2_400Regular', lineHeightRatio: 1.4 },
  bodyBold: { family: 'Exo2_700Bold', lineHeightRatio: 1.4 },
  numeral: { family: 'BigShouldersDisplay_800ExtraBold', lineHeightRatio: 1.15, isUppercase: true },
};

const cyrillicDisplay: Typeface = {
  family: 'Oswald_700Bold',
  lineHeightRatio: 1.35,
  sizeRatio: 0.82,
  isUppercase: true,
};
const arabicDisplay: Typeface = { family: 'Cairo_800ExtraBold', lineHeightRatio: 1.7, sizeRatio: 0.8 };
const arabicText: Typeface = { family: 'Cairo_500Medium', lineHeightRatio: 1.7 };
const systemDisplay: Typeface = { weight: '700', lineHeightRatio: 1.4, sizeRatio: 0.82 };
const systemText: Typeface = { lineHeightRatio: 1.45 };
const systemTypefaces: Record<FontRole, Typeface> = {
  title: systemDisplay,
  heading: systemDisplay,
  label: systemText,
  body: systemText,
  bodyBold: { ...systemDisplay, sizeRatio: 1 },
  numeral: { ...systemDisplay, sizeRatio: 0.72 },
};

const typefaces: Record<Script, Record<FontRole, Typeface>> = {
  latin: latinTypefaces,
  cyrillic: {
    ...latinTypefaces,
    title: { ...cyrillicDisplay, sizeRatio: 0.92 },
    heading: cyrillicDisplay,
    label: {
      family: 'Oswald_500Medium',
      lineHeightRatio: 1.4,
      sizeRatio: 0.92,
      letterSpacingRatio: 0.03,
      isUppercase: true,
    },
    numeral: cyrillicDisplay,
  },
  arabic: {
    title: arabicDisplay,
    heading: arabicDisplay,
    label: arabicText,
    body: arabicText,
    bodyBold: { ...arabicDisplay, sizeRatio: 1 },
    numeral: { ...arabicDisplay, sizeRatio: 0.74 },
  },
  han: systemTypefaces,
};

const defaultFontSizes: Record<FontRole, number> = {
  title: 30,
  heading: 22,
  label: 13,
  body: 15,
  bodyBold: 15,
  numeral: 40,
};

const ARABIC_LETTER = '[\\u0600-\\u06ff\\u0750-\\u077f\\ufb50-\\ufdff\\ufe70-\\ufefc]';
const ARABIC_RUN_PATTERN = new RegExp(`(${ARABIC_LETTER}+(?: ${ARABIC_LETTER}+)*)`);

/** The fonts of the non-Latin scripts also hold Latin glyphs. */
function detectScript(text: string): Script {
  if (/[\u3000-\u303f\u3400-\u9fff]/.test(text)) return 'han';
  if (/[\u0400-\u04ff]/.test(text)) return 'cyrillic';
  return ARABIC_RUN_PATTERN.test(text) ? 'arabic' : 'latin';
}

/** True for Russian or Chinese text with Arabic words, for which the font of `getFontStyle` has no glyphs. */
export function hasEmbeddedArabic(text: string): boolean {
  return ARABIC_RUN_PATTERN.test(text) && detectScript(text) !== 'arabic';
}

/** The runs of Arabic words are at the odd indexes. */
export function splitArabicRuns(text: string): string[] {
  return text.split(ARABIC_RUN_PATTERN);
}

/** Returns the font properties that display `text` in `role` at the nominal (Latin) `size`. */
export function getFontStyle(role: FontRole, text: string, size = defaultFontSizes[role]) {
  const script = detectScript(text);
  const typeface = typefaces[script][role];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * (typeface.sizeRatio ?? 1)));
  const { lineHeightRatio } = hasEmbeddedArabic(text) ? typefaces.arabic[role] : typeface;
  return {
    fontFamily: typeface.family,
    fontWeight: typeface.weight,
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    letterSpacing: fontSize * (typeface.letterSpacingRatio ?? 0),
    textTransform: typeface.isUppercase ? 'uppercase' : 'none',
    // Digits and signs have no direction of their own; an Arabic currency symbol gives them one.
    writingDirection: role === 'numeral' && script !== 'arabic' ? 'ltr' : undefined,
  } satisfies TextStyle;
}

/** Ascent plus descent per unit of font size, from each font's `hhea` table. */
const FONT_HEIGHT_RATIOS: Record<string, number> = {
  Anton_400Regular: 1.505,
  BarlowCondensed_600SemiBold: 1.2,
  BebasNeue_400Regular: 1.2,
  BigShouldersDisplay_800ExtraBold: 1.197,
  Cairo_500Medium: 1.874,
  Cairo_800ExtraBold: 1.874,
  Exo2_400Regular: 1.2,
  Exo2_700Bold: 1.2,
  Oswald_500Medium: 1.482,
  Oswald_700Bold: 1.482,
};

/** Returns how far the font extends past each edge of its line; negative when the line is the taller one. */
export function getLineOverflow({
  fontFamily,
  fontSize,
  lineHeight,
}: ReturnType<typeof getFontStyle>): number {
  const heightRatio = fontFamily && FONT_HEIGHT_RATIOS[fontFamily];
  return heightRatio ? (fontSize * heightRatio - lineHeight) / 2 : 0;
}

const DISPLAY_GLYPH_WIDTHS: Record<Script, number> = {
  latin: 0.5,
  cyrillic: 0.55,
  arabic: 0.5,
  han: 0.84,
};
/** These letters are half as wide again as the others. */
const WIDE_GLYPH_PATTERN = /[mwжмшщыю]/gi;

/** Estimates the width of `text` per unit of nominal size: high for the title and numeral roles, close for body text. */
export function estimateTextWidth(text: string): number {
  const wideGlyphCount = text.match(WIDE_GLYPH_PATTERN)?.length ?? 0;
  return (
    (text.replace(/[\p{Cf}\p{M}]/gu, '').length + wideGlyphCount / 2) *
    DISPLAY_GLYPH_WIDTHS[detectScript(text)]
  );
}
