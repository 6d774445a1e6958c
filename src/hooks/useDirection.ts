import { getDirection, type Direction } from '../i18n/languages';
import { useLanguage } from './useLanguage';

/** The layout direction. `I18nManager.isRTL` is always false, because the app mirrors without a reload. */
export function useDirection(): Direction {
  return getDirection(useLanguage());
}
