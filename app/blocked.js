export { BlockedScreen as default } from '../screens/auth/BlockedScreen';
