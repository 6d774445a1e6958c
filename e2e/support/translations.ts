import { createInstance } from 'i18next';
import type { Language } from '../../src/i18n/languages';
import { NAMESPACES, resources } from '../../src/i18n/resources';

/** Takes a key with its namespace: `t('wallet:title')`. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

export function createTranslate(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (key, values) => {
    if (!i18n.exists(key, values))
      throw new Error(`Translation key "${key}" does not exist in "${language}".`);
    return i18n.t(key, { ...values, defaultValue: key });
  };
}
