import openApiDocument from '../../server/openapi.json';
import { i18n } from '../../src/i18n';
import { LANGUAGES } from '../../src/i18n/languages';
import { resources } from '../../src/i18n/resources';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** `[['wallet.groups.active', 'Active'], …]` */
function listTexts(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, [...path, key]));
}

const getBaseKey = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const listPlaceholders = (text) =>
  [...new Set([...text.matchAll(/\{\{\s*(\w+)/g)].map(([, name]) => name))].sort();

const englishTexts = new Map<string, string>(listTexts(resources.en));
const englishBaseKeys = [...new Set([...englishTexts.keys()].map(getBaseKey))];

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return englishBaseKeys.flatMap((key) =>
    englishTexts.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
  );
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = new Map<string, string>(listTexts(resources[language]));

  test('has every key and plural form', () => {
    expect(listExpectedKeys(language).filter((key) => !texts.get(key)?.trim())).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...texts.keys()].filter((key) => !englishBaseKeys.includes(getBaseKey(key)))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatchedKeys = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(`${getBaseKey(key)}_other`) ?? englishTexts.get(key) ?? '';
      // The forms for exactly zero, one and two may spell the number out. The Russian `one` also covers 21.
      const isCountOptional = /_(zero|one|two)$/.test(key) && language !== 'ru';
      const getRequiredNames = (value) =>
        listPlaceholders(value).filter((name) => !(isCountOptional && name === 'count'));
      return String(getRequiredNames(text)) !== String(getRequiredNames(englishText));
    });
    expect(mismatchedKeys).toEqual([]);
  });
});

describe.each([
  ['errors', openApiDocument.components.schemas.ErrorCode.enum],
  ['fieldErrors', openApiDocument.components.schemas.FieldErrorCode.enum],
])("the server's %s", (section, codes) => {
  const countMessages = (code) =>
    Object.values(resources.en).filter((namespace) =>
      Object.keys(namespace[section] ?? {})
        .map(getBaseKey)
        .includes(code),
    ).length;

  test('each have a message', () => {
    expect(codes.filter((code) => countMessages(code) === 0)).toEqual([]);
  });

  test('have no second message that would hide the first', () => {
    expect(codes.filter((code) => countMessages(code) > 1)).toEqual([]);
  });
});

test('selects all six Arabic plural forms', () => {
  const suffixes = [0, 1, 2, 3, 11, 100].map((count) => i18n.services.pluralResolver.getSuffix('ar', count));
  expect(suffixes).toEqual(['_zero', '_one', '_two', '_few', '_many', '_other']);
});

test('Arabic texts isolate inserted names, whose direction is unknown', () => {
  const unisolatedNamePattern = /(?<!\u2068)\{\{(name|brand|stores?|item|city)\}\}/;
  expect(listTexts(resources.ar).filter(([, text]) => unisolatedNamePattern.test(text))).toEqual([]);
});

test('French texts have no breaking space beside punctuation', () => {
  expect(listTexts(resources.fr).filter(([, text]) => / [:;?!%»]|« /.test(text))).toEqual([]);
});
