/** Users wrote this text, so control characters must not reach the operator's terminal. */
export function quoteText(text: string): string {
  return `"${text.replace(/\p{Cc}+/gu, ' ')}"`;
}
