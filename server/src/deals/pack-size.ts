import { foldText } from '../text/search.js';

export const PACK_UNITS = ['gram', 'millilitre', 'piece'] as const;

export interface PackSize {
  amount: number;
  unit: (typeof PACK_UNITS)[number];
}

/** The spellings of each unit, as `foldText` returns them. */
const MEASURE_SPELLINGS: [PackSize, string][] = [
  [{ amount: 1, unit: 'gram' }, 'g gr gram grams gramm grammes gramos г гр грамм غ غم غرام جم جرام 克'],
  [{ amount: 1000, unit: 'gram' }, 'kg kilo kilos кг كغ كجم كلغ كيلو 千克 公斤'],
  [{ amount: 500, unit: 'gram' }, '斤'],
  [{ amount: 28.35, unit: 'gram' }, 'oz'],
  [{ amount: 453.59, unit: 'gram' }, 'lb lbs'],
  [{ amount: 1, unit: 'millilitre' }, 'ml мл مل 毫升'],
  [{ amount: 10, unit: 'millilitre' }, 'cl صل'],
  [{ amount: 1000, unit: 'millilitre' }, 'l litre litres liter liters litro litros л литр литра ل لتر 升'],
];
const MEASURES = new Map(
  MEASURE_SPELLINGS.flatMap(([size, spellings]) => spellings.split(' ').map((word) => [word, size] as const)),
);
const COUNT_WORDS =
  'pack pk pc pcs piece pieces ct unites unidades uds stuck stk st er-pack erpack er шт штук قطع قطعه حبه حبات 个装 个 只装 只 瓶装 瓶 罐 枚 片';

const WORD_START = String.raw`(?<![a-zа-яء-ي\d])`;
const WORD_END = String.raw`(?![a-zа-яء-ي\d])`;
const MEASURE_PATTERN = new RegExp(
  String.raw`(?:(\d{1,3})\s?[x×х*]\s?)?(?<!\d)(\d{1,5}(?:[.,٫]\d{1,3})?)\s?(${[...MEASURES.keys()].join('|')})(?:\s?[x×х*]\s?(\d{1,3}))?${WORD_END}`,
  'u',
);
const COUNT_PATTERN = new RegExp(
  [
    String.raw`${WORD_START}(?:(?:pack|box|set|lot|boite|paquet|caja|paquete) (?:of|de) |[x×х]\s?)(\d{1,4})${WORD_END}`,
    String.raw`${WORD_START}(\d{1,4})[\s-]?(?:${COUNT_WORDS.replaceAll(' ', '|')}|[x×х])${WORD_END}`,
  ].join('|'),
  'u',
);

/** Splits a product name into its pack size ("6 x 33 cl", "500 г", "12-pack") and the remaining folded text. */
export function extractPackSize(name: string): { packSize: PackSize | null; remainder: string } {
  const text = foldText(name);
  const [, leadingCount, value = '', spelling = '', trailingCount] = MEASURE_PATTERN.exec(text) ?? [];
  const textWithoutMeasure = text.replace(MEASURE_PATTERN, ' ');
  const [, countAfterWord, countBeforeWord] = COUNT_PATTERN.exec(textWithoutMeasure) ?? [];
  const remainder = textWithoutMeasure.replace(COUNT_PATTERN, ' ');

  const countText = leadingCount ?? trailingCount ?? countAfterWord ?? countBeforeWord;
  const measure = MEASURES.get(spelling);
  const amount = measure
    ? Math.round(Number(value.replace(/[,٫]/, '.')) * measure.amount * Number(countText ?? 1))
    : Number(countText ?? 0);
  return { packSize: amount > 0 ? { amount, unit: measure?.unit ?? 'piece' } : null, remainder };
}
