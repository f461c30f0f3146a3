import { useTranslation } from 'react-i18next';

import { Badge } from '..';
import { getReviewReason } from '../../utils/recordEvidence';

export function ReasonBadge({ record }) {
  const { t } = useTranslation();
  const isSettled = record.serverStatus === 'accepted' && !record.isLongShift;
  const unsettledTone = record.serverStatus === 'rejected' ? 'error' : 'warning';
  return (
    <Badge
      icon="alert-circle"
      tone={isSettled ? 'neutral' : unsettledTone}
      label={t(`records:reason.${getReviewReason(record)}`)}
    />
  );
}
