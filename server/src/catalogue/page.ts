import { CATEGORY_MOTIFS } from '../drafting/category-motifs.js';
import { html, type Html } from '../http/html.js';
import { formatMoney } from '../money/format.js';
import type { Locale } from '../text/locales.js';
import { PAGE_TEXTS } from './page-texts.js';
import type { CatalogueStore, Item, ItemQuery } from './schemas.js';

interface CataloguePage {
  locale: Locale;
  store: CatalogueStore;
  categoryNames: string[];
  query: ItemQuery;
  items: Item[];
  nextCursor: string | null;
}

function createLink(locale: Locale, parameters: Partial<Omit<ItemQuery, 'limit'>> = {}): string {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams([['lang', locale], ...entries])}`;
}

function renderCategoryLinks({ locale, categoryNames, query }: CataloguePage) {
  if (categoryNames.length < 2) return '';
  const texts = PAGE_TEXTS[locale];
  const links = [undefined, ...categoryNames].map(
    (category) =>
      html`<a
        class="slant"
        href="${createLink(locale, { category })}"
        aria-current="${String(category === query.category)}"
        >${category === undefined ? texts.all : category || texts.uncategorized}</a
      >`,
  );
  return html`<nav class="categories" aria-label="${texts.categories}">${links}</nav>`;
}

function renderItem(item: Item, locale: Locale) {
  const artwork = item.imageUrl
    ? html`<img class="artwork" src="${item.imageUrl}?size=thumbnail" alt="" loading="lazy" />`
    : html`<svg class="artwork" viewBox="-11 -10 44 44" aria-hidden="true"><use href="#icon" /></svg>`;
  return html`<li class="${item.isSoldOut ? 'sold-out' : ''}">
    ${artwork}
    <div>
      <h3><bdi>${item.name}</bdi></h3>
      <p class="muted"><bdi>${item.description}</bdi></p>
      <p>
        <bdi class="price">${formatMoney(item.price, locale)}</bdi>
        ${item.isSoldOut ? html`<strong>${PAGE_TEXTS[locale].soldOut}</strong>` : ''}
      </p>
    </div>
  </li>`;
}

function renderSections({ locale, items, categoryNames }: CataloguePage) {
  const texts = PAGE_TEXTS[locale];
  if (items.length === 0) {
    return html`<p class="panel">${categoryNames.length > 0 ? texts.noMatches : texts.empty}</p>`;
  }
  const uncategorizedHeading = categoryNames.length > 1 ? texts.uncategorized : texts.all;
  return [...new Set(items.map((item) => item.categoryName))].map(
    (name) =>
      html`<h2 class="banner"><bdi>${name || uncategorizedHeading}</bdi></h2>
        <ul>
          ${items.filter((item) => item.categoryName === name).map((item) => renderItem(item, locale))}
        </ul>`,
  );
}

function renderPageLinks({ locale, query: { query, category, cursor }, nextCursor }: CataloguePage) {
  const texts = PAGE_TEXTS[locale];
  const nextLink = nextCursor && createLink(locale, { query, category, cursor: nextCursor });
  return html`<div class="pages">
    ${cursor || query ? html`<a class="slant secondary" href="${createLink(locale)}">${texts.showAll}</a>` : ''}
    ${nextLink ? html`<a class="slant" rel="next" href="${nextLink}">${texts.nextPage}</a>` : ''}
  </div>`;
}

/** A link to the page's own host stays in the browser, so this one uses the app's URL scheme. */
function renderAppLink(locale: Locale, message: string, appPath: string) {
  return html`<aside class="panel">
    <p>${message}</p>
    <a class="slant" href="perkade://${appPath}">${PAGE_TEXTS[locale].openApp}</a>
  </aside>`;
}

export function renderCatalogue(page: CataloguePage): Html {
  const { locale, store, query } = page;
  const texts = PAGE_TEXTS[locale];
  const { hue, iconPaths } = CATEGORY_MOTIFS[store.category];
  return html`<a class="app-link" href="perkade://c/${store.qrSlug}">${texts.openApp}</a>
    <div class="store">
      <h1><bdi>${store.brandName}</bdi></h1>
      ${store.logoUrl ? html`<img src="${store.logoUrl}?size=thumbnail" alt="" width="64" height="64" />` : ''}
    </div>
    <p><bdi>${store.name}</bdi></p>
    <p class="muted"><bdi>${store.address}</bdi></p>
    <form role="search">
      <input type="hidden" name="lang" value="${locale}" />
      <input
        type="search"
        name="query"
        value="${query.query}"
        maxlength="120"
        placeholder="${texts.searchHint}"
        aria-label="${texts.search}"
      />
      <button class="slant">${texts.search}</button>
    </form>
    ${renderCategoryLinks(page)}
    <svg width="0" height="0" display="block" aria-hidden="true">
      <path id="icon" d="${iconPaths.slice(0, 1)}" />
    </svg>
    <div style="--hue: ${hue}">${renderSections(page)}</div>
    ${renderPageLinks(page)} ${renderAppLink(locale, texts.appPitch, `c/${store.qrSlug}`)}`;
}

export function renderUnavailable(locale: Locale, title: string, message: string): Html {
  return html`<h1>${title}</h1>
    ${renderAppLink(locale, message, '')}`;
}
