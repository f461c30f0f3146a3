import { StyleSheet, View } from 'react-native';

import { Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { useTheme, useTimeFills } from '../../hooks/theme';
import { buildTimeline } from '../../utils/workday';

const TRACK_HEIGHT = 12;

/** Draws a day's shifts on a time axis. Screen readers get the same from the list of records. */
export function Timeline({ shifts }) {
  const { colors } = useTheme();
  const fills = useTimeFills();
  const { formatTime } = useFormat();
  const { labels, segments } = buildTimeline(shifts);
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={[styles.track, { backgroundColor: colors.inset }]}>
        {segments.map(({ id, start, length, isPending }) => (
          <View
            key={id}
            style={[
              styles.segment,
              isPending ? fills.pending : fills.regular,
              { left: `${start * 100}%`, width: `${length * 100}%` },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            tone="secondary"
            isTabular
            maxFontSizeMultiplier={1.4}
          >
            {formatTime(label)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm, marginTop: SPACING.xs },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
  segment: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    minWidth: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
