export { TimesheetDayScreen as default } from '../../../../screens/admin/TimesheetDayScreen';
