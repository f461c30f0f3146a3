import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { useControlBackground, useTheme } from '../../hooks/theme';
import { InlineIcon } from '../Icon';
import { Text } from '../Text';

/** Returns the style of the box that every input and picker shares. */
export function useFieldBoxStyle({ hasError, isFocused }) {
  const { colors } = useTheme();
  const backgroundColor = useControlBackground();
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return [
    styles.box,
    { backgroundColor, borderColor: hasError ? colors.errorText : validBorderColor },
  ];
}

/** Places a label above a control, and its error or hint below. */
export function Field({ ref, label, hint, error, style, children }) {
  return (
    <View ref={ref} style={[styles.field, style]}>
      {label ? (
        <Text variant="label" tone="secondary" style={styles.inset}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={[styles.error, styles.message]}>
          <InlineIcon name="alert-circle" size={16} tone="error" style={styles.errorIcon} />
          <Text variant="detail" tone="error">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" tone="secondary" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: SPACING.xs },
  // Keeps a hint or an error closer to its own control than to the next label.
  message: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  box: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorIcon: { marginTop: 1 },
});
