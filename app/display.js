export { DisplayScreen as default } from '../screens/display/DisplayScreen';
