import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, DurationFigure, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { HoursChart } from './HoursChart';

/** A period's worked, overtime and pending time, above the chart of its `days`. */
export function HoursCard({ totals, days, range, footnote }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const hasOvertime = totals.overtimeMinutes > 0;
  const hasPending = totals.pendingMinutes > 0;

  return (
    <Card>
      <View style={styles.totals}>
        <DurationFigure minutes={totals.workedMinutes} />
        {(hasOvertime || hasPending) && (
          <View style={styles.badges}>
            {hasOvertime && (
              <Badge
                tone="accent"
                label={t('hours:overtime', { duration: formatDuration(totals.overtimeMinutes) })}
              />
            )}
            {hasPending && (
              <Badge
                tone="warning"
                label={t('hours:pending', { duration: formatDuration(totals.pendingMinutes) })}
              />
            )}
          </View>
        )}
      </View>
      <HoursChart days={days} range={range} />
      {footnote ? (
        <Text variant="detail" tone="secondary">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
