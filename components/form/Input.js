import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { FONT_FAMILY, MAX_FONT_SCALE } from '../../constants/typography';
import { RegisterFieldContext } from '../../contexts/ScreenContext';
import { useTheme } from '../../hooks/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field, useFieldBoxStyle } from './Field';

/** A text input that is not bound to a form. Other props pass through to TextInput. */
export function Input({
  label,
  hint,
  error,
  icon,
  suffix,
  trailing,
  onBlur,
  style,
  inputStyle,
  accessibilityLabel = label,
  ...props
}) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });

  const registerField = use(RegisterFieldContext);
  const fieldRef = useRef(null);

  useEffect(
    () => (isFocused ? registerField?.(fieldRef.current) : undefined),
    [isFocused, registerField],
  );

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error} style={style}>
      <View style={[boxStyle, trailing ? styles.boxWithTrailing : null]}>
        {icon && <Icon name={icon} tone="secondary" />}
        <TextInput
          accessibilityLabel={accessibilityLabel}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE.default}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            { color: colors.text },
            props.multiline && styles.multiline,
            inputStyle,
          ]}
          {...props}
        />
        {suffix ? <Text tone="secondary">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, maxHeight: 180, paddingTop: 14, textAlignVertical: 'top' },
});
