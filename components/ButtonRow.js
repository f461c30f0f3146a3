import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/layout';

const MIN_BUTTON_WIDTH = 112;

/** Lays buttons out at equal width, and stacks them when the font scale leaves no room. */
export function ButtonRow({ children, style }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
