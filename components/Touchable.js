import { Platform, Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../hooks/theme';

/** The base of every control: a ripple on Android, reduced opacity elsewhere. */
export function Touchable({ role = 'button', isDisabled = false, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the border radius.
  touchable: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
