import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCanvas, PDFDocument } from '@napi-rs/canvas';
import { afterAll, beforeAll } from 'vitest';
import { extractMenu } from '../../src/menu-extraction/extract-menu.js';
import { ocrDataDirectorySchema } from '../../src/menu-extraction/settings.js';

const [WIDTH, HEIGHT] = [900, 1100];
const FONT_FAMILIES = '"DejaVu Sans", "Droid Sans Fallback", sans-serif';

export const OPTIONS = {
  language: 'en' as const,
  currencyExponent: 2,
  ocrDataDirectory: ocrDataDirectorySchema.parse(process.env.OCR_DATA_DIRECTORY),
};

export const CAFE_ROWS = [
  ['Tomato Soup', '5.50'],
  ['Garlic Bread', '4.25'],
  ['Chicken Wings', '8.90'],
  ['Caesar Salad', '7.00'],
  ['Mushroom Risotto', '12.40'],
];

export const CAFE_ITEMS = CAFE_ROWS.map(([name, price]) => [name, Math.round(Number(price) * 100)]);

function paintMenu(context, rows, { heading = '', ink = '#222', paper = '#fdf6e3', isRightToLeft = false }) {
  const [start, end] = isRightToLeft ? ['right', 'left'] : ['left', 'right'];
  const edges = { left: 90, right: WIDTH - 90 };
  const paintText = (text, side, y, size) => {
    context.font = `${size}px ${FONT_FAMILIES}`;
    context.textAlign = side;
    context.fillText(text, edges[side], y);
  };
  context.direction = isRightToLeft ? 'rtl' : 'ltr';
  context.fillStyle = paper;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = ink;
  paintText(heading, start, 140, 46);
  for (const [index, [name, price]] of rows.entries()) {
    paintText(name, start, 240 + index * 70, 28);
    paintText(price, end, 240 + index * 70, 28);
  }
}

/** Draws `rows` of name and price as a JPEG. */
export function drawPhoto(rows, style = {}): Buffer {
  const canvas = createCanvas(WIDTH, HEIGHT);
  paintMenu(canvas.getContext('2d'), rows, style);
  return canvas.toBuffer('image/jpeg', 85);
}

/** Draws `rows` on each page of a PDF with a text layer. */
export function drawPdf(rows, { pageCount = 1, ...style } = {}): Buffer {
  const document = new PDFDocument();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    paintMenu(document.beginPage(WIDTH, HEIGHT), rows, style);
    document.endPage();
  }
  return document.close();
}

function assemblePdf(pageEntries: string, extraObjects: (string | Buffer)[], trailerEntries = ''): Buffer {
  const parts = [
    '%PDF-1.4\n1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj\n2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj\n',
    `3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 ${WIDTH} ${HEIGHT}]${pageEntries}>> endobj\n`,
    ...extraObjects,
    `trailer <</Root 1 0 R${trailerEntries}>>\n%%EOF`,
  ];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

/** A PDF whose only content is the JPEG of `drawPhoto`. */
export function drawScannedPdf(rows): Buffer {
  const jpeg = drawPhoto(rows);
  const commands = `${WIDTH} 0 0 ${HEIGHT} 0 0 cm /Scan Do`;
  return assemblePdf('/Contents 4 0 R/Resources<</XObject<</Scan 5 0 R>>>>', [
    `4 0 obj <</Length ${commands.length}>> stream\n${commands}\nendstream endobj\n`,
    `5 0 obj <</Subtype/Image/Width ${WIDTH}/Height ${HEIGHT}/ColorSpace/DeviceRGB/BitsPerComponent 8`,
    `/Filter/DCTDecode/Length ${jpeg.length}>> stream\n`,
    jpeg,
    '\nendstream endobj\n',
  ]);
}

/** A PDF with the standard security handler, whose password is not the empty one. */
export function createEncryptedPdf(): Buffer {
  const hash = 'ab'.repeat(32);
  const encryption = `4 0 obj <</Filter/Standard/V 1/R 2/P -4/O<${hash}>/U<${hash}>>> endobj\n`;
  return assemblePdf('', [encryption], '/Encrypt 4 0 R/ID[<00><00>]');
}

/** Returns helpers that write a menu to a temporary file and extract it. */
export function useMenuFiles() {
  let directory = '';
  let fileCount = 0;
  beforeAll(async () => void (directory = await mkdtemp(join(tmpdir(), 'perkade-menus-'))));
  afterAll(() => rm(directory, { recursive: true }));

  async function writeMenu(content) {
    const path = join(directory, String(fileCount++));
    await writeFile(path, content);
    return path;
  }

  async function extractContent(kind, content, options = {}) {
    const path = await writeMenu(content);
    return extractMenu({ kind, path, paths: [path] }, { ...OPTIONS, ...options });
  }

  return { writeMenu, extractContent };
}

export function listNamesAndPrices(items) {
  return items.map((item) => [item.name, item.priceMinor]);
}
