import { readFile } from 'node:fs/promises';
import { ExtractionError } from './errors.js';
import { finalizeItems } from './finalize-items.js';
import { parsePages } from './layout/parse-pages.js';
import { OcrEngine } from './ocr/engine.js';
import { readImage } from './ocr/read-image.js';
import type { ExtractedItem, ExtractionOptions, MenuSource, ProgressListener, TextPage } from './types.js';

async function readPhotos(
  engine: OcrEngine,
  paths: string[],
  onProgress: ProgressListener,
): Promise<TextPage[]> {
  const pages: TextPage[] = [];
  for (const [index, path] of paths.entries()) {
    pages.push(await readImage(engine, path, (fraction) => onProgress((index + fraction) / paths.length)));
  }
  return pages;
}

// The PDF and HTML libraries are slow to load and a process reads one source, so each loads on demand.
async function readItems(
  source: MenuSource,
  engine: OcrEngine,
  exponent: number,
  onProgress: ProgressListener,
): Promise<ExtractedItem[]> {
  switch (source.kind) {
    case 'photos':
      return parsePages(await readPhotos(engine, source.paths, onProgress), exponent);
    case 'pdf': {
      const { readPdf } = await import('./sources/pdf.js');
      return readPdf(engine, source.path, exponent, onProgress);
    }
    case 'html': {
      const { readWebPage } = await import('./sources/web-page.js');
      return readWebPage(await readFile(source.path), source.charset, exponent);
    }
  }
}

/** Reads the priced items of a menu. Throws `ExtractionError` when the source is unreadable or has none. */
export async function extractMenu(
  source: MenuSource,
  options: ExtractionOptions,
  onProgress: ProgressListener = () => {},
): Promise<ExtractedItem[]> {
  const engine = new OcrEngine(options);
  try {
    const items = finalizeItems(await readItems(source, engine, options.currencyExponent, onProgress));
    if (items.length === 0)
      throw new ExtractionError('no_prices_found', 'The source has no text with a price.');
    return items;
  } finally {
    await engine.close();
  }
}
