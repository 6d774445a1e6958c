import type { Request, Response } from 'express';
import { getTextDirection, LOCALES, type Locale } from '../text/locales.js';
import { html, Html } from './html.js';
import { TITLE_FONT_FACES, TITLE_FONT_STACK } from './title-fonts.js';

interface PublicPage {
  locale: Locale;
  title: string;
  body: Html;
  /** Trusted CSS that is added after the shared rules. */
  style?: string;
}

const SHARED_STYLE = `
  ${TITLE_FONT_FACES}
  :root { color-scheme: dark; --background: #081426; --surface: #12243f; --raised: #1b3457; --primary: #1fd8ff;
    --secondary: #0b6fd6; --muted: #a3b4cf; --on-accent: #04101f; --title-font: ${TITLE_FONT_STACK};
    --sign: 1; }
  :root[dir='rtl'] { --sign: -1; }
  * { box-sizing: border-box; }
  body { max-width: 680px; margin: 0 auto; padding: 24px 20px 48px; background: var(--background); color: #fff;
    font: 16px/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1, h2, .wordmark { font-family: var(--title-font); font-weight: 800; }
  h1, h2 { line-height: 1.25; text-transform: uppercase; }
  h1, .slant, .banner { position: relative; isolation: isolate; }
  :is(h1, .slant, .banner)::before { content: ''; position: absolute; inset: 0; z-index: -1;
    background: var(--fill, var(--primary)); box-shadow: var(--shadow, none);
    transform: skewX(calc(-12deg * var(--sign))); }
  h1 { --shadow: calc(6px * var(--sign)) 6px var(--secondary); width: fit-content; margin: 20px 6px 28px;
    padding: 10px 22px; color: var(--on-accent); font-size: min(26px, 6.25vw); rotate: calc(-2deg * var(--sign)); }
  h2 { margin: 28px 0 6px; font-size: 18px; }
  p { margin: 0; }
  a { color: var(--primary); }
  .wordmark { color: var(--primary); letter-spacing: 2px; }
  .muted { color: var(--muted); }
  .panel { padding: 16px 20px; border-inline-start: 6px solid var(--primary); background: var(--surface); }
  .languages { display: flex; flex-wrap: wrap; gap: 4px; margin-top: 40px; }
  .languages a { padding: 10px 14px; background: var(--surface); color: #fff; text-decoration: none; }
  .languages a[aria-current='true'] { background: var(--primary); color: var(--on-accent); }
`;

const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  fr: 'Français',
  ar: 'العربية',
  es: 'Español',
  de: 'Deutsch',
  ru: 'Русский',
  zh: '中文',
};

/** The `lang` query parameter, else the best match for Accept-Language, else English. */
export function negotiateLocale(request: Request): Locale {
  const acceptedLanguage = request.acceptsLanguages(...LOCALES);
  return (
    LOCALES.find((locale) => locale === request.query.lang) ??
    LOCALES.find((locale) => locale === acceptedLanguage) ??
    'en'
  );
}

/** Sends a page that needs no script, with links to its other languages. */
export function sendPublicPage(response: Response, { locale, title, body, style = '' }: PublicPage): void {
  const languageLinks = LOCALES.map(
    (language) =>
      html`<a href="?lang=${language}" lang="${language}" aria-current="${String(language === locale)}"
        >${LANGUAGE_NAMES[language]}</a
      >`,
  );
  const page = html`<!doctype html>
    <html lang="${locale}" dir="${getTextDirection(locale)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Perkade</title>
        ${new Html(`<style>${SHARED_STYLE}${style}</style>`)}
      </head>
      <body>
        <header class="wordmark">PERKADE</header>
        <main>${body}</main>
        <nav class="languages">${languageLinks}</nav>
      </body>
    </html>`;
  response.vary('Accept-Language').type('html').send(page.markup);
}
