import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Canvas } from '@napi-rs/canvas';
import { getDocument, type PDFPageProxy, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { ExtractionError } from '../errors.js';
import { parsePages } from '../layout/parse-pages.js';
import type { OcrEngine } from '../ocr/engine.js';
import { OCR_IMAGE_SIZE, readImage } from '../ocr/read-image.js';
import { computeShare, findMinimum } from '../statistics.js';
import type { ExtractedItem, ProgressListener, TextPage } from '../types.js';

const MAX_PAGE_COUNT = 30;
/** A scan may still have a page number as text. */
const MIN_CHARACTER_COUNT = 8;
const ASCENT_PER_EM = 0.8;
const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** PDF writers map some Chinese characters to look-alike radicals, which NFKC does not convert back. */
const RADICALS = '⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳⺠';
const RADICAL_CHARACTERS = '西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟民';

function replaceRadicals(text: string): string {
  return text.replace(/\p{Radical}/gu, (radical) => RADICAL_CHARACTERS[RADICALS.indexOf(radical)] ?? radical);
}

async function openDocument(path: string) {
  const data = new Uint8Array(await readFile(path));
  try {
    // Document scripts run only in pdf.js's viewer, which is not loaded.
    return await getDocument({
      data,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
      cMapUrl: join(PDFJS_DIRECTORY, 'cmaps/'),
      standardFontDataUrl: join(PDFJS_DIRECTORY, 'standard_fonts/'),
      wasmUrl: join(PDFJS_DIRECTORY, 'wasm/'),
    }).promise;
  } catch (cause) {
    throw cause instanceof Error && cause.name === 'PasswordException'
      ? new ExtractionError('pdf_password_protected', 'The PDF requires a password.', { cause })
      : new ExtractionError('pdf_unreadable', 'The file is not a valid PDF.', { cause });
  }
}

/** Returns the horizontal text of the page, in the rotation in which most of its text is horizontal. */
async function readTextLayer(page: PDFPageProxy): Promise<TextPage> {
  const { items } = await page.getTextContent();
  const textItems = items.filter((item) => 'str' in item).filter((item) => item.str.trim() !== '');
  const rotatedPages = [0, 90, 180, 270].map((rotation) => {
    const viewport = page.getViewport({ scale: 1, rotation });
    return textItems.flatMap((item) => {
      const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0]: number[] = Util.transform(
        viewport.transform,
        item.transform,
      );
      if (scaleX <= 0 || Math.abs(skewY) > scaleX * 0.2) return [];
      const fontSize = Math.abs(scaleY);
      const top = baseline - fontSize * ASCENT_PER_EM;
      const box = { left, right: left + item.width, top, bottom: top + fontSize };
      return {
        ...box,
        text: replaceRadicals(item.str),
        fontSize,
        fontWeight: 1,
        fontId: item.fontName,
        confidence: null,
      };
    });
  });
  return findMinimum(rotatedPages, (spans) => -spans.length) ?? [];
}

/** False for a scan, and for fonts without a Unicode mapping, whose text is control or private-use characters. */
function isUsableTextLayer(spans: TextPage): boolean {
  const characters = [...spans.map((span) => span.text).join('')];
  const unmappedShare = computeShare(characters, (character) => /[\p{Cc}\p{Co}\uFFFD]/u.test(character));
  return characters.length >= MIN_CHARACTER_COUNT && unmappedShare < 0.1;
}

interface CanvasFactory {
  create(width: number, height: number): { canvas: Canvas };
}

/** The canvas must come from pdf.js's factory: mixing it with another copy of @napi-rs/canvas crashes the process. */
async function renderPage(page: PDFPageProxy, canvasFactory: CanvasFactory): Promise<Buffer> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: OCR_IMAGE_SIZE / Math.max(width, height) });
  const { canvas } = canvasFactory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return canvas.encode('jpeg', 95);
}

/** Reads each page's text layer, and uses OCR for pages without one. */
export async function readPdf(
  engine: OcrEngine,
  path: string,
  exponent: number,
  onProgress: ProgressListener,
): Promise<ExtractedItem[]> {
  const document = await openDocument(path);
  try {
    const pageCount = document.numPages;
    if (pageCount > MAX_PAGE_COUNT) {
      throw new ExtractionError(
        'pdf_too_many_pages',
        `The PDF has ${pageCount} pages; the limit is ${MAX_PAGE_COUNT}.`,
      );
    }
    const pdfPages = await Promise.all(
      Array.from({ length: pageCount }, (_, index) => document.getPage(index + 1)),
    );
    const textLayers = (await Promise.all(pdfPages.map(readTextLayer))).map((spans) =>
      isUsableTextLayer(spans) ? spans : [],
    );
    // Without a price in any text layer, the text is a header or a stamp and the menu is a picture.
    const hasTextPrices = parsePages(textLayers, exponent).length > 0;
    const pages: TextPage[] = [];
    for (const [pageIndex, page] of pdfPages.entries()) {
      const spans = textLayers[pageIndex] ?? [];
      if (hasTextPrices && spans.length > 0) pages.push(spans);
      else {
        const image = await renderPage(page, document.canvasFactory as CanvasFactory);
        pages.push(
          await readImage(engine, image, (fraction) => onProgress((pageIndex + fraction) / pageCount)),
        );
        page.cleanup();
      }
    }
    return parsePages(pages, exponent);
  } finally {
    await document.destroy();
  }
}
