import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, DurationFigure, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { useNow, useSession } from '../../hooks/runtime';
import { includeRunningTime, sumMinutes } from '../../utils/workday';
import { Timeline } from './Timeline';

/** The only part of Home that follows the clock, so a tick re-renders nothing else. */
function RunningTotal({ shifts, caption }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const now = useNow();
  const maxShiftHours = useSession((session) => session.me?.settings.maxShiftHours);
  const runningShifts = includeRunningTime(shifts, { now, maxShiftHours });
  const pendingMinutes = sumMinutes(runningShifts, 'pending');

  return (
    <>
      <View>
        <DurationFigure minutes={sumMinutes(runningShifts, 'worked')} />
        <View style={styles.row}>
          <Text variant="detail" tone="secondary">
            {caption}
          </Text>
          {pendingMinutes > 0 && (
            <Text variant="label" tone="warning">
              {t('home:pending', { duration: formatDuration(pendingMinutes) })}
            </Text>
          )}
        </View>
      </View>
      <Timeline shifts={runningShifts} />
    </>
  );
}

function StatusBadge({ shift, isOvernight }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  if (!shift) return <Badge icon="ellipse-outline" label={t('home:status.out')} />;

  const time = formatTime((shift.exit ?? shift.entry).scannedAt);
  if (shift.exit)
    return <Badge icon="ellipse-outline" label={t('home:status.outSince', { time })} />;
  const label = isOvernight
    ? t('home:status.inSinceYesterday', { time })
    : t('home:status.in', { time });
  return <Badge tone="success" icon="ellipse" label={label} />;
}

/** `shifts` are those of one work date. `currentShift` is the one that is running or ended today. */
export function StatusCard({ shifts, currentShift, isOvernight }) {
  const { t } = useTranslation();
  const siteName = currentShift?.state === 'open' && currentShift.entry.siteName;
  return (
    <Card>
      <View style={styles.row}>
        <StatusBadge shift={currentShift} isOvernight={isOvernight} />
        {siteName && (
          <Text variant="detail" tone="secondary">
            {siteName}
          </Text>
        )}
      </View>
      <RunningTotal
        shifts={shifts}
        caption={isOvernight ? t('home:workedSinceYesterday') : t('home:workedToday')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
