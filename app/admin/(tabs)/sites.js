export { SitesScreen as default } from '../../../screens/admin/SitesScreen';
