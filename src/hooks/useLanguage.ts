import { useTranslation } from 'react-i18next';
import { isLanguage, type Language } from '../i18n/languages';

/** The interface language. The component re-renders when it changes. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return isLanguage(i18n.language) ? i18n.language : 'en';
}
