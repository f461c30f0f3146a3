export { PeriodLockScreen as default } from '../../screens/admin/PeriodLockScreen';
