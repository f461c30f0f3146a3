export { OverviewScreen as default } from '../../../screens/admin/OverviewScreen';
