import { normalizeInput } from '../../text/normalize.js';
import { CURRENCY_SOURCE, UNIT_SOURCE } from './vocabulary.js';

/** A price in a line of text, at the character range from `startIndex` to `endIndex`. */
export interface PriceMatch {
  startIndex: number;
  endIndex: number;
  amountText: string;
  hasCurrency: boolean;
}

const AMOUNT_SOURCE = [
  String.raw`\d{1,3}(?:[.,']\d{3})+(?:[.,]\d{2})?`,
  String.raw`\d{1,2} \d{3}(?:[.,]\d{2})?(?= ?${CURRENCY_SOURCE})`,
  String.raw`\d \d{3}(?=$)`,
  String.raw`\d{1,6}(?:[.,]\d{1,2})?`,
].join('|');
/** "68/例", "19pp", "4 each": the price of one unit. */
const PER_UNIT_SOURCE = String.raw`(?: ?/ ?\p{Script=Han}| ?/ ?\p{L}{1,8}\.?(?!\p{L})| ?(?:pp|p\.p\.|each|ea|c/u)(?!\p{L})| ?起| \([^)]{1,12}\)$)`;
const PRICE_PATTERN = new RegExp(
  String.raw`(?<prefix>(?:\p{Sc}|(?<!\p{L})(?!le |da |[pрدج] )${CURRENCY_SOURCE}) ?)?` +
    String.raw`(?<!\d|\d[.,:]|[#№]|(?!\p{Script=Han})\p{L}(?<!${CURRENCY_SOURCE}))(?<amount>${AMOUNT_SOURCE})(?![.,:]?\d)` +
    String.raw`(?<dash>[.,]-+)?(?<suffix> ?(?!(?:le|da) \p{L})${CURRENCY_SOURCE}(?!\d))?${PER_UNIT_SOURCE}?`,
  'giu',
);
const STARTS_WITH_UNIT_PATTERN = new RegExp(
  String.raw`^(?: ?${UNIT_SOURCE}|(?!\p{Script=Han})\p{L}|⁄|-\d)`,
  'iu',
);

/** The end of a range, a denominator, a footnote or a rating. */
const OTHER_NUMBER_PREFIX_PATTERN = /(?:\d[-⁄]|\(|[★⭐] ?)$/u;
/** Litres, which drink lists often give without the unit. */
const VOLUME_PATTERN = /^0[.,](?:\d|25|33|75)$/;
/** "+1.50" and "(+ 1.50", but not the "+" that ends a name. */
const SURCHARGE_PREFIX_PATTERN = /\+$|(?<!\p{L} )\+ $/u;

/** Rewrites the typography of prices into one form: "12€50", "12⁵⁰" and "١٢٫٥٠" all have the amount 12.50. */
export function normalizeLine(text: string): string {
  const withoutSuperscripts = text
    .replace(/(?<=\d)[.,]?([⁰¹²³⁴-⁹]{2})(?![⁰¹²³⁴-⁹,])/gu, '.$1')
    .replace(/(?<![\d.,⁰¹²³⁴-⁹])[⁰¹²³⁴-⁹][⁰¹²³⁴-⁹,]*|[®™]/gu, '');
  return normalizeInput(withoutSuperscripts)
    .replace(/ـ|[\p{Cc}\p{Co}](?<!\s)/gu, '')
    .replace(/(?<=\d)[٫،](?=\d)/gu, ',')
    .replace(/(?<=\d)٬(?=\d)/gu, "'")
    .replace(/(?<=\d)(€|dt)(\d{2,3})(?![\d.,])/giu, '.$2 $1')
    .replace(/(?:[.·•_…] ?){3,}|-{3,}/gu, (leader) => ' '.repeat(leader.length))
    .replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, '')
    .trim();
}

/** Finds the numbers of a normalized line that can be prices: not quantities, times, codes or surcharges. */
export function findPrices(text: string): PriceMatch[] {
  return [...text.matchAll(PRICE_PATTERN)].flatMap((match) => {
    const { prefix, amount = '', dash, suffix } = match.groups ?? {};
    const endIndex = match.index + match[0].length;
    const [textBefore, textAfter] = [text.slice(0, match.index), text.slice(endIndex)];
    const hasCurrency = Boolean(prefix ?? suffix ?? dash);
    const isQuantity =
      STARTS_WITH_UNIT_PATTERN.test(textAfter) ||
      OTHER_NUMBER_PREFIX_PATTERN.test(textBefore) ||
      VOLUME_PATTERN.test(amount);
    const isCode = /^0\d/.test(amount) || !/[1-9]/.test(amount);
    const isInParentheses = /\([^)]+$/.test(textBefore) && /^[^(]*\)/.test(textAfter);
    if (
      (isQuantity && !hasCurrency) ||
      isCode ||
      isInParentheses ||
      SURCHARGE_PREFIX_PATTERN.test(textBefore)
    )
      return [];
    return { startIndex: match.index, endIndex, amountText: amount, hasCurrency };
  });
}

/** True when `text` has prices and no word. */
export function isPriceText(text: string): boolean {
  if (text.length > 200) return false;
  const line = normalizeLine(text.replace(/\s+/g, ' '));
  return findPrices(line).length > 0 && !/\p{L}/u.test(line.replace(PRICE_PATTERN, ''));
}

/**
 * Converts "8,5", "1.250,00" or "2,000" to minor units. Three digits after the last separator are decimals in
 * a currency with three decimals, and a thousands group in any other.
 */
export function parseAmount(amountText: string, exponent: number): number {
  const decimals = /[.,](\d+)$/.exec(amountText)?.[1] ?? '';
  const decimalCount = decimals.length === 3 && exponent !== 3 ? 0 : decimals.length;
  return Math.round(Number(amountText.replace(/\D/g, '')) * 10 ** (exponent - decimalCount));
}
