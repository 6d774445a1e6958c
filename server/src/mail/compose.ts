import { html } from '../http/html.js';
import { getTextDirection, type Locale } from '../text/locales.js';
import type { Mail } from './mailer.js';

interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  /** Shown in large type above the paragraphs, left to right in every language. */
  code?: string;
  paragraphs: string[];
}

/** Builds the text and HTML parts of a mail from the same content. */
export function composeMail({ to, locale, subject, code, paragraphs }: MailContent): Mail {
  const body = html`<!doctype html>
    <html lang="${locale}" dir="${getTextDirection(locale)}">
      <body
        style="margin: 0; padding: 32px 20px; background: #081426; color: #ffffff; font: 16px/1.5 sans-serif"
      >
        <p style="margin: 0 0 24px; color: #1fd8ff; font-size: 24px; font-weight: 800">PERKADE</p>
        ${code ? html`<p style="font-size: 40px; font-weight: 800; letter-spacing: 6px"><span dir="ltr">${code}</span></p>` : ''}
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </body>
    </html>`;
  return { to, subject, text: (code ? [code, ...paragraphs] : paragraphs).join('\n\n'), html: body.markup };
}
