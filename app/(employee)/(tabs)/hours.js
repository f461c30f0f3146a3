export { HoursScreen as default } from '../../../screens/employee/HoursScreen';
