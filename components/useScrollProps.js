import { use, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { COLUMN_STYLE, SPACING } from '../constants/layout';
import { BottomInsetContext, OverflowPropsContext } from '../contexts/ScreenContext';
import { useTheme } from '../hooks/theme';

/**
 * Returns the props of a scroll view or list inside a Screen. The spinner follows the promise of
 * `onRefresh`, so a background refetch does not move the content.
 */
export function useScrollProps({ onRefresh } = {}) {
  const { colors } = useTheme();
  const bottomInset = use(BottomInsetContext);
  const overflowProps = use(OverflowPropsContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    ...overflowProps,
    contentContainerStyle: [styles.content, { paddingBottom: bottomInset + SPACING.lg }],
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.textSecondary}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, paddingTop: SPACING.xs },
});
