const DECIMAL_DIGIT_PATTERN = /\p{Nd}/u;

/** Replaces the decimal digits of any script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    // Each script's digits are ten consecutive code points, so the offset within the run is the value.
    const codePoint = digit.codePointAt(0) ?? 0;
    let runStart = codePoint;
    while (DECIMAL_DIGIT_PATTERN.test(String.fromCodePoint(runStart - 1))) runStart--;
    return String((codePoint - runStart) % 10);
  });
}

/** Canonical form of typed or pasted text: NFKC, ASCII digits, no direction marks, no outer whitespace. */
export function normalizeInput(text: string): string {
  const visibleText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  return normalizeDigits(visibleText).trim();
}

/** Lays `text` out in the direction of its first letter, whatever the direction around it. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Keeps `text` left-to-right inside a right-to-left sentence: codes, signed numbers, email addresses. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

const ARABIC_LETTER_PATTERN = /[\u0621-\u064a]/;
const LEADING_FOREIGN_LETTER_PATTERN = /^[^\p{L}\u2066-\u2068]*(?![\u0621-\u064a])\p{L}/u;

/** True for Arabic text that starts with a Latin name: its first letter would make the paragraph left-to-right. */
export function needsRightToLeftMark(text: string): boolean {
  return ARABIC_LETTER_PATTERN.test(text) && LEADING_FOREIGN_LETTER_PATTERN.test(text);
}

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/;

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(normalizeInput(text));
}

/** Ignores case, accents and Arabic diacritics. */
export function normalizeSearchText(text: string): string {
  return normalizeInput(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
