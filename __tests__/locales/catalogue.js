import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { RESOURCES } from '../../locales/i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

export const API_SCHEMAS = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components
  .schemas;

function flattenTexts(group, prefix) {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Returns the `[key, text]` pairs of `language`. A key is `namespace:path`, with its plural suffix. */
export function listTexts(language) {
  return Object.entries(RESOURCES[language]).flatMap(([namespace, group]) =>
    flattenTexts(group, `${namespace}:`),
  );
}

export const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');

/** Returns the keys of `language` as code names them: sorted, and without plural suffixes. */
export function listKeys(language) {
  return [...new Set(listTexts(language).map(([key]) => removePluralSuffix(key)))].sort();
}
