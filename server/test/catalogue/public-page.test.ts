import { load } from 'cheerio';
import { describe, expect, it } from 'vitest';
import { readBody } from '../support/client.js';
import { createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createCatalogue, createNumberedItems, MENU } from './support.js';

const server = useTestServer({
  settings: {
    APPLE_TEAM_ID: 'TEAM123456',
    IOS_BUNDLE_ID: 'com.perkade.app',
    ANDROID_PACKAGE: 'com.perkade.app',
    ANDROID_CERTIFICATE_FINGERPRINT: 'aa:bb, CC:DD',
  },
});

async function loadPage({ store }, search = '', language = 'en') {
  const response = await server.anonymous.get(`/c/${store.qrSlug}${search}`).set('Accept-Language', language);
  return load(response.text);
}

const getTexts = ($, selector) =>
  $(selector)
    .toArray()
    .map((element) => $(element).text());

describe('the public page', () => {
  it('links to a title font for each of three scripts', async () => {
    const $ = await loadPage(await createCatalogue(server, MENU));
    const fontPaths = $('style')
      .text()
      .match(/\/fonts\/[\w.]+/g);
    const responses = await Promise.all(fontPaths.map((path) => server.anonymous.get(path)));
    expect(responses.map(({ type }) => type)).toEqual(['font/woff2', 'font/woff2', 'font/woff2']);
  });

  it('lists the items under their categories', async () => {
    const $ = await loadPage(await createCatalogue(server, MENU));
    expect(getTexts($, 'h2, h3')).toEqual(['Coffee', 'Espresso', 'Latte', 'Mocha', 'Pastries', 'Croissant']);
  });

  it.each([
    ['ar-TN,fr;q=0.8', '', { lang: 'ar', dir: 'rtl' }],
    ['ja,de-AT;q=0.5', '', { lang: 'de', dir: 'ltr' }],
    ['ja', '', { lang: 'en', dir: 'ltr' }],
    ['ar', '?lang=fr', { lang: 'fr', dir: 'ltr' }],
  ])('negotiates the language of "%s" and "%s"', async (language, search, expectedAttributes) => {
    const $ = await loadPage(await createCatalogue(server, MENU), search, language);
    expect($('html').attr()).toEqual(expectedAttributes);
  });

  it('shows markup in partner text and in the search as text', async () => {
    const text = '"><script>x</script>';
    const items = [...MENU, { name: text, description: text, categoryName: text }];
    const catalogue = await createCatalogue(server, items, {
      name: text,
      store: { name: text, address: text },
    });
    const $ = await loadPage(catalogue, `?query=${encodeURIComponent(text)}`);
    expect($('script')).toHaveLength(0);
    expect(getTexts($, 'h1, h2, h3')).toEqual([text, text, text]);
  });

  it('links to the items of one category', async () => {
    const catalogue = await createCatalogue(server, [...MENU, { name: 'Cod', categoryName: 'Fish & chips' }]);
    const link = (await loadPage(catalogue))('.categories a').last().attr('href');
    expect(getTexts(await loadPage(catalogue, link), 'h3')).toEqual(['Cod']);
  });

  it('keeps the search on the next page', async () => {
    const catalogue = await createCatalogue(server, [...createNumberedItems(51), ...MENU]);
    const link = (await loadPage(catalogue, '?query=item'))('[rel=next]').attr('href');
    expect(getTexts(await loadPage(catalogue, link), 'h3')).toEqual(['Item 50']);
  });

  it('explains that a store was removed', async () => {
    const catalogue = await createCatalogue(server, MENU);
    await server.query('UPDATE stores SET closed_at = now() WHERE id = $1', [catalogue.store.id]);
    expect(getTexts(await loadPage(catalogue), 'h1, h3')).toEqual(['This store has left Perkade']);
  });

  it('answers an unknown slug with a page', async () => {
    expect(await server.anonymous.get('/c/unknown')).toMatchObject({ status: 404, type: 'text/html' });
  });
});

describe('visits', () => {
  it('keeps one visit for repeated scans, however the slug is typed', async () => {
    const { store } = await createCatalogue(server, []);
    const buyer = await createUser(server);
    await readBody(buyer.post('/visits', { qrSlug: store.qrSlug }));
    await readBody(buyer.post('/visits', { qrSlug: store.qrSlug.toUpperCase().replace(/..../g, '$& ') }));
    expect(await server.query('SELECT store_id FROM visits WHERE user_id = $1', [buyer.id])).toEqual([
      { store_id: store.id },
    ]);
  });

  it('refuses an unknown slug', async () => {
    const response = await (await createUser(server)).post('/visits', { qrSlug: 'unknown' });
    expect(response.body.code).toBe('not_found');
  });
});

describe('app links', () => {
  it('names the iOS app', async () => {
    const { applinks } = await readBody(server.anonymous.get('/.well-known/apple-app-site-association'));
    expect(applinks.details).toEqual([
      { appIDs: ['TEAM123456.com.perkade.app'], components: [{ '/': '/c/*' }] },
    ]);
  });

  it('names the Android app and each of its certificates', async () => {
    const [{ target }] = await readBody(server.anonymous.get('/.well-known/assetlinks.json'));
    expect(target).toMatchObject({
      package_name: 'com.perkade.app',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });
});
