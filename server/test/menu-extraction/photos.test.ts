import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CAFE_ITEMS, CAFE_ROWS, drawPhoto, listNamesAndPrices, useMenuFiles } from './drawn-menus.js';

const { extractContent } = useMenuFiles();

test.each([
  ['en', ['Tomato Soup', 'Garlic Bread', 'Caesar Salad']],
  ['fr', ['Crème brûlée', 'Thé à la menthe', 'Salade niçoise']],
  ['es', ['Tortilla española', 'Jamón ibérico', 'Crema catalana']],
  ['de', ['Käsespätzle', 'Wiener Schnitzel', 'Grüner Salat']],
  ['ru', ['Борщ с говядиной', 'Пельмени', 'Грибной суп']],
  ['ar', ['عصير برتقال', 'شوربة عدس', 'كباب لحم']],
  ['zh', ['宫保鸡丁', '红烧肉', '牛肉面']],
])('reads a photo in %s', async (language, names) => {
  const prices = [24, 38, 65];
  const photo = drawPhoto(
    names.map((name, index) => [name, String(prices[index])]),
    { isRightToLeft: language === 'ar' },
  );
  const items = await extractContent('photos', photo, { language });
  expect(listNamesAndPrices(items)).toEqual(names.map((name, index) => [name, prices[index] * 100]));
});

test.each([90, 180, 7])('reads a photo that is rotated by %i degrees', async (degrees) => {
  const photo = await sharp(drawPhoto(CAFE_ROWS)).rotate(degrees, { background: '#654' }).toBuffer();
  expect(listNamesAndPrices(await extractContent('photos', photo))).toEqual(CAFE_ITEMS);
});

test('reads light text on a dark background', async () => {
  const photo = drawPhoto(CAFE_ROWS, { ink: '#eee', paper: '#1c2a22' });
  expect(listNamesAndPrices(await extractContent('photos', photo))).toEqual(CAFE_ITEMS);
});

test('reports a photo without prices', async () => {
  await expect(extractContent('photos', drawPhoto([]))).rejects.toMatchObject({ code: 'no_prices_found' });
});

test('reports a truncated photo', async () => {
  const photo = drawPhoto(CAFE_ROWS).subarray(0, 200);
  await expect(extractContent('photos', photo)).rejects.toMatchObject({ code: 'image_unreadable' });
});

test('refuses a photo of more than 50 megapixels', async () => {
  const photo = await sharp({ create: { width: 8000, height: 6300, channels: 3, background: 'white' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  await expect(extractContent('photos', photo)).rejects.toMatchObject({ code: 'image_too_many_pixels' });
});

test('names the setting when the Russian pack is absent', async () => {
  const extraction = extractContent('photos', drawPhoto(CAFE_ROWS), {
    language: 'ru',
    ocrDataDirectory: import.meta.dirname,
  });
  await expect(extraction).rejects.toMatchObject({
    code: 'ocr_language_unavailable',
    message: expect.stringContaining('OCR_DATA_DIRECTORY'),
  });
});

test.each([
  ['Arabic-Indic digits', ['٢٤', '٣٨', '٧٥']],
  ['a currency word', ['24 ريال', '38 ريال', '75 ريال']],
])('reads Arabic prices with %s', async (_label, prices) => {
  const rows = ['عصير برتقال', 'شوربة عدس', 'كباب لحم'].map((name, index) => [name, prices[index]]);
  const items = await extractContent('photos', drawPhoto(rows, { isRightToLeft: true }), { language: 'ar' });
  expect(items.map((item) => item.priceMinor)).toEqual([2400, 3800, 7500]);
});

test('keeps the row of a Chinese name with a very dense character', async () => {
  const rows = [
    ['宫保鸡丁', '24'],
    ['麻婆豆腐', '38'],
    ['牛肉面', '65'],
  ];
  const items = await extractContent('photos', drawPhoto(rows), { language: 'zh' });
  expect(items[1]).toMatchObject({ name: expect.stringMatching(/^麻.豆./u), priceMinor: 3800 });
});
