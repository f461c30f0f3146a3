import { readdirSync } from 'node:fs';

import { RESOURCES } from '../../locales/i18n';
import { LANGUAGE_NAMES } from '../../locales/languages';
import { API_SCHEMAS, listKeys, listTexts, removePluralSuffix } from './catalogue';

const LANGUAGES = Object.keys(RESOURCES);
const englishTexts = new Map(listTexts('en'));

const listPlaceholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const subtractKeys = (keys, otherKeys) => keys.filter((key) => !otherKeys.includes(key));

/** Returns the keys that `language` needs: one per English text, in each of its plural categories. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return listKeys('en').flatMap((key) =>
    englishTexts.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
  );
}

test('the texts, Settings and the API have the same languages', () => {
  expect(Object.keys(LANGUAGE_NAMES)).toEqual(LANGUAGES);
  expect(API_SCHEMAS.Language.enum).toEqual(LANGUAGES);
});

describe.each(LANGUAGES)('%s', (language) => {
  const texts = listTexts(language);
  const actualKeys = texts.map(([key]) => key);

  test('registers every namespace file', () => {
    const registeredFiles = Object.keys(RESOURCES[language]).map((name) => `${name}.json`);

    expect(subtractKeys(readdirSync(`locales/${language}`), registeredFiles)).toEqual(['index.js']);
  });

  test('has no missing key or plural form', () => {
    expect(subtractKeys(listExpectedKeys(language), actualKeys)).toEqual([]);
  });

  test('has no extra key or plural form', () => {
    expect(subtractKeys(actualKeys, listExpectedKeys(language))).toEqual([]);
  });

  test('has no blank text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = texts.filter(([key, text]) => {
      const englishText =
        englishTexts.get(key) ?? englishTexts.get(`${removePluralSuffix(key)}_other`) ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });
});

// Vowel harmony makes a suffix depend on the value: Ayşe’ye, but Burak’a.
test('no Turkish suffix is attached to a placeholder', () => {
  expect(listTexts('tr').filter(([, text]) => /\}\}[’'\p{L}]/u.test(text))).toEqual([]);
});
