import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/layout';
import { useTheme } from '../hooks/theme';
import { Icon } from './Icon';

/** The box of a row that is itself the checkbox. */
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

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.badge,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
