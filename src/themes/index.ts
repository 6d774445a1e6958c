export { CATEGORY_NAMES, categoryStyles, type CategoryName } from './categories';
export { formatStyles, type FormatName } from './formats';
export type { IconName } from './icons';
export { palettes, resolveColor, type Palette, type ThemeColor, type ThemeMode } from './palettes';
export { MIN_TOUCH_SIZE, spacing } from './spacing';
export {
  estimateTextWidth,
  getFontStyle,
  getLineOverflow,
  hasEmbeddedArabic,
  splitArabicRuns,
  type FontRole,
} from './typography';
