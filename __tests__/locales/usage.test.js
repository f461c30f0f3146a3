import { RESOURCES } from '../../locales/i18n';
import { readSourceFiles } from '../support/sourceFiles';
import { API_SCHEMAS, listKeys } from './catalogue';

const KEY_LITERAL = new RegExp(
  `(['\`])((?:${Object.keys(RESOURCES.en).join('|')}):\\S.*?)\\1`,
  'g',
);

const source = readSourceFiles()
  .map(({ text }) => text)
  .join('\n');

/** Converts a key literal to a pattern that captures one path segment for each `${…}`. */
function createKeyPattern(literal) {
  const staticParts = literal.split(/\$\{.*?\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${staticParts.join('(\\w+)')}$`);
}

const keys = listKeys('en');
const keyLiterals = [...new Set(Array.from(source.matchAll(KEY_LITERAL), (match) => match[2]))];
const keyPatterns = keyLiterals.map(createKeyPattern);

// A template alone would mark its whole group as used, so each segment must also be a known value.
const knownSegments = new Set([
  ...source.match(/\w+/g),
  ...Object.values(API_SCHEMAS).flatMap((schema) => schema.enum ?? []),
]);

function isKeyUsed(key) {
  return keyPatterns.some((pattern) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every((segment) => knownSegments.has(segment)),
  );
}

test('every key in the code exists', () => {
  const unknownLiterals = keyLiterals.filter(
    (_, index) => !keys.some((key) => keyPatterns[index].test(key)),
  );

  expect(unknownLiterals).toEqual([]);
});

test('every key is used by the code', () => {
  expect(keys.filter((key) => !isKeyUsed(key))).toEqual([]);
});
