export { CorrectionsScreen as default } from '../../../screens/member/CorrectionsScreen';
