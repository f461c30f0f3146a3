export { InviteScreen as default } from '../../screens/admin/InviteScreen';
