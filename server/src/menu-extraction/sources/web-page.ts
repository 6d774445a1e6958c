import { loadBuffer } from 'cheerio';
import { parsePages } from '../layout/parse-pages.js';
import type { ExtractedItem } from '../types.js';
import { cleanUpDocument } from './html-cleanup.js';
import { layOutHtml } from './html.js';
import { mergeItems, readStructuredItems } from './structured-data.js';

export function readWebPage(content: Buffer, charset: string | undefined, exponent: number): ExtractedItem[] {
  const $ = loadBuffer(content, {
    encoding: { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' },
  });
  const structuredItems = readStructuredItems($, exponent);
  cleanUpDocument($);
  return mergeItems(structuredItems, parsePages([layOutHtml($)], exponent));
}
