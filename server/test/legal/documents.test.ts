import { expect, test } from 'vitest';
import { LOCALES } from '../../src/text/locales.js';
import { readBody } from '../support/client.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({
  settings: { OPERATOR_NAME: 'Ben <Salah> & Co', OPERATOR_CONTACT: 'privacy@example.com' },
});

const getDocument = (name, locale) =>
  readBody(server.anonymous.get(`/legal-documents?name=${name}&locale=${locale}`));

test.each(['privacy', 'rules', 'deletion'])('has the same sections of %s in every language', async (name) => {
  const documents = await Promise.all(LOCALES.map((locale) => getDocument(name, locale)));
  expect(new Set(documents.map(({ sections }) => sections.length)).size).toBe(1);
});

test.each([
  ['/privacy', 'privacy'],
  ['/contest-rules', 'rules'],
  ['/delete-account', 'deletion'],
])('shows the text of the app at %s', async (path, name) => {
  const { sections } = await getDocument(name, 'de');
  expect((await server.anonymous.get(`${path}?lang=de`)).text).toContain(sections[0].body);
});

test('names the operator as text', async () => {
  expect((await server.anonymous.get('/privacy')).text).toContain(
    'Ben &lt;Salah&gt; &amp; Co\nprivacy@example.com',
  );
});

test("follows the browser's language and its direction", async () => {
  const { text } = await server.anonymous.get('/privacy').set('Accept-Language', 'ar-TN,fr;q=0.8');
  expect(text).toContain('<html lang="ar" dir="rtl">');
});
