import { expect, test } from 'vitest';
import {
  CAFE_ITEMS,
  CAFE_ROWS,
  createEncryptedPdf,
  drawPdf,
  drawScannedPdf,
  listNamesAndPrices,
  useMenuFiles,
} from './drawn-menus.js';

const { extractContent } = useMenuFiles();

test('reads the text layer', async () => {
  expect(listNamesAndPrices(await extractContent('pdf', drawPdf(CAFE_ROWS)))).toEqual(CAFE_ITEMS);
});

test('reads a scan', async () => {
  expect(listNamesAndPrices(await extractContent('pdf', drawScannedPdf(CAFE_ROWS)))).toEqual(CAFE_ITEMS);
});

test('reads an Arabic line with a price in dinars', async () => {
  const pdf = drawPdf([['قهوة 2,500', '']], { isRightToLeft: true });
  const items = await extractContent('pdf', pdf, { language: 'ar', currencyExponent: 3 });
  expect(listNamesAndPrices(items)).toEqual([['قهوة', 2500]]);
});

test.each([
  ['pdf_password_protected', createEncryptedPdf],
  ['pdf_too_many_pages', () => drawPdf(CAFE_ROWS, { pageCount: 31 })],
  ['pdf_unreadable', () => '%PDF-1.4 and nothing else'],
])('reports %s', async (code, createPdf) => {
  await expect(extractContent('pdf', createPdf())).rejects.toMatchObject({ code });
});
