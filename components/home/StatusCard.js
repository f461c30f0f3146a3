import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, DurationFigure, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { useNow, useSession } from '../../hooks/runtime';
import { getLocalDate } from '../../utils/timestamp';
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

function StatusBadge({ openShift, lastExit, today }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  if (openShift) {
    const time = formatTime(openShift.entry.scannedAt);
    const label =
      openShift.date < today
        ? t('home:status.inSinceYesterday', { time })
        : t('home:status.in', { time });
    return <Badge tone="success" icon="ellipse" label={label} />;
  }
  const hasLeftToday = lastExit && getLocalDate(lastExit.scannedAt) === today;
  const label = hasLeftToday
    ? t('home:status.outSince', { time: formatTime(lastExit.scannedAt) })
    : t('home:status.out');
  return <Badge icon="ellipse-outline" label={label} />;
}

/** `shifts` are those of the current workday; `lastExit` ends the latest shift, if it has ended. */
export function StatusCard({ shifts, openShift, lastExit, today }) {
  const { t } = useTranslation();
  const isOvernight = openShift && openShift.date < today;
  return (
    <Card>
      <View style={styles.row}>
        <StatusBadge openShift={openShift} lastExit={lastExit} today={today} />
        {openShift?.entry.siteName ? (
          <Text variant="detail" tone="secondary">
            {openShift.entry.siteName}
          </Text>
        ) : null}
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
