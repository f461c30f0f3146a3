import { useFocusEffect } from 'expo-router';
import { use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SIZE, SPACING } from '../constants/layout';
import { FeedbackContext } from '../contexts/FeedbackProvider';
import { useTheme } from '../hooks/theme';

/** Pins `children` below a screen's content, and keeps the snackbar from covering them. */
export function ScreenFooter({ isTab, hasDivider, bottomInset, children }) {
  const { colors } = useTheme();
  const { reserveBottomSpace } = use(FeedbackContext);
  const [height, setHeight] = useState(0);
  const reservedHeight = height + SPACING.md + (isTab ? SIZE.tabBar : 0);

  useFocusEffect(
    useCallback(() => reserveBottomSpace(reservedHeight), [reserveBottomSpace, reservedHeight]),
  );

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          marginBottom: bottomInset + SPACING.md,
          borderTopColor: hasDivider ? colors.border : 'transparent',
        },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingTop: SPACING.md },
  column: { ...COLUMN_STYLE, gap: SPACING.sm },
});
