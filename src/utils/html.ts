import escapeHtml from 'escape-html';
import { getDirection, type Language } from '../i18n/languages';

/** A page for the print adapter. `title` is escaped here; `bodyHtml` must already be escaped. */
export function createHtmlDocument(page: {
  language: Language;
  title: string;
  style: string;
  bodyHtml: string;
}): string {
  return `<!doctype html>
    <html lang="${page.language}" dir="${getDirection(page.language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${escapeHtml(page.title)}</title>
        <style>${page.style}</style>
      </head>
      <body>${page.bodyHtml}</body>
    </html>`;
}
