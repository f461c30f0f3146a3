export { OrganisationScreen as default } from '../../screens/admin/OrganisationScreen';
