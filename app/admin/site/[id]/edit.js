export { EditSiteScreen as default } from '../../../../screens/admin/EditSiteScreen';
