export { NewSiteScreen as default } from '../../../screens/admin/NewSiteScreen';
