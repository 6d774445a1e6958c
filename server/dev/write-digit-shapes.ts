/** Regenerates the reference shapes of Arabic-Indic digits. It needs Debian's fonts-noto-core and fonts-dejavu-core. */
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';
import { readBitmap } from '../src/menu-extraction/ocr/bitmap.js';
import { measureShape } from '../src/menu-extraction/ocr/glyph-shape.js';
import { findComponents } from '../src/menu-extraction/ocr/ink.js';

for (const weight of ['500Medium', '800ExtraBold']) {
  const url = new URL(
    `../../node_modules/@expo-google-fonts/cairo/${weight}/Cairo_${weight}.ttf`,
    import.meta.url,
  );
  GlobalFonts.registerFromPath(fileURLToPath(url), 'Cairo');
}

const FAMILIES = ['Cairo', 'Noto Naskh Arabic', 'Noto Sans Arabic', 'Noto Kufi Arabic', 'DejaVu Sans'];
const FONTS = FAMILIES.flatMap((family) => [`120px "${family}"`, `bold 120px "${family}"`]);

async function measureDigit(digit: string, font: string): Promise<string> {
  const canvas = createCanvas(200, 200);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, 200, 200);
  Object.assign(context, { font, fillStyle: 'white' }).fillText(digit, 40, 150);
  const ink = await readBitmap(sharp(canvas.toBuffer('image/png')).removeAlpha());
  return findComponents(ink)
    .flatMap((glyph) => measureShape(ink, glyph))
    .join('');
}

const shapes: Record<string, string[]> = {};
for (const [index, digit] of [...'١٢٣٤٥٦٧٨٩'].entries()) {
  shapes[index + 1] = await Promise.all(FONTS.map((font) => measureDigit(digit, font)));
}
await writeFile(
  new URL('../src/menu-extraction/ocr/digit-shapes.json', import.meta.url),
  `${JSON.stringify(shapes, null, 2)}\n`,
);
