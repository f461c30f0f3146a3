import { use, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../constants/layout';
import { RegisterSheetContext } from '../contexts/SheetHost';
import { SurfaceContext, ThemeContext } from '../contexts/ThemeContext';
import { useOverflow } from '../hooks/overflow';
import { useTheme } from '../hooks/theme';
import { IconButton } from './IconButton';
import { InputScrollView } from './InputScrollView';
import { Text } from './Text';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;
const DISMISS_DISTANCE = 80;

function useDragToClose(onClose) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => Boolean(onClose) && dy > SPACING.xs,
        onPanResponderMove: (_, { dy }) => offset.set(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          offset.set(withTiming(0));
          if (dy > DISMISS_DISTANCE) onClose();
        },
      }),
    [offset, onClose],
  );
  return { dragStyle, panHandlers };
}

/** Subscribes once: Android calls the newest listener first, which must be the topmost overlay's. */
function useAndroidBackButton(onClose) {
  const handleBackPress = useEffectEvent(() => {
    onClose?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);
}

function SheetPanel({ onClose, title, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const registerSheet = use(RegisterSheetContext);
  const { dragStyle, panHandlers } = useDragToClose(onClose);
  const { isOverflowing, overflowProps } = useOverflow(SPACING.xs);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  const dividerColor = { borderTopColor: isOverflowing ? colors.border : 'transparent' };

  useEffect(() => registerSheet(), [registerSheet]);
  // KeyboardAvoidingView learns only of a keyboard that opens later, so an open one would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBackButton(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { paddingTop: insets.top + SPACING.md }]}
    >
      <Animated.View
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        exiting={FadeOut.duration(EXIT_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(ENTER_DURATION_MS)}
        exiting={SlideOutDown.duration(EXIT_DURATION_MS)}
        style={styles.frame}
      >
        <Animated.View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor: colors.card }, dragStyle]}
        >
          <View {...panHandlers} style={styles.dragArea}>
            {onClose && <View style={[styles.handle, { backgroundColor: colors.border }]} />}
            {title ? (
              <View style={styles.header}>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {onClose && (
                  <IconButton icon="close" label={t('common:action.close')} onPress={onClose} />
                )}
              </View>
            ) : null}
          </View>
          <SurfaceContext value="card">
            <InputScrollView
              {...overflowProps}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !footer && bottomPadding]}
            >
              {children}
            </InputScrollView>
            {footer ? (
              <View style={[styles.footer, dividerColor, bottomPadding]}>{footer}</View>
            ) : null}
          </SurfaceContext>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet; without `onClose` it cannot be dismissed. It is a portal, not a native modal,
 * because iOS cannot present a dialog or a second sheet beside a presented modal.
 */
export function Sheet({ isVisible, ...props }) {
  const theme = useTheme();
  if (!isVisible) return null;
  return (
    <Portal>
      <ThemeContext value={theme}>
        <SheetPanel {...props} />
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1 },
  frame: { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dragArea: { minHeight: SPACING.xxxl, paddingTop: 10 },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3 },
  header: {
    minHeight: 56,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
