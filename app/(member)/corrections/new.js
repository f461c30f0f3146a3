export { NewCorrectionScreen as default } from '../../../screens/member/NewCorrectionScreen';
