import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionRow, ListGroup } from '..';
import { useFormat } from '../../hooks/format';
import { findShift } from '../../utils/recordDays';
import { findUnreplacedRejection, getShiftProblem } from '../../utils/recordStatus';
import { OpenRequestRow } from '../corrections/OpenRequestRow';
import { RecordRow } from '../records';

/** Returns the route parameters of the correction that `day` needs, or null. */
function getCorrectionParams(day) {
  if (day.shifts.some(getShiftProblem)) return { date: day.date };
  const rejectedRecord = findUnreplacedRejection(day);
  return rejectedRecord ? { date: day.date, recordId: rejectedRecord.id } : null;
}

/**
 * One day of `buildRecordDays`, newest record first, with the way to correct it. An administrator
 * passes the `userId` of the person whose day it is. `openRequest` is the day's open Correction.
 */
export function DayRecords({ day, userId, openRequest, isLocked = false, hasTotal = true }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatDuration, joinDetails } = useFormat();
  const correctionParams = isLocked || openRequest ? null : getCorrectionParams(day);

  function formatTotal() {
    const worked = formatDuration(day.workedMinutes);
    if (day.pendingMinutes === 0) {
      return day.openEntry && day.workedMinutes === 0 ? t('history:day.inProgress') : worked;
    }
    const pending = t('hours:pending', { duration: formatDuration(day.pendingMinutes) });
    return joinDetails(day.workedMinutes > 0 && worked, pending);
  }

  const openCorrectionForm = () =>
    router.push({
      pathname: '/corrections/new',
      params: { ...correctionParams, ...(userId && { userId }) },
    });

  return (
    <ListGroup
      title={formatDate(day.date, 'weekdayDay')}
      value={hasTotal ? formatTotal() : undefined}
    >
      {[...day.records].reverse().map((record) => (
        <RecordRow
          key={record.id}
          record={record}
          isOwn={!userId}
          shift={findShift([day], record.id)}
          onPress={() => router.push(`/records/${record.id}`)}
        />
      ))}
      {openRequest && <OpenRequestRow request={openRequest} />}
      {correctionParams && (
        <ActionRow
          icon="create-outline"
          title={userId ? t('history:day.correctDay') : t('history:day.askForCorrection')}
          hasChevron
          onPress={openCorrectionForm}
        />
      )}
    </ListGroup>
  );
}
