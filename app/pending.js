export { PendingScreen as default } from '../screens/auth/PendingScreen';
