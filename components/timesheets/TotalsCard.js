import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, DurationFigure, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { useTheme } from '../../hooks/theme';

const BAR_HEIGHT = 8;

/** The API's TimeTotals: worked time, and how regular, overtime and pending time compare. */
export function TotalsCard({ totals, caption }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { colors } = useTheme();
  const parts = [
    { name: 'regular', minutes: totals.regularMinutes, color: colors.accent },
    { name: 'overtime', minutes: totals.overtimeMinutes, color: colors.text },
    { name: 'pending', minutes: totals.pendingMinutes, color: colors.warningText },
  ];
  const nonZeroParts = parts.filter(({ minutes }) => minutes > 0);

  return (
    <Card>
      <View>
        <DurationFigure minutes={totals.workedMinutes} />
        <Text variant="detail" tone="secondary">
          {caption}
        </Text>
      </View>
      {nonZeroParts.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {nonZeroParts.map(({ name, minutes, color }) => (
            <View
              key={name}
              style={[styles.segment, { flexGrow: minutes, backgroundColor: color }]}
            />
          ))}
        </View>
      )}
      <View style={styles.legend}>
        {parts.map(({ name, minutes, color }) => (
          <View
            key={name}
            accessible
            accessibilityLabel={t('timesheets:totals.label', {
              name: t(`timesheets:totals.part.${name}`),
              duration: formatDuration(minutes),
            })}
            style={styles.legendRow}
          >
            <View style={[styles.segment, { backgroundColor: color }]} />
            <Text variant="paragraph" tone="secondary" style={styles.legendName}>
              {t(`timesheets:totals.part.${name}`)}
            </Text>
            <Text variant="strong" tone={minutes > 0 ? 'primary' : 'secondary'} isTabular>
              {formatDuration(minutes)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  legend: { gap: 6 },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  legendName: { flexGrow: 1 },
});
