import { StyleSheet, View } from 'react-native';

import { SIZE } from '../constants/layout';
import { useTheme } from '../hooks/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The `soft` variant is the action of a tab header: a circle as high as the pill beside it. */
export function IconButton({ icon, label, variant = 'plain', tone, isDisabled, style, ...props }) {
  const { colors } = useTheme();
  const isSoft = variant === 'soft';
  return (
    <Touchable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      style={[styles.button, isSoft && styles.softButton, isDisabled && styles.disabled, style]}
      {...props}
    >
      {isSoft ? (
        <View style={[styles.circle, { backgroundColor: colors.accentSoft }]}>
          <Icon name={icon} size={20} tone="accent" />
        </View>
      ) : (
        <Icon name={icon} size={22} tone={tone ?? 'primary'} />
      )}
    </Touchable>
  );
}

const createCircleStyle = (diameter) => ({
  width: diameter,
  height: diameter,
  borderRadius: diameter / 2,
  alignItems: 'center',
  justifyContent: 'center',
});

const styles = StyleSheet.create({
  button: createCircleStyle(SIZE.touchTarget),
  // Aligns the visible circle, not the larger touch target, with the content.
  softButton: { marginHorizontal: (SIZE.pill - SIZE.touchTarget) / 2 },
  circle: createCircleStyle(SIZE.pill),
  disabled: { opacity: 0.3 },
});
