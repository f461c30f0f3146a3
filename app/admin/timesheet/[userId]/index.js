export { TimesheetScreen as default } from '../../../../screens/admin/TimesheetScreen';
