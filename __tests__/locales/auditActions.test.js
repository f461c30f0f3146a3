import { AUDIT_STYLES } from '../../components/audit/auditStyles';
import { API_SCHEMAS } from './catalogue';

test('every audit action of the API has an icon', () => {
  expect(Object.keys(AUDIT_STYLES).sort()).toEqual([...API_SCHEMAS.AuditAction.enum].sort());
});
