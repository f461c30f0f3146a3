import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const sharing = {
  shareText: (text) => Share.share({ message: text }),
  copyText: (text) => setStringAsync(text),
};
