import { useTranslation } from 'react-i18next';

import { DetailRow, ListGroup } from '..';
import { useFormat } from '../../hooks/format';
import { getUploadDelayMinutes } from '../../utils/recordEvidence';
import { getLocalDate } from '../../utils/timestamp';

// The location wait and the screen lock take up to 90 s, so a shorter delay is no late upload.
const PROMPT_UPLOAD_MINUTES = 2;

const STATUS_TONES = {
  queued: 'warning',
  accepted: 'success',
  flagged: 'warning',
  rejected: 'error',
  voided: 'secondary',
};

function getStatus(record) {
  if (record.isVoided) return 'voided';
  return record.isLongShift ? 'flagged' : (record.serverStatus ?? 'queued');
}

export function RecordFacts({ record }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatElapsedTime } = useFormat();
  const status = getStatus(record);

  function formatArrival() {
    const delayMinutes = getUploadDelayMinutes(record);
    if (Math.abs(delayMinutes) <= PROMPT_UPLOAD_MINUTES) return t('history:record.arrivedAtOnce');
    const delay = formatElapsedTime(Math.abs(delayMinutes));
    return delayMinutes > 0
      ? t('history:record.arrivedLate', { delay })
      : t('history:record.arrivedEarly', { delay });
  }

  return (
    <ListGroup>
      <DetailRow
        label={t('history:record.status')}
        value={t(`history:record.statusName.${status}`)}
        tone={STATUS_TONES[status]}
      />
      <DetailRow
        label={t('history:record.site')}
        value={record.siteName ?? t('history:record.unknownSite')}
      />
      {record.workDate !== getLocalDate(record.scannedAt) && (
        <DetailRow
          label={t('history:record.countsToward')}
          value={formatDate(record.workDate, 'weekdayShort')}
        />
      )}
      {Number.isFinite(record.distanceM) && (
        <DetailRow label={t('history:record.distance')} value={formatDistance(record.distanceM)} />
      )}
      {Number.isFinite(record.accuracyM) && (
        <DetailRow
          label={t('history:record.accuracy')}
          value={t('history:record.accuracyValue', { distance: formatDistance(record.accuracyM) })}
        />
      )}
      {record.receivedAt && !record.isManual && (
        <DetailRow label={t('history:record.arrived')} value={formatArrival()} />
      )}
    </ListGroup>
  );
}
