export { StartRedirect as default } from '../screens/navigation/StartRedirect';
