import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useControlBackground, useTheme } from '../hooks/theme';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function useButtonAppearance(variant) {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  return {
    primary: { backgroundColor: colors.accent, tone: 'onAccent' },
    secondary: { backgroundColor: controlBackground, borderColor: colors.border, tone: 'primary' },
    soft: { backgroundColor: colors.accentSoft, tone: 'accent' },
    danger: { backgroundColor: colors.errorSoft, tone: 'error' },
    text: { tone: 'accent' },
  }[variant];
}

export function Button({
  title,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = title,
  style,
  ...props
}) {
  const { textColors } = useTheme();
  const { tone, backgroundColor, borderColor } = useButtonAppearance(variant);
  const isCompact = size === 'small' || variant === 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor, borderColor, borderWidth: borderColor ? 1 : 0 },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {/* The label keeps its layout while loading, so the button does not change size. */}
      <View style={[styles.label, isLoading && styles.hidden]}>
        {icon && <InlineIcon name={icon} size={size === 'large' ? 26 : 20} tone={tone} />}
        <Text variant={isCompact ? 'strong' : 'button'} tone={tone} align="center">
          {title}
        </Text>
      </View>
      {isLoading && <ActivityIndicator color={textColors[tone]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  small: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.input },
  regular: { minHeight: SIZE.button },
  large: { minHeight: 68, borderRadius: RADIUS.group },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45 },
});
