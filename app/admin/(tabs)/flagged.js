export { FlaggedScreen as default } from '../../../screens/admin/FlaggedScreen';
