import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../constants/layout';
import { useSelectionFeedback } from '../hooks/feedback';
import { useTheme } from '../hooks/theme';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A header action or a filter chip. The pill is smaller than its touch target. */
export function PillButton({
  title,
  icon,
  isSelected,
  accessibilityLabel = title,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const selectChip = useSelectionFeedback(onPress);
  const isUnselected = isSelected === false;
  const tone = isUnselected ? 'secondary' : 'accent';
  const pillColors = isUnselected
    ? { backgroundColor: colors.card, borderColor: colors.border }
    : { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft };
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={isSelected === undefined ? onPress : selectChip}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <InlineIcon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: SIZE.touchTarget / 2,
  },
  pill: {
    minHeight: SIZE.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: SIZE.touchTarget / 2,
    borderWidth: 1,
  },
});
