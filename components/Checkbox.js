import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../constants/layout';
import { useTheme } from '../hooks/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }) {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.controlBorder };
  return (
    <View style={[styles.box, boxColors]}>
      {isChecked && <Icon name="checkmark" size={17} tone="onAccent" />}
    </View>
  );
}

export function Checkbox({ label, isChecked, onChange, ...props }) {
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
      {...props}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: SIZE.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.badge,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
