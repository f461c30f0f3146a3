import { AUDIT_STYLES } from '../../components/audit/auditStyles';
import audit from '../../locales/en/audit.json';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

const actions = [...FIELD_LIMITS.AuditEntry.action.enum].sort();

test('every audit action of the API has a text', () => {
  expect(Object.keys(audit.action).sort()).toEqual(actions);
});

test('every audit action of the API has an icon', () => {
  expect(Object.keys(AUDIT_STYLES).sort()).toEqual(actions);
});
