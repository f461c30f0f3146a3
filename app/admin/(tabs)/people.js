export { PeopleScreen as default } from '../../../screens/admin/PeopleScreen';
