export { TimesheetsScreen as default } from '../../screens/admin/TimesheetsScreen';
