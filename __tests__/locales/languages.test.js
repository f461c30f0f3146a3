import { resolveLanguage } from '../../locales/languages';

test.each([
  ['tr', ['de-DE'], 'tr'],
  ['system', ['de-AT', 'en-US'], 'de'],
  ['system', ['fr-FR', 'es-MX'], 'es'],
  ['system', ['ja-JP'], 'en'],
  ['unsupported', ['tr-TR'], 'tr'],
])('the preference %s with the tags %j resolves to %s', (preference, languageTags, expected) => {
  expect(resolveLanguage(preference, languageTags)).toBe(expected);
});
