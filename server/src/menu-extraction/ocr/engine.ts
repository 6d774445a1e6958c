import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { Locale } from '../../text/locales.js';
import { ExtractionError } from '../errors.js';
import type { ExtractionOptions } from '../types.js';
import { type Bitmap, openBitmap } from './bitmap.js';

const PACK_NAMES: Record<Locale, string> = {
  en: 'eng',
  fr: 'fra',
  ar: 'ara',
  es: 'spa',
  de: 'deu',
  ru: 'rus',
  zh: 'chi_sim',
};

export interface Reading {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

interface LineFormat {
  language: Locale;
  /** Height in pixels to which the line and its margin are scaled. */
  height: number;
  /** Skips Tesseract's own line detection, which discards some isolated digits. */
  isRaw?: boolean;
}

function locatePack(language: Locale, ocrDataDirectory: string) {
  if (language !== 'ru') {
    const packagePath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${PACK_NAMES[language]}`);
    return { langPath: join(dirname(packagePath), '4.0.0_best_int'), gzip: true };
  }
  if (!existsSync(join(ocrDataDirectory, 'rus.traineddata'))) {
    throw new ExtractionError(
      'ocr_language_unavailable',
      `rus.traineddata is not in OCR_DATA_DIRECTORY (${ocrDataDirectory}). Install tesseract-ocr-rus or correct the setting.`,
    );
  }
  return { langPath: ocrDataDirectory, gzip: false };
}

/** Reads single lines with Tesseract. A language's worker starts on first use; `close` stops them all. */
export class OcrEngine {
  private readonly workers = new Map<Locale, Worker>();

  constructor(readonly options: Pick<ExtractionOptions, 'language' | 'ocrDataDirectory'>) {}

  async readLine(bitmap: Bitmap, format: LineFormat): Promise<Reading> {
    const worker = await this.getWorker(format.language);
    await worker.setParameters({
      tessedit_pageseg_mode: format.isRaw ? PSM.RAW_LINE : PSM.SINGLE_LINE,
    });
    const image = await openBitmap(bitmap)
      .resize({ height: format.height })
      .toColourspace('b-w')
      .png({ compressionLevel: 0 })
      .toBuffer();
    const { data } = await worker.recognize(image);
    const text = data.text.trim();
    return { text, confidence: text ? data.confidence / 100 : 0 };
  }

  async close(): Promise<void> {
    await Promise.all([...this.workers.values()].map((worker) => worker.terminate()));
  }

  private async getWorker(language: Locale): Promise<Worker> {
    const runningWorker = this.workers.get(language);
    if (runningWorker) return runningWorker;
    const worker = await createWorker(PACK_NAMES[language], OEM.LSTM_ONLY, {
      ...locatePack(language, this.options.ocrDataDirectory),
      cacheMethod: 'none',
    });
    this.workers.set(language, worker);
    await worker.setParameters({ user_defined_dpi: '300', tessedit_do_invert: '0', debug_file: '/dev/null' });
    return worker;
  }
}
