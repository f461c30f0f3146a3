export { PhoneReplacedScreen as default } from '../screens/auth/PhoneReplacedScreen';
