import { expect, test } from 'vitest';
import { readWebPage } from '../../src/menu-extraction/sources/web-page.js';
import { listNamesAndPrices } from './drawn-menus.js';

const readHtml = (html) => readWebPage(Buffer.from(html), undefined, 2);

const DESSERTS = `<h2>Desserts</h2>
<div><h4>Crème brûlée</h4>
<p>Vanille, sucre roux</p>
<span>6,50 €</span></div>
<div><h4>Île flottante</h4>
<p>Caramel, amandes</p>
<span>5 €</span></div>`;

test('reads name, description, category and price', () => {
  expect(readHtml(DESSERTS)[0]).toEqual({
    name: 'Crème brûlée',
    description: 'Vanille, sucre roux',
    categoryName: 'Desserts',
    priceMinor: 650,
    isDoubtful: false,
  });
});

test.each([
  [
    'a meta charset',
    Buffer.from(`<meta charset="windows-1252">${DESSERTS.replaceAll('€', '\x80')}`, 'latin1'),
  ],
  ['a header charset', Buffer.from(DESSERTS.replaceAll('€', '\xa4'), 'latin1'), 'iso-8859-15'],
  ['UTF-16', Buffer.from(`\ufeff${DESSERTS}`, 'utf16le')],
  ['CRLF line ends', Buffer.from(DESSERTS.replaceAll('\n', '\r\n'))],
])('gives the same items with %s', (_label, content, charset = undefined) => {
  expect(readWebPage(content, charset, 2)).toEqual(readHtml(DESSERTS));
});

test('makes an item of each size in a table', () => {
  const items = readHtml(
    '<table><tr><th><th>Small<th>Large<tr><td>Latte<td>3.00<td>4.20<tr><td>Mocha<td>–<td>4.80</table>',
  );
  expect(listNamesAndPrices(items)).toEqual([
    ['Latte (Small)', 300],
    ['Latte (Large)', 420],
    ['Mocha (Large)', 480],
  ]);
});

test('takes the current price of a reduced item', () => {
  const items = readHtml(
    '<li><h3>Linen shirt</h3><span><del>$40</del> <ins>$29<sup>99</sup></ins></span></li>',
  );
  expect(listNamesAndPrices(items)).toEqual([['Linen shirt', 2999]]);
});

test('adds the visible items that JSON-LD omits', () => {
  const data = { '@type': 'MenuItem', name: 'Crème brûlée', offers: { price: '6.50' } };
  const items = readHtml(`<script type="application/ld+json">${JSON.stringify(data)}</script>${DESSERTS}`);
  expect(listNamesAndPrices(items)).toEqual([
    ['Crème brûlée', 650],
    ['Île flottante', 500],
  ]);
});

test('ignores invalid JSON-LD', () => {
  expect(readHtml(`<script type="application/ld+json">{oops</script>${DESSERTS}`)).toHaveLength(2);
});

test.each([
  [
    'a price before the name',
    (name, price) =>
      `<div><div><span>${price}</span></div><div><h3>${name}</h3><p>Tomato, basil</p></div></div>`,
  ],
  [
    'a repeated price',
    (name, price) =>
      `<div><i class="price-top">${price}</i><h3>${name}</h3><p>Tomato, basil</p><p class="price-end">${price}</p></div>`,
  ],
  [
    'a rating',
    (name, price) =>
      `<div><h3>${name}</h3><p class="rating">4.8</p><p>Price: ${price}</p><button>Add</button></div>`,
  ],
  [
    'a former price',
    (name, price) => `<div><h3>${name}</h3><span class="old-price">$20</span><span>${price}</span></div>`,
  ],
])('reads cards with %s', (_label, createCard) => {
  const items = readHtml(
    `<h2>Pizzas</h2>${createCard('Margherita', '$9.50')}${createCard('Diavola', '$11')}`,
  );
  expect(listNamesAndPrices(items)).toEqual([
    ['Margherita', 950],
    ['Diavola', 1100],
  ]);
});
