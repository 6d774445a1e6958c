import { computeMedian, computeShare } from '../statistics.js';
import type { PriceCell } from './cells.js';
import { parseAmount } from './price-syntax.js';

/** A price this many times above or below the page's median is unusual. */
const OUTLIER_RATIO = 12;
const ODD_FONT_SIZE_RATIO = 1.3;
/** In a currency with three decimals, menus that list integers from this size count in millimes or fils. */
const MIN_MINOR_UNIT_AMOUNT = 250;

interface Amount {
  priceMinor: number;
  isDoubtful: boolean;
}

/** Returns a function that reads a price in the light of the other prices on its page, or returns null for another kind of number. */
export function createAmountReader(
  prices: PriceCell[],
  exponent: number,
): (price: PriceCell) => Amount | null {
  const isInteger = (price: PriceCell) => /^\d+$/.test(price.amountText);
  const parsePrice = (price: PriceCell) => parseAmount(price.amountText, exponent);
  const median = computeMedian(prices.map(parsePrice));
  const medianFontSize = computeMedian(prices.map((price) => price.fontSize));
  const decimalShare = computeShare(prices, (price) => !isInteger(price));
  const markedShare = computeShare(prices, (price) => price.isMarked);
  const isInMinorUnits = exponent === 3 && median >= MIN_MINOR_UNIT_AMOUNT * 10 ** exponent;

  return (price) => {
    const priceMinor = parsePrice(price);
    if (isInMinorUnits && isInteger(price)) return { priceMinor: Number(price.amountText), isDoubtful: true };
    const isTooHigh = priceMinor > median * OUTLIER_RATIO;
    // OCR often misses the decimal separator: "450" among prices like "3,50".
    if (isTooHigh && isInteger(price) && price.confidence !== null && decimalShare >= 0.3) {
      return { priceMinor: Math.round(priceMinor / 10 ** Math.max(exponent, 2)), isDoubtful: true };
    }
    // It also reads an icon after the price as one more digit: "4.758".
    if (isTooHigh && exponent === 2 && price.confidence !== null && /^\d+[.,]\d{3}$/.test(price.amountText)) {
      return { priceMinor: parseAmount(price.amountText.slice(0, -1), exponent), isDoubtful: true };
    }
    const isOutlier = isTooHigh || priceMinor < median / OUTLIER_RATIO;
    const lacksMark = markedShare >= 0.8 && !price.isMarked;
    const maybeSpeck = price.confidence !== null && price.text.length === 1;
    const hasOddFontSize =
      Math.abs(Math.log(price.fontSize / medianFontSize)) > Math.log(ODD_FONT_SIZE_RATIO);
    if ((isOutlier || hasOddFontSize) && (lacksMark || maybeSpeck)) return null;
    return { priceMinor, isDoubtful: isOutlier || lacksMark };
  };
}
