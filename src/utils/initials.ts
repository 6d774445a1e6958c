/** "Café Jasmin" gives "CJ". Arabic and Chinese names give one character, since two would read as a word. */
export function getInitials(name: string): string {
  const initials = (name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? []).map(
    (word) => Array.from(word)[0],
  );
  return initials.slice(0, /^[\u0600-\u06ff\u3400-\u9fff]/.test(initials[0] ?? '') ? 1 : 2).join('');
}
