export { PersonScreen as default } from '../../../screens/admin/PersonScreen';
