import { useTranslation } from 'react-i18next';

import { Text } from '..';
import { useFormat } from '../../hooks/format';

/** The clock times of each shift of the API's DaySummary, one line each. */
export function ShiftTimes({ summary }) {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormat();

  function formatShift({ entryAt, exitAt }, index) {
    if (entryAt && exitAt) return formatTimeRange(entryAt, exitAt);
    if (exitAt) return t('hours:shift.withoutEntry', { end: formatTime(exitAt) });
    const start = formatTime(entryAt);
    return summary.openEntry && index === summary.shifts.length - 1
      ? t('hours:shift.since', { start })
      : t('hours:shift.withoutExit', { start });
  }

  return summary.shifts.map((shift, index) => (
    <Text key={shift.entryAt ?? shift.exitAt} variant="detail" tone="secondary" isTabular>
      {formatShift(shift, index)}
    </Text>
  ));
}
