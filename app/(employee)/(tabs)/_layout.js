export { EmployeeTabsLayout as default } from '../../../screens/navigation/TabLayouts';
