import type { TextSpan } from '../types.js';

/** OCR measures fonts imprecisely, so smaller differences of prominence are not meaningful. */
const PROMINENCE_TOLERANCE = 1.16;

export function isUpperCase(text: string): boolean {
  const upperCaseCount = text.match(/\p{Lu}/gu)?.length ?? 0;
  return upperCaseCount >= 3 && upperCaseCount > 1.5 * (text.match(/\p{Ll}/gu)?.length ?? 0);
}

export function startsInLowerCase(text: string): boolean {
  return /^[^\p{L}\p{N}]*\p{Ll}/u.test(text) && !isUpperCase(text);
}

/** How strongly a line stands out through size, weight and capitals. */
export function getProminence(span: TextSpan): number {
  return span.fontSize * Math.sqrt(span.fontWeight) * (isUpperCase(span.text) ? 1.2 : 1);
}

export function isMoreProminent(first: TextSpan, second: TextSpan): boolean {
  return getProminence(first) > getProminence(second) * PROMINENCE_TOLERANCE;
}

export function isSameStyle(first: TextSpan, second: TextSpan): boolean {
  return first.fontId === second.fontId && !isMoreProminent(first, second) && !isMoreProminent(second, first);
}

/** True for a sentence or a list of ingredients. */
export function isDescriptive(text: string): boolean {
  return (
    startsInLowerCase(text) || text.length > 60 || /[,،、]\s?\D|[\p{Ll}\p{Lo}]{3}[.。!]$|^\(/u.test(text)
  );
}
