export { ApprovalsScreen as default } from '../../../screens/admin/ApprovalsScreen';
