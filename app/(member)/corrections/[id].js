export { CorrectionScreen as default } from '../../../screens/member/CorrectionScreen';
