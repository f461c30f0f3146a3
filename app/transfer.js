export { TransferScreen as default } from '../screens/auth/TransferScreen';
