export { ScanScreen as default } from '../../screens/employee/ScanScreen';
