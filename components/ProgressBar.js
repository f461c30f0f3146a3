import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/theme';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4 } });
