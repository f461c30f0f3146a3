import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '..';
import { useFormat } from '../../hooks/format';
import { DayBadges } from './DayBadges';
import { ShiftTimes } from './ShiftTimes';

/** A list row for the API's TimesheetDay. */
export function DayRow({ day, onPress, dateStyle = 'weekdayDay' }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const { openEntry, workedMinutes } = day.summary;
  const isInProgress = openEntry && workedMinutes === 0;
  return (
    <ListRow
      title={formatDate(day.date, dateStyle)}
      value={isInProgress ? t('history:day.inProgress') : formatDuration(workedMinutes)}
      isValueStrong={workedMinutes > 0}
      badge={day.isLocked && <Badge icon="lock-closed-outline" label={t('hours:locked')} />}
      hasChevron={false}
      onPress={onPress}
    >
      <ShiftTimes summary={day.summary} />
      <DayBadges summary={day.summary} overtimeMinutes={day.overtimeMinutes} />
    </ListRow>
  );
}
