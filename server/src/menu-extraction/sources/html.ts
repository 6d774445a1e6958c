import type { CheerioAPI } from 'cheerio';
import { isRightToLeft, mirrorSpan } from '../layout/lines.js';
import { isPriceText } from '../layout/price-syntax.js';
import type { TextPage, TextSpan } from '../types.js';
import { type Element, getText, isElement, isText } from './dom.js';

type Font = Pick<TextSpan, 'fontSize' | 'fontWeight' | 'fontId'>;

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
/** In ems. The gap between two lines grows with the size of the smallest element that holds both. */
const GAP_PER_DOUBLING = 0.22;
const MAX_GAP = 1.05;
const CHARACTER_WIDTH = 0.5;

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

interface Line extends Font {
  text: string;
  /** The elements that hold the line, from the outermost. */
  containers: { lineCount: number }[];
}

function collectLines($: CheerioAPI): Line[] {
  const lines: Line[] = [];
  const containers = [{ lineCount: 0 }];
  let pendingText = '';

  function endLine(font: Font) {
    const text = pendingText.replace(/\s+/g, ' ').trim();
    pendingText = '';
    if (!/[\p{L}\p{N}\p{Sc}]/u.test(text)) return;
    for (const container of containers) container.lineCount++;
    lines.push({ ...font, text, containers: [...containers] });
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
        containers.push({ lineCount: 0 });
        visitChildren(node, childFont);
        endLine(childFont);
        containers.pop();
      } else visitChildren(node, font);
    }
  }

  const bodyFont = { fontSize: 1, fontWeight: 1, fontId: 'body' };
  for (const body of $('body')) visitChildren(body, bodyFont);
  endLine(bodyFont);
  return lines;
}

/** Lays the document out as one column of positioned text. */
export function layOutHtml($: CheerioAPI): TextPage {
  const lines = collectLines($);
  let bottom = 0;
  const spans = lines.map(({ containers, ...line }, lineIndex): TextSpan => {
    const previousContainers = lines[lineIndex - 1]?.containers;
    const sharedContainer = containers.findLast(
      (container, depth) => previousContainers?.[depth] === container,
    );
    const top = bottom + Math.min(MAX_GAP, GAP_PER_DOUBLING * Math.log2(sharedContainer?.lineCount ?? 1));
    bottom = top + line.fontSize;
    return {
      ...line,
      left: 0,
      right: line.text.length * line.fontSize * CHARACTER_WIDTH,
      top,
      bottom,
      confidence: null,
    };
  });
  return isRightToLeft(spans.map((span) => span.text).join('')) ? spans.map(mirrorSpan) : spans;
}
