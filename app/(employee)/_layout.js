export { EmployeeLayout as default } from '../../screens/navigation/EmployeeLayout';
