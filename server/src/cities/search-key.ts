import { splitFoldedWords } from '../text/search.js';

/** Separate from `names.ts`, so that the API process does not load the name data and conversion tables. */
export function createCitySearchKey(name: string): string {
  return splitFoldedWords(name).join(' ');
}
