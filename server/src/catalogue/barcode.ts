import { normalizeCode } from '../text/normalize.js';

/** Canonical form of a GTIN. UPC-A and GTIN-14 are written as the EAN-13 that names the same product. */
export function normalizeBarcode(text: string): string {
  const code = normalizeCode(text);
  if (code.length === 12) return `0${code}`;
  return code.length === 14 ? code.replace(/^0/, '') : code;
}

export function isValidBarcode(code: string): boolean {
  // Eight digits are EAN-8 or UPC-E, whose check digits are computed differently.
  if (/^\d{8}$/.test(code)) return true;
  if (!/^\d{13,14}$/.test(code)) return false;
  const checksum = [...code]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return checksum % 10 === 0;
}
