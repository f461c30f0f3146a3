export { SiteScreen as default } from '../../../../screens/admin/SiteScreen';
