export { RecordScreen as default } from '../../../screens/member/RecordScreen';
