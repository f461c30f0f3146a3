import { use } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, SPACING } from '../constants/layout';
import {
  BottomInsetContext,
  OverflowPropsContext,
  WorkspaceContext,
} from '../contexts/ScreenContext';
import { useOverflow } from '../hooks/overflow';
import { useTheme } from '../hooks/theme';
import { InputScrollView } from './InputScrollView';
import { ScreenFooter } from './ScreenFooter';
import { BackHeader, TabHeader } from './ScreenHeader';
import { useScrollProps } from './useScrollProps';

function ScrollingBody({ onRefresh, contentStyle, children }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps({ onRefresh });
  return (
    <InputScrollView
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, styles.content, contentStyle]}
    >
      {children}
    </InputScrollView>
  );
}

/** The frame of every screen. Inside a tab navigator it has a large title, elsewhere a back header. */
export function Screen({
  title,
  eyebrow,
  action,
  onBack,
  hasHeader = true,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The content's bottom padding may be cut off without a visible edge.
  const { isOverflowing, overflowProps } = useOverflow(SPACING.lg);
  const isTab = use(WorkspaceContext) !== null;
  // The iOS tab bar overlaps the screen and is part of its safe area. Android's is laid out below.
  const bottomInset = isTab && Platform.OS !== 'ios' ? 0 : insets.bottom;
  const Header = isTab ? TabHeader : BackHeader;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, safeAreaPadding, { backgroundColor: colors.screen }]}
    >
      {hasHeader && <Header title={title} eyebrow={eyebrow} action={action} onBack={onBack} />}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <OverflowPropsContext value={overflowProps}>
          {isScrollable ? (
            <ScrollingBody onRefresh={onRefresh} contentStyle={contentStyle}>
              {children}
            </ScrollingBody>
          ) : (
            <View style={[styles.screen, contentStyle]}>{children}</View>
          )}
        </OverflowPropsContext>
      </BottomInsetContext>
      {footer ? (
        <ScreenFooter isTab={isTab} hasDivider={isOverflowing} bottomInset={bottomInset}>
          {footer}
        </ScreenFooter>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.md },
  toolbar: { ...COLUMN_STYLE, gap: SPACING.sm, paddingVertical: SPACING.xs },
});
