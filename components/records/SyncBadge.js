import { useTranslation } from 'react-i18next';

import { Badge } from '..';
import { getSyncStatus } from '../../utils/recordStatus';

const APPEARANCES = {
  sending: { tone: 'accent', icon: 'arrow-up' },
  savedOffline: { tone: 'warning' },
  sent: { tone: 'neutral', icon: 'checkmark' },
  underReview: { tone: 'warning' },
  rejected: { tone: 'error' },
  voided: { tone: 'neutral' },
  manual: { tone: 'accent', icon: 'pencil' },
  missingExit: { tone: 'warning' },
  missingEntry: { tone: 'warning' },
  longShift: { tone: 'warning' },
};

/** The status of `record`, unless `status` names another. Other props pass through to Badge. */
export function SyncBadge({ record, status = getSyncStatus(record), ...props }) {
  const { t } = useTranslation();
  return <Badge label={t(`records:status.${status}`)} {...APPEARANCES[status]} {...props} />;
}
