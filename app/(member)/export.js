export { ExportScreen as default } from '../../screens/member/ExportScreen';
