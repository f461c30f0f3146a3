import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appearance = {
  /** Makes the keyboard, the pickers, the tab bar and the window follow the app's theme. */
  apply({ preference, backgroundColor }) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    return setBackgroundColorAsync(backgroundColor);
  },
};
