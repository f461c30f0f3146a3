import { useCallback, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '../constants/layout';
import { RegisterFieldContext } from '../contexts/ScreenContext';

function measureBottom(view) {
  return new Promise((resolve) => {
    view.measureInWindow((_x, y, _width, height) => resolve(y + height));
  });
}

/**
 * A ScrollView that keeps its focused Input in view. KeyboardAvoidingView only makes it shorter,
 * which on iOS leaves a field near the bottom hidden behind the footer or the keyboard.
 */
export function InputScrollView({ ref, onLayout, onScroll, ...props }) {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current);

  const revealField = useCallback(async () => {
    if (!focusedFieldRef.current) return;
    const views = [focusedFieldRef.current, scrollViewRef.current.getNativeScrollRef()];
    const [fieldBottom, visibleBottom] = await Promise.all(views.map(measureBottom));
    const hiddenHeight = fieldBottom + SPACING.md - visibleBottom;
    if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: offsetRef.current + hiddenHeight });
  }, []);

  const registerField = useCallback(
    (field) => {
      focusedFieldRef.current = field;
      revealField();
      return () => {
        if (focusedFieldRef.current === field) focusedFieldRef.current = null;
      };
    },
    [revealField],
  );

  function handleLayout(event) {
    onLayout?.(event);
    revealField();
  }

  function handleScroll(event) {
    onScroll?.(event);
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return (
    <RegisterFieldContext value={registerField}>
      <ScrollView
        scrollEventThrottle={16}
        {...props}
        ref={scrollViewRef}
        onLayout={handleLayout}
        onScroll={handleScroll}
      />
    </RegisterFieldContext>
  );
}
