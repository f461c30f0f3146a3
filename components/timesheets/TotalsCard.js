import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, DurationFigure, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { useTimeFills } from '../../hooks/theme';

const BAR_HEIGHT = 10;

/** The API's TimeTotals: worked time, and how regular, overtime and pending time compare. */
export function TotalsCard({ totals, caption }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const fills = useTimeFills();
  const parts = [
    { name: 'regular', minutes: totals.regularMinutes },
    { name: 'overtime', minutes: totals.overtimeMinutes },
    { name: 'pending', minutes: totals.pendingMinutes },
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
          {nonZeroParts.map(({ name, minutes }) => (
            <View key={name} style={[styles.segment, fills[name], { flexGrow: minutes }]} />
          ))}
        </View>
      )}
      <View style={styles.legend}>
        {parts.map(({ name, minutes }) => (
          <View
            key={name}
            accessible
            accessibilityLabel={t('timesheets:totals.label', {
              name: t(`timesheets:totals.part.${name}`),
              duration: formatDuration(minutes),
            })}
            style={styles.legendRow}
          >
            <View style={[styles.segment, fills[name]]} />
            <Text variant="paragraph" tone="secondary">
              {t(`timesheets:totals.part.${name}`)}
            </Text>
            <Text
              style={styles.legendValue}
              variant="strong"
              tone={minutes > 0 ? 'primary' : 'secondary'}
              isTabular
            >
              {formatDuration(minutes)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  legend: { gap: 6 },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  legendValue: { marginLeft: 'auto' },
});
