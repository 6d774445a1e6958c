import type { CheerioAPI } from 'cheerio';
import { isRightToLeft, mirrorSpan } from '../layout/lines.js';
import { isPriceText } from '../layout/price-syntax.js';
import { isSizeLabel } from '../layout/vocabulary.js';
import type { TextPage, TextSpan } from '../types.js';

type Node = ReturnType<ReturnType<CheerioAPI['root']>['contents']>[number];
type Element = Extract<Node, { attribs: unknown }>;
type Font = Pick<TextSpan, 'fontSize' | 'fontWeight' | 'fontId'>;

const IGNORED_SELECTOR =
  'head, script, style, noscript, template, svg, nav, body > footer, select, button, del, s, strike, .sr-only, .screen-reader-text, .visually-hidden';
const INLINE_TAGS = new Set(
  'a abbr b bdi bdo data em font i ins label mark small span strong sub sup time u'.split(' '),
);
const HEADING_FONT_SIZES: Record<string, number> = {
  h1: 2.2,
  h2: 1.8,
  h3: 1.5,
  h4: 1.25,
  h5: 1.2,
  h6: 1.15,
  caption: 1.8,
  summary: 1.8,
};
const BOLD_TAGS = new Set(['b', 'strong', 'dt', 'th']);
const CATEGORY_CLASS_PATTERN =
  /categor\w*([-_]+(title|name|head\w*))?$|[-_]cat$|section[-_]*(title|name|head)/i;
const NAME_CLASS_PATTERN = /name|title|titre|nombre|\bnom\b|bold/i;
const SECONDARY_CLASS_PATTERN = /desc|badge|tag\b|ingredient|allerg|subtitle/i;
/** In ems. Lines are further apart the more elements end and start between them. */
const GAP_PER_BOUNDARY = 0.1;
const CHARACTER_WIDTH = 0.5;

const isElement = (node: Node): node is Element => 'attribs' in node;
const isText = (node: Node) => node.nodeType === 3;

function getText(node: Node): string {
  if (isElement(node)) return node.children.map(getText).join('');
  return isText(node) && 'data' in node ? node.data : '';
}

/** Stylesheets are not fetched, so the font is inferred from the tag and from conventional class names. */
function inferFont(element: Element, parentFont: Font): Font {
  const classNames = (element.attribs.class ?? '').split(/\s+/);
  const hasClass = (pattern: RegExp) => classNames.some((className) => pattern.test(className));
  const isLeaf = element.children.filter(isElement).length <= 1;
  const font = { ...parentFont, fontId: `${element.name}.${classNames[0]}` };
  font.fontSize = HEADING_FONT_SIZES[element.name] ?? font.fontSize;
  if (isLeaf && hasClass(CATEGORY_CLASS_PATTERN)) return { ...font, fontSize: Math.max(font.fontSize, 1.8) };
  if (element.name === 'small' || (isLeaf && hasClass(SECONDARY_CLASS_PATTERN)))
    return { ...font, fontSize: 0.85 };
  if (BOLD_TAGS.has(element.name) || (isLeaf && hasClass(NAME_CLASS_PATTERN)))
    return { ...font, fontWeight: 1.8 };
  return font;
}

/** Inline elements that are not part of a sentence are fields of an item, which CSS usually separates. */
function isOwnLine(element: Element, parent: Element): boolean {
  if (!INLINE_TAGS.has(element.name)) return true;
  if (isPriceText(getText(parent))) return false;
  if (element.name === 'small' && !(parent.name in HEADING_FONT_SIZES)) return true;
  const siblings = parent.children.filter((node) => getText(node).trim() !== '');
  const isLeadingName = BOLD_TAGS.has(element.name) && siblings[0] === element;
  const isField =
    isLeadingName ||
    isPriceText(getText(element)) ||
    SECONDARY_CLASS_PATTERN.test(element.attribs.class ?? '');
  return isField || (!(parent.name in HEADING_FONT_SIZES) && !siblings.some(isText));
}

/** Writes each size heading of a table before the prices of its column, as in "Large 4.50". */
function labelTablePrices($: CheerioAPI): void {
  for (const table of $('table')) {
    let sizeLabels: string[] = [];
    for (const row of $(table).find('tr')) {
      const cells = $(row).children().toArray().reverse();
      const texts = cells.map((cell) => getText(cell).trim());
      if (texts.filter(isSizeLabel).length >= 2 && !texts.some(isPriceText)) {
        sizeLabels = texts.map((text) => (isSizeLabel(text) ? text : ''));
        $(cells.filter((_, index) => sizeLabels[index])).remove();
        continue;
      }
      for (const [index, cell] of cells.entries()) {
        const text = texts[index] ?? '';
        if (sizeLabels[index] && isPriceText(text)) $(cell).text(`${sizeLabels[index]}: ${text}`);
      }
    }
  }
}

/** Lays the document out as one column of positioned text. It removes the non-content elements from `$`. */
export function layOutHtml($: CheerioAPI): TextPage {
  $(IGNORED_SELECTOR).remove();
  labelTablePrices($);
  const spans: TextSpan[] = [];
  let pendingText = '';
  let y = 0;

  function endLine(font: Font) {
    const text = pendingText.replace(/\s+/g, ' ').trim();
    pendingText = '';
    if (!/[\p{L}\p{N}\p{Sc}]/u.test(text)) return;
    const right = text.length * font.fontSize * CHARACTER_WIDTH;
    spans.push({ ...font, text, left: 0, right, top: y, bottom: y + font.fontSize, confidence: null });
    y += font.fontSize;
  }

  function visitChildren(parent: Element, font: Font) {
    for (const node of parent.children) {
      if (!isElement(node)) pendingText += getText(node);
      else if (node.name === 'sup') {
        const isCents = /\d[.,]?$/.test(pendingText) && /^[.,]?\d{2}$/.test(getText(node));
        if (isCents) pendingText = `${pendingText.replace(/[.,]$/, '')}.${getText(node).slice(-2)}`;
        else if (/\p{Sc}/u.test(getText(node))) pendingText += getText(node);
      } else if (node.name === 'br') endLine(font);
      else if (getText(node).trim() === '') pendingText += ' ';
      else if (isOwnLine(node, parent)) {
        const childFont = inferFont(node, font);
        endLine(font);
        y += GAP_PER_BOUNDARY;
        visitChildren(node, childFont);
        endLine(childFont);
        y += GAP_PER_BOUNDARY;
      } else visitChildren(node, font);
    }
  }

  const bodyFont = { fontSize: 1, fontWeight: 1, fontId: 'body' };
  for (const body of $('body')) visitChildren(body, bodyFont);
  endLine(bodyFont);
  return isRightToLeft(spans.map((span) => span.text).join('')) ? spans.map(mirrorSpan) : spans;
}
