export { AuditScreen as default } from '../../screens/member/AuditScreen';
