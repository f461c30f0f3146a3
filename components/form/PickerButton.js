import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldBoxStyle } from './Field';

/** Looks like an Input, and opens a picker. */
export function PickerButton({ label, hint, error, text, placeholder, icon, onPress, style }) {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={text ?? placeholder}
        onPress={openPicker}
        style={boxStyle}
      >
        <Text variant="paragraph" tone={text ? 'primary' : 'secondary'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon ?? 'chevron-down'} size={18} tone="secondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, fontSize: 16, paddingVertical: SPACING.md } });
