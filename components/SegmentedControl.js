import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useSelectionFeedback } from '../hooks/feedback';
import { useControlBackground, useTheme } from '../hooks/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

/** A single choice among two to four short `options`: `[{ value, label }]`. */
export function SegmentedControl({ options, value, onChange, label, style }) {
  const { colors } = useTheme();
  const selectValue = useSelectionFeedback(onChange);
  const backgroundColor = useControlBackground();

  return (
    <View
      role="tablist"
      accessibilityLabel={label}
      style={[styles.control, { backgroundColor, borderColor: colors.border }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => isSelected || selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.text }]}>
              <Text
                variant="label"
                tone={isSelected ? 'inverse' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.input, borderWidth: 1 },
  target: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    padding: SEGMENT_INSET,
    borderRadius: RADIUS.input,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input - SEGMENT_INSET,
  },
  label: { fontSize: 14 },
});
