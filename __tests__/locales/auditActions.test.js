import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { AUDIT_STYLES } from '../../components/audit/auditStyles';
import audit from '../../locales/en/audit.json';

const { schemas } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;
const actions = schemas.AuditAction.enum.sort();

test('every audit action of the API has a text', () => {
  expect(Object.keys(audit.action).sort()).toEqual(actions);
});

test('every audit action of the API has an icon', () => {
  expect(Object.keys(AUDIT_STYLES).sort()).toEqual(actions);
});
