import { distance } from 'fastest-levenshtein';

const ARABIC_CURRENCY_WORDS = ['ريال', 'دينار', 'درهم', 'جنيه', 'ر.س'];

/** True for an abbreviation, or for a currency word with one letter misread. */
function resemblesArabicCurrency(word: string): boolean {
  return word.includes('.') || ARABIC_CURRENCY_WORDS.some((currency) => distance(word, currency) <= 1);
}

/** Corrects what OCR commonly misreads around a price: the currency sign, superscript cents, zeros and icons. */
export function correctOcrText(text: string): string {
  return text
    .replaceAll('|', ' ')
    .replace(/(?<=\d )[\p{Script=Arabic}.]{2,5}$/u, (word) => (resemblesArabicCurrency(word) ? '¤' : word))
    .replace(/(?<=^| )[S§](?=\d+(?:\.\d+)?$)/g, '$')
    .replace(/(?<=\d[.,]\d{2})[%°]/g, '')
    .replace(/(?<=\d)[.,] ?[%*°º"”]+(?= |$)/g, '.00')
    .replace(/(?<=\d[.,]) (?=\d{2}(?!\d))/g, '')
    .replace(/(?<=\d[.,]\d?)[oO]{1,2}(?!\p{L})/gu, (letters) => '0'.repeat(letters.length));
}
