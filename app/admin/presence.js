export { PresenceScreen as default } from '../../screens/admin/PresenceScreen';
