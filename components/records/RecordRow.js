import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '..';
import { useFormat } from '../../hooks/format';
import { getShiftProblem, getSyncStatus } from '../../utils/recordStatus';
import { isCountedRecord } from '../../utils/timesheet';
import { getLocalDate } from '../../utils/timestamp';
import { RecordTypeIcon } from './RecordTypeIcon';
import { SyncBadge } from './SyncBadge';

// On a narrower screen the badge goes under the site, so that the time stays at the right edge.
const MIN_INLINE_BADGE_WIDTH = 360;
// Beside a badge, a longer subtitle would wrap into a narrow column.
const MAX_INLINE_SUBTITLE_LENGTH = 32;

/** Once a record is safely on the server, a problem of its shift is the more useful badge. */
function getRowStatus(record, shift) {
  const status = getSyncStatus(record);
  const isShiftEnd = shift && (shift.exit ?? shift.entry).id === record.id;
  const isSettled = status === 'sent' || status === 'manual';
  return (isShiftEnd && isSettled && getShiftProblem(shift)) || status;
}

/** Under the heading of its work date, an exit after midnight says that it is of the next day. */
export function RecordRow({ record, shift, isGroupedByWorkDate = true, isOwn = true, onPress }) {
  const { t } = useTranslation();
  const { formatTime, joinDetails } = useFormat();
  const isNarrow = useWindowDimensions().width < MIN_INLINE_BADGE_WIDTH;
  const status = getRowStatus(record, shift);
  // "Sent" is about the phone's queue, which only the record's owner has.
  const badge = (isOwn || status !== 'sent') && <SyncBadge status={status} />;
  const hasReason = record.reason && (status === 'rejected' || status === 'underReview');
  const isNextDay = isGroupedByWorkDate && getLocalDate(record.scannedAt) > record.workDate;
  const details = [
    record.isManual && status !== 'manual' && t('records:status.manual'),
    isNextDay && t('records:nextDay'),
    hasReason ? t(`records:reason.${record.reason}`) : !isNextDay && record.siteName,
  ];
  const subtitle = joinDetails(...details);
  const isBadgeInline = !isNarrow && subtitle.length <= MAX_INLINE_SUBTITLE_LENGTH;

  return (
    <ListRow
      leading={<RecordTypeIcon type={record.type} isCounted={isCountedRecord(record)} />}
      title={t(`records:type.${record.type}`)}
      subtitle={subtitle}
      badge={isBadgeInline && badge}
      value={formatTime(record.scannedAt)}
      isValueStrong={isCountedRecord(record)}
      onPress={onPress}
      hasChevron={false}
    >
      {!isBadgeInline && badge}
    </ListRow>
  );
}
