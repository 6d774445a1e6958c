import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only trusted source text may be passed to the constructor. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value instanceof Html ? value.markup : escapeHtml(String(value));
}

/** Template tag that escapes every interpolated value except nested `Html`. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): Html =>
  new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
