import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { defineRoute } from './route.js';

/** The app's title font for each script that has one. Chinese uses the system's bold face. */
const TITLE_FONTS = [
  { family: 'anton', script: 'Latin', file: '@fontsource/anton/files/anton-latin-400-normal.woff2' },
  { family: 'oswald', script: 'Cyrillic', file: '@fontsource/oswald/files/oswald-cyrillic-700-normal.woff2' },
  { family: 'cairo', script: 'Arabic', file: '@fontsource/cairo/files/cairo-arabic-800-normal.woff2' },
];

const getFontPath = (family: string) => `/fonts/${family}.woff2`;

export const TITLE_FONT_FACES = TITLE_FONTS.map(
  ({ family }) =>
    `@font-face { font-family: ${family}; font-weight: 800; font-display: swap; src: url(${getFontPath(family)}); }`,
).join('\n');

export const TITLE_FONT_STACK = `${TITLE_FONTS.map(({ family }) => family).join(', ')}, system-ui, sans-serif`;

export const titleFontRoutes = TITLE_FONTS.map(({ family, script, file }) => {
  const font = readFileSync(createRequire(import.meta.url).resolve(file));
  return defineRoute({
    method: 'get',
    path: getFontPath(family),
    summary: `Download the ${script} title font of the public pages and the QR sheets`,
    access: 'public',
    responseContentType: 'font/woff2',
    async handle({ response }) {
      // A QR sheet is rendered from a string on the phone, so it has no origin of its own.
      response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'public, max-age=31536000' });
      response.type('font/woff2').send(font);
    },
  });
});
