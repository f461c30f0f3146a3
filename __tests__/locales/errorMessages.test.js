import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { createI18n } from '../../locales/i18n';

const { schemas } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;
const i18n = createI18n();

test.each(schemas.ErrorCode.enum)('the API error %s has a message', (code) => {
  expect(i18n.exists(`errors:code.${code}`, { count: 2 })).toBe(true);
});
