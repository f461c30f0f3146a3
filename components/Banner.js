import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/theme';
import { Icon, InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** An inline notice. With `onPress` the whole banner is a button, labelled by `actionLabel`. */
export function Banner({ title, message, tone = 'accent', icon, actionLabel, onPress, style }) {
  const { tones } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'alert'}
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: tones[tone].soft }, style]}
    >
      <InlineIcon name={icon ?? DEFAULT_ICONS[tone]} size={18} tone={tone} style={styles.icon} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="detail" tone={tone}>
            {message}
          </Text>
        ) : null}
        {actionLabel ? (
          <Text variant="label" tone={tone} style={styles.action}>
            {actionLabel}
          </Text>
        ) : null}
      </View>
      {onPress && !actionLabel && <Icon name="chevron-forward" size={18} tone={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
  },
  icon: { alignSelf: 'flex-start', marginTop: 1 },
  texts: { flex: 1, gap: 2 },
  action: { textDecorationLine: 'underline' },
});
