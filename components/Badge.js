import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/theme';
import { InlineIcon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].soft }, style]}>
      {icon && <InlineIcon name={icon} size={13} tone={tone} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
