const DECIMAL_DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes the digits of every script as runs of ten ascending code points that start at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return offset % 10;
}

/** Replaces the decimal digits of any script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Canonical form of typed or pasted input: NFKC, ASCII digits, no direction marks, no outer whitespace. */
export function normalizeInput(text: string): string {
  return normalizeDigits(text.normalize('NFKC').replace(/\p{Cf}/gu, '')).trim();
}

/** Canonical form of a case-insensitive identifier: an email address, a handle or a secret code. */
export function normalizeIdentifier(text: string): string {
  return normalizeInput(text).toLowerCase();
}

/** Canonical form of a code of digits, which people type or paste in groups such as `048 213` or `048-213`. */
export function normalizeCode(text: string): string {
  return normalizeInput(text).replace(/[\s\p{Pd}]/gu, '');
}
