export { HistoryScreen as default } from '../../../screens/employee/HistoryScreen';
