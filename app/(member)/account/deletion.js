export { DeletionScreen as default } from '../../../screens/settings/DeletionScreen';
