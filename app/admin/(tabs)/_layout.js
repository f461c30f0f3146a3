export { AdminTabsLayout as default } from '../../../screens/navigation/TabLayouts';
