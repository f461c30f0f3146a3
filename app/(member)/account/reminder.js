export { ReminderScreen as default } from '../../../screens/settings/ReminderScreen';
