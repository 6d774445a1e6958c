import { getLanguage } from '../i18n';
import { isolateDirection } from './text';

const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
/** The no-break space keeps the dot off the start of a line. */
const DOT_SEPARATOR = '\u00a0· ';

/** "350 m · La Marsa". Skips absent parts, and orders the rest in the interface's direction whatever their scripts. */
export function joinDetails(
  details: (string | false | null | undefined)[],
  separator = DOT_SEPARATOR,
): string {
  const parts = details.filter((detail): detail is string => Boolean(detail));
  const isRightToLeft = getLanguage() === 'ar';
  const hasMixedDirections = isRightToLeft || parts.some((part) => ARABIC_SCRIPT_PATTERN.test(part));
  if (parts.length < 2 || !hasMixedDirections) return parts.join(separator);
  const mark = isRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  return mark + parts.map(isolateDirection).join(separator);
}
