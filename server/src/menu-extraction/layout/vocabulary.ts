/** Words of the seven interface languages that tell what a number or a short line on a menu means. */

function createAlternation(words: string): string {
  const alternatives = words
    .trim()
    .split(/\s+/)
    .sort((first, second) => second.length - first.length);
  return `(?:${alternatives.join('|').replaceAll('.', '\\.').replaceAll('_', ' ')})`;
}

/** Regular expression sources, for patterns with the `i` and `u` flags. */
export const CURRENCY_SOURCE = `(?:\\p{Sc}|${createAlternation(`
  eur euro euros usd gbp chf fr. cad mxn pesos tnd dt dinar dinars mad dh dhs dzd da egp le l.e l.e. sar sr aed qar qr
  kwd kd bhd bd omr ro jod jd iqd lyd rub руб руб. рублей р р. rmb cny 元 块 kr kr. kč zł lei
  د.ت دت د دينار د.ك د.ب د.ع د.ا د.إ د.م د.م. درهم دج د.ج ريال ر.س رس ر.ق ر.ع جنيه جنية ج ج.م ل.د
`)}(?!\\p{L}))`;

export const UNIT_SOURCE = `(?:[%°"″]|${createAlternation(`
  g gr grs kg mg ml cl dl l lt ltr liter litre litres litro litros oz lb lbs cm inch pc pcs piece pieces pièce pièces
  stk stück pz pzas piezas kcal cal min h uhr am pm ans years jahre años boule boules scoop scoops kugel kugeln bola bolas
  г гр кг мл л см шт ккал мин غ غم جم جرام غرام كغ كيلو مل لتر قطع قطعة حبة حبات 克 毫升 升 寸 两 个 只
`)}(?!\\p{L}))`;

const SIZE_WORD_SOURCE = createAlternation(`
  xs s m l xl xxl sm med lg reg small medium large regular single double half full whole glass bottle pint pitcher cup bowl
  petit petite moyen moyenne grand grande simple verre bouteille pichet carafe demi pinte junior senior
  klein mittel groß gross glas flasche doppio chico chica pequeño pequeña mediano mediana copa botella jarra tapa media ración
  маленький средний большой мал сред бол бокал бутылка صغير صغيرة وسط متوسط كبير كبيرة عائلي سنجل دبل
  小 中 大 小杯 中杯 大杯 小份 中份 大份
`);
const QUANTITY_SOURCE = `(?:\\d+(?:[.,/⁄]\\d+)?\\s?${UNIT_SOURCE}|0[.,]\\d+)`;
const SIZE_SOURCE = `(?:${SIZE_WORD_SOURCE}|${QUANTITY_SOURCE})(?: ${QUANTITY_SOURCE})?`;
const SIZE_LABEL_PATTERN = new RegExp(`^\\(?${SIZE_SOURCE}(?: ?/ ?${SIZE_SOURCE})*[.*:)'’"]*$`, 'iu');
const TRAILING_SIZE_PATTERN = new RegExp(
  `^(.*\\p{L}.*?)[\\s:,–-]+(${SIZE_WORD_SOURCE}|${QUANTITY_SOURCE})[.:]?$`,
  'iu',
);

const CONNECTOR_SOURCE = createAlternation(`
  with and or in on of & + avec et ou de du des au aux à la le sur mit und oder vom von auf an con y en del al с со и из в на مع و
`);
const ENDS_WITH_CONNECTOR_PATTERN = new RegExp(
  `(?:[,-]|\\s${CONNECTOR_SOURCE.replace('|+', '|\\+')})$`,
  'iu',
);

const CONTACT_PATTERN =
  /www\.|\d{3}-\d{4}|https?:|@|\.com\b|©|(?<!\p{L})(?:t[eé]l|telefon|teléfono|téléphone|phone|fax|whatsapp|page|seite|página|since|depuis|seit|тел|стр|هاتف|جوال|واتساب)(?!\p{L})|电话/iu;
const SURCHARGE_PATTERN = /^\W*(?:add|ajoutez|añade|agrega|aufpreis|aufschlag)\s/iu;

const PRICE_CAPTION_PATTERN = new RegExp(
  `^${createAlternation(`
  price from starting_at prix dès à_partir_de preis ab precio desde цена от السعر سعر 价格 售价
`)}$`,
  'iu',
);

/** True for the words that introduce a price, such as "Price" and "from". */
export function isPriceCaption(text: string): boolean {
  return PRICE_CAPTION_PATTERN.test(text);
}

/** True for "Large", "33 cl", "0,4" and the like. */
export function isSizeLabel(text: string): boolean {
  return SIZE_LABEL_PATTERN.test(text);
}

/** Splits "Latte small" into the name and the size label. */
export function splitTrailingSize(text: string): { name: string; size: string } | null {
  const [, name, size] = TRAILING_SIZE_PATTERN.exec(text) ?? [];
  return name && size ? { name, size } : null;
}

export function endsWithConnector(text: string): boolean {
  return ENDS_WITH_CONNECTOR_PATTERN.test(text);
}

/** True for contact details, page numbers and surcharges, which have numbers but are not items. */
export function isNonItemText(text: string): boolean {
  return CONTACT_PATTERN.test(text) || SURCHARGE_PATTERN.test(text);
}
