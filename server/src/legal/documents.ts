import type { Config } from '../config.js';
import type { Locale } from '../text/locales.js';
import type { DocumentName, LegalDocument, LegalTexts } from './schemas.js';
import { ar } from './texts/ar.js';
import { de } from './texts/de.js';
import { en } from './texts/en.js';
import { es } from './texts/es.js';
import { fr } from './texts/fr.js';
import { ru } from './texts/ru.js';
import { zh } from './texts/zh.js';

const TEXTS: Record<Locale, LegalTexts> = { en, fr, ar, es, de, ru, zh };

/** The one source of the public pages and of the app's screens. The last section names the operator. */
export function getLegalDocument(config: Config, name: DocumentName, locale: Locale): LegalDocument {
  const { [name]: document, operatorHeading } = TEXTS[locale];
  const operator = `${config.OPERATOR_NAME ?? 'Perkade'}\n${config.OPERATOR_CONTACT ?? config.MAIL_FROM}`;
  return { ...document, sections: [...document.sections, { heading: operatorHeading, body: operator }] };
}
