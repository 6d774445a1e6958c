export const LOCALES = ['en', 'fr', 'ar', 'es', 'de', 'ru', 'zh'] as const;

export type Locale = (typeof LOCALES)[number];

export function getTextDirection(locale: Locale): 'ltr' | 'rtl' {
  return locale === 'ar' ? 'rtl' : 'ltr';
}
