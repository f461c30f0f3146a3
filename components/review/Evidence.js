import { useTranslation } from 'react-i18next';

import { Text } from '..';
import { useFormat } from '../../hooks/format';
import { useSession } from '../../hooks/runtime';
import { roundToMinutes } from '../../utils/duration';
import {
  ACCURACY_LIMIT_M,
  getReviewReason,
  getUploadDelayMinutes,
} from '../../utils/recordEvidence';

/** Why `record` is in doubt, in plain words. `radiusM` and `shiftStartedAt` come from a Review. */
export function Evidence({ record, radiusM, shiftStartedAt }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElapsedTime, formatRecentDateTime } = useFormat();
  const maxShiftHours = useSession((session) => session.me?.settings.maxShiftHours);
  const reason = getReviewReason(record);

  function describeLongShift() {
    if (!shiftStartedAt) return t('flagged:evidence.long_shift', { limit: maxShiftHours });
    const lengthMs = Date.parse(record.scannedAt) - Date.parse(shiftStartedAt);
    return t('flagged:longShiftSince', {
      length: formatDuration(roundToMinutes(lengthMs)),
      start: formatRecentDateTime(shiftStartedAt),
      limit: maxShiftHours,
    });
  }

  function describeReason() {
    if (reason === 'long_shift') return describeLongShift();
    const values = {
      delay: formatElapsedTime(Math.abs(getUploadDelayMinutes(record))),
      distance: formatDistance(record.distanceM ?? 0),
      accuracy: formatDistance(record.accuracyM ?? 0),
      limit: formatDistance(ACCURACY_LIMIT_M),
    };
    if (reason === 'outside_area' && radiusM) {
      return t('flagged:outsideRadius', { ...values, radius: formatDistance(radiusM) });
    }
    return t(`flagged:evidence.${reason}`, values);
  }

  const sentences = [
    reason && describeReason(),
    record.mocked && reason !== 'mocked_location' && t('flagged:evidence.mocked_location'),
    record.isLongShift && reason !== 'long_shift' && describeLongShift(),
  ].filter(Boolean);

  return sentences.map((sentence) => (
    <Text key={sentence} variant="detail" tone="secondary">
      {sentence}
    </Text>
  ));
}
