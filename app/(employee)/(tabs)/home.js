export { HomeScreen as default } from '../../../screens/employee/HomeScreen';
