import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/theme';

const PULSE = { scale: 1.04, durationMs: 1400 };
const READ = { scale: 0.84, durationMs: 160 };
const SHAKE = { offsets: [-10, 10, -6, 6, 0], durationMs: 60 };
const CORNER_PATH = 'M2 20 V12 A10 10 0 0 1 12 2 H20';
const CORNER_ROTATIONS = [0, 90, 180, 270];

/**
 * Corner marks that pulse while `mode` is 'searching', close in on 'read' and shake on 'error'.
 * Reanimated skips these animations under Reduce Motion.
 */
export function Reticle({ mode }) {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { scale: scale.get() }],
  }));

  useEffect(() => {
    const settle = withTiming(mode === 'read' ? READ.scale : 1, { duration: READ.durationMs });
    const pulse = withRepeat(withTiming(PULSE.scale, { duration: PULSE.durationMs }), -1, true);
    scale.set(mode === 'searching' ? withSequence(settle, pulse) : settle);
    if (mode !== 'error') return;
    const moves = SHAKE.offsets.map((value) => withTiming(value, { duration: SHAKE.durationMs }));
    offset.set(withSequence(...moves));
  }, [mode, offset, scale]);

  const stroke = { searching: colors.onAccent, read: colors.successText, error: colors.errorText };
  return (
    <Animated.View aria-hidden style={[styles.reticle, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        {CORNER_ROTATIONS.map((degrees) => (
          <Path
            key={degrees}
            d={CORNER_PATH}
            transform={`rotate(${degrees} 50 50)`}
            fill="none"
            stroke={stroke[mode]}
            strokeWidth={1.7}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  reticle: { flex: 1, maxHeight: 248, aspectRatio: 1 },
});
