import { StyleSheet } from 'react-native';

import { SIZE } from '../constants/layout';
import { useTheme } from '../hooks/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, variant = 'plain', tone, isDisabled, style, ...props }) {
  const { colors } = useTheme();
  const appearance = {
    plain: { tone: 'primary' },
    soft: { tone: 'accent', backgroundColor: colors.accentSoft },
    primary: { tone: 'onAccent', backgroundColor: colors.accent },
  }[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: appearance.backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={22} tone={tone ?? appearance.tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: SIZE.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
