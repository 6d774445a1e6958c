import { normalizeInput } from './text';

const STORE_CODE_PATTERN = /(?:^|\/c\/)([0-9a-f]{12})\/?(?:[?#].*)?$/;

/** The qrSlug in a scanned or pasted catalogue link, or in a code typed in groups; null for anything else. */
export function parseStoreCode(text: string): string | null {
  const compactText = normalizeInput(text).toLowerCase().replace(/[\s-]/g, '');
  return STORE_CODE_PATTERN.exec(compactText)?.[1] ?? null;
}

/** "3FA9 0C12 77B4", as printed under the QR code. */
export function formatStoreCode(qrSlug: string): string {
  return qrSlug.toUpperCase().replace(/.{4}(?=.)/g, '$& ');
}
