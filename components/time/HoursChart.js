import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '..';
import { RADIUS, SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { useToday } from '../../hooks/runtime';
import { useTheme, useTimeFills } from '../../hooks/theme';
import { listDates } from '../../utils/period';

const PLOT_HEIGHT = 120;
const MIN_SEGMENT_HEIGHT = 3;
// A scale of at least 8 hours keeps a single short day from looking like a full one.
const MIN_SCALE_MINUTES = 480;
const WEEK_DAY_COUNT = 7;
// With more days than this, a bar would be thinner than the gap beside it.
const MAX_DAY_COUNT = 42;
const LABEL_WIDTH = 32;

const getTotalMinutes = ({ summary }) => summary.workedMinutes + summary.pendingMinutes;

function Bar({ day, scaleMinutes, radius }) {
  const { colors } = useTheme();
  const fills = useTimeFills();
  if (!day || getTotalMinutes(day) === 0) {
    return <View style={[styles.emptyBar, { backgroundColor: colors.border }]} />;
  }
  const { summary, overtimeMinutes } = day;
  const segments = [
    { name: 'pending', minutes: summary.pendingMinutes },
    { name: 'overtime', minutes: overtimeMinutes },
    { name: 'regular', minutes: summary.workedMinutes - overtimeMinutes },
  ].filter(({ minutes }) => minutes > 0);

  return segments.map(({ name, minutes }, index) => (
    <View
      key={name}
      style={[
        fills[name],
        { height: Math.max(MIN_SEGMENT_HEIGHT, (minutes / scaleMinutes) * PLOT_HEIGHT) },
        index === 0 && { borderTopLeftRadius: radius, borderTopRightRadius: radius },
        index === segments.length - 1 && {
          borderBottomLeftRadius: radius,
          borderBottomRightRadius: radius,
        },
      ]}
    />
  ));
}

/** One bar for each date of `range`. `days` are the API's TimesheetDay. */
export function HoursChart({ days, range }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const dates = listDates(range);
  if (dates.length > MAX_DAY_COUNT) return null;

  const isWeek = dates.length <= WEEK_DAY_COUNT;
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(getTotalMinutes));

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('hours:chartLabel')}
      style={[styles.chart, { gap: isWeek ? SPACING.md : 3 }]}
    >
      {dates.map((date, index) => (
        <View key={date} style={styles.column}>
          <View style={styles.plot}>
            <Bar
              day={daysByDate.get(date)}
              scaleMinutes={scaleMinutes}
              radius={isWeek ? RADIUS.badge : 3}
            />
          </View>
          {(isWeek || index % WEEK_DAY_COUNT === 0) && (
            <View style={styles.label}>
              <Text
                variant={date === today ? 'label' : 'detail'}
                tone={date === today ? 'accent' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {formatDate(date, isWeek ? 'weekdayInitial' : 'day')}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: SPACING.xs },
  column: { flex: 1, minWidth: 0, gap: SPACING.sm },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', gap: 1 },
  emptyBar: { height: 4, borderRadius: 2 },
  label: { width: LABEL_WIDTH, alignSelf: 'center' },
});
