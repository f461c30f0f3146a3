import { useFocusEffect } from 'expo-router';
import { use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SIZE, SPACING } from '../constants/layout';
import { FeedbackContext } from '../contexts/FeedbackProvider';

/** Pins `children` below a screen's content, and keeps the snackbar from covering them. */
export function ScreenFooter({ isTab, bottomInset, children }) {
  const { reserveBottomSpace } = use(FeedbackContext);
  const [height, setHeight] = useState(0);
  const reservedHeight = height + SPACING.md + (isTab ? SIZE.tabBar : 0);

  useFocusEffect(
    useCallback(() => reserveBottomSpace(reservedHeight), [reserveBottomSpace, reservedHeight]),
  );

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { marginBottom: bottomInset + SPACING.md }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...COLUMN_STYLE, gap: SPACING.sm, paddingTop: SPACING.sm },
});
