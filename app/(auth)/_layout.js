export { StackLayout as default } from '../../screens/navigation/StackLayout';
