import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';

const PULSE_DURATION_MS = 900;
const TITLE_WIDTHS = ['55%', '40%', '62%', '48%'];

function SkeletonBlock({ width = '100%', height = 12, radius = RADIUS.badge }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** Pulses its SkeletonBlock children, and is announced as "Loading". */
function Skeleton({ children, style }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t('common:loading')}
      style={[styles.skeleton, pulseStyle, style]}
    >
      {children}
    </Animated.View>
  );
}

/** The outline of a typical screen: `cardCount` summary cards above `rowCount` list rows. */
export function ListSkeleton({ cardCount = 0, rowCount = 5 }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="55%" height={40} />
          <SkeletonBlock width="80%" />
        </Card>
      ))}
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={RADIUS.tile} />
            <View style={styles.lines}>
              <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <SkeletonBlock width="30%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: {
    height: SIZE.twoLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
