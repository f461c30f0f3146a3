import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { Text } from './Text';

/** A read-only label and value. A value that does not fit beside the label wraps below it. */
export function DetailRow({ label, value, tone, children }) {
  return (
    <View accessible style={styles.row}>
      <Text tone="secondary">{label}</Text>
      {children ?? <Text tone={tone}>{value}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
});
