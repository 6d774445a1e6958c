import type { Locale } from '../text/locales.js';
import type { Box } from './geometry.js';

/** A run of text on one line. Every source is reduced to pages of spans; the y axis points down. */
export interface TextSpan extends Box {
  /** In logical (reading) order. */
  text: string;
  fontSize: number;
  /** Stroke thickness relative to the font size. Only ratios within a page are meaningful. */
  fontWeight: number;
  /** Equal for spans in the same font; null when the source does not know fonts. */
  fontId: string | null;
  /** From 0 to 1 for OCR output; null when the source stores the text exactly. */
  confidence: number | null;
}

export type TextPage = TextSpan[];

export interface ExtractedItem {
  name: string;
  description: string | null;
  categoryName: string | null;
  priceMinor: number;
  /** The name or the price may be misread, so a person should compare it with the menu. */
  isDoubtful: boolean;
}

export type MenuSource =
  | { kind: 'photos'; paths: string[] }
  | { kind: 'pdf'; path: string }
  /** `charset` is the one in the Content-Type header, which overrides the document's own declaration. */
  | { kind: 'html'; path: string; charset?: string };

export interface ExtractionOptions {
  language: Locale;
  currencyExponent: number;
  /** Directory of `rus.traineddata`, the one language pack that npm does not supply. */
  ocrDataDirectory: string;
}

/** Receives the completed fraction of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
