import type { TextSpan } from '../types.js';
import type { Entry } from './entries.js';
import type { RowPrice } from './rows.js';
import { isUpperCase } from './typography.js';
import { isNonItemText, isSizeLabel, splitTrailingSize } from './vocabulary.js';

/** A longer text is a paragraph that happens to end in a number. */
const MAX_NAME_LENGTH = 120;

const LONG_NAME_LENGTH = 50;
/** Footnote marks such as "(2)" or "(a, c, 11)". */
const ALLERGEN_PATTERN = /\s*\((?:\d{1,2}|[a-z]{1,2})(?:\s?[,.]\s?(?:\d{1,2}|[a-z]{1,2}))*\)/giu;
const ITEM_NUMBER_PATTERN = /^(?:[#№]\s?)?\d{1,3}[a-z]?(?:[.)、]\s*|\s-\s)(?=\p{L})/u;

interface NamedPrice {
  name: string;
  description: string | null;
  price: RowPrice['cell'];
  /** The entry has several prices and the menu does not say which size this one is. */
  hasUnknownSize: boolean;
}

export function cleanText(text: string): string {
  return text
    .replace(ALLERGEN_PATTERN, '')
    .replace(/\*/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}\p{N}(„“«"¡¿]+|[\s,:;|/+_=~·•–—-]+$/gu, '')
    .replace(/(?<=\p{L}{2}|\s)\.+$/u, '')
    .trim();
}

function joinLines(lines: TextSpan[]): string {
  return lines.map((line) => line.text.replace(/^[-–•]\s*/, '')).join(' ');
}

/** Splits a line that holds both, as in "BURGER with fries, salad" or "Burger: fries, salad". */
function splitInlineDescription(text: string): [name: string, description: string] {
  const [, capitals = '', rest = ''] =
    /^([^\p{Ll}]{6,}?)[\s:–-]+(\(?\p{Lu}?\p{Ll}.{5,}|[(\d].*\p{Ll}{4}.*)$/u.exec(text) ?? [];
  if (isUpperCase(capitals)) return [capitals, rest];
  const [, name = '', description = ''] = /^(.{3,}?)(?:\s?:\s|\s[-–—|]\s|\s(?=\())(.+)$/u.exec(text) ?? [];
  const isPhrase = /^\p{L}.*(?:[,،]|\s\p{Ll}{4})/u.test(description);
  const isDescription = text.length > LONG_NAME_LENGTH || isPhrase || /[,،].*[,،]/.test(description);
  return name && isDescription ? [name, description] : [text, ''];
}

/** Sizes listed in the text in the order of the prices, as in "0,25 l / 0,75 l". */
function findListedSizes(entry: Entry): string[] {
  const texts = [...entry.descriptionLines.map((line) => line.text), entry.prices[0]?.sizeLabel ?? ''];
  const lists = texts.map((text) => text.split(/\s*[/|]\s*|\s(?:or|ou|oder|o)\s/u));
  return lists.find((sizes) => sizes.length === entry.prices.length && sizes.every(isSizeLabel)) ?? [];
}

/** Names each price of an entry. Several prices are sizes, and each size is an item of its own. */
export function nameEntryPrices(entry: Entry): NamedPrice[] {
  const text = joinLines(entry.nameLines).replace(ITEM_NUMBER_PATTERN, '');
  if (isNonItemText(text)) return [];
  const [fullName, inlineDescription] = splitInlineDescription(cleanText(text));
  const hasSizes = entry.prices.length > 1;
  const firstSize = hasSizes && !entry.prices[0]?.sizeLabel ? splitTrailingSize(fullName) : null;
  const name = cleanText(firstSize?.name ?? fullName);
  if (!/\p{L}.*\p{L}|\p{Script=Han}/u.test(name) || name.length > MAX_NAME_LENGTH) return [];
  const description =
    `${inlineDescription} ${joinLines(entry.descriptionLines.filter((line) => !isSizeLabel(line.text)))}`.trim();
  const listedSizes = findListedSizes(entry);
  return entry.prices.map(({ cell, sizeLabel }, index) => {
    const size = listedSizes[index] ?? sizeLabel ?? (index === 0 ? firstSize?.size : undefined);
    const suffix = size ? cleanText(size.replace(/[()]/g, '')) : index > 0 && String(index + 1);
    return {
      name: suffix ? `${name} (${suffix})` : name,
      description: description || null,
      price: cell,
      hasUnknownSize: !size && index > 0,
    };
  });
}
