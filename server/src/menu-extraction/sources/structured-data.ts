import type { CheerioAPI } from 'cheerio';
import { load } from 'cheerio';
import { z } from 'zod';
import { splitFoldedWords } from '../../text/search.js';
import { parseAmount } from '../layout/price-syntax.js';
import type { ExtractedItem } from '../types.js';

const ITEM_TYPES = ['MenuItem', 'Product', 'Service'];

const offerSchema = z.object({
  name: z.string().optional(),
  price: z.union([z.string(), z.number()]).optional(),
});
const nodeSchema = z.object({
  '@type': z.union([z.string(), z.array(z.string())]),
  name: z.string(),
  description: z.string().optional().catch(undefined),
  offers: z
    .union([z.array(offerSchema), offerSchema])
    .optional()
    .catch(undefined),
});

function decodeText(html: string): string {
  return load(html, null, false).text().replace(/\s+/g, ' ').trim();
}

/** schema.org prescribes a decimal point, but sites also write the price as they display it. */
function parseOfferPrice(price: string | number, exponent: number): number {
  const amount = Number(price);
  if (Number.isFinite(amount)) return Math.round(amount * 10 ** exponent);
  return parseAmount(String(price).replace(/[^\d.,]/g, ''), exponent);
}

function collectItems(value: unknown, categoryName: string | null, exponent: number): ExtractedItem[] {
  if (typeof value !== 'object' || value === null) return [];
  const node = nodeSchema.safeParse(value).data;
  const types = [node?.['@type']].flat();
  if (node && ITEM_TYPES.some((type) => types.includes(type))) {
    const offers = [node.offers ?? []].flat();
    return offers
      .map((offer) => ({
        name: decodeText(offers.length > 1 && offer.name ? `${node.name} (${offer.name})` : node.name),
        description: decodeText(node.description ?? '') || null,
        categoryName,
        priceMinor: parseOfferPrice(offer.price ?? 0, exponent),
        isDoubtful: false,
      }))
      .filter((item) => item.priceMinor > 0 && item.name !== '');
  }
  const sectionName = node && types.includes('MenuSection') ? decodeText(node.name) : categoryName;
  return Object.values(value).flatMap((child) => collectItems(child, sectionName, exponent));
}

/** Invalid JSON-LD is common, and the visible text still describes the menu. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Reads the priced schema.org items of the document's JSON-LD scripts. */
export function readStructuredItems($: CheerioAPI, exponent: number): ExtractedItem[] {
  return $('script[type="application/ld+json"]')
    .toArray()
    .flatMap((script) => collectItems(parseJson($(script).text()), null, exponent));
}

/** JSON-LD is exact but can be incomplete, so the items that only the visible text has are added to it. */
export function mergeItems(structuredItems: ExtractedItem[], visibleItems: ExtractedItem[]): ExtractedItem[] {
  const getNameKey = (item: ExtractedItem) => splitFoldedWords(item.name.replace(/\([^)]*\)$/, '')).join('');
  const knownItems = structuredItems.map((item) => ({ priceMinor: item.priceMinor, key: getNameKey(item) }));
  const additionalItems = visibleItems.filter((item) => {
    const key = getNameKey(item);
    return !knownItems.some(
      (known) => known.priceMinor === item.priceMinor && (known.key.includes(key) || key.includes(known.key)),
    );
  });
  return [...structuredItems, ...additionalItems];
}
