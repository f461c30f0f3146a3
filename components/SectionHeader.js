import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { Text } from './Text';

export function SectionHeader({ title, value, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text variant="label" tone="secondary" role="heading">
        {title}
      </Text>
      {value !== undefined && (
        <Text variant="label" tone="secondary" align="right" isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
