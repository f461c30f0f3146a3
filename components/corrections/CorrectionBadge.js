import { useTranslation } from 'react-i18next';

import { Badge } from '..';

const APPEARANCES = {
  open: { icon: 'hourglass-outline', tone: 'warning' },
  approved: { icon: 'checkmark', tone: 'success' },
  applied: { icon: 'create-outline', tone: 'accent' },
  declined: { icon: 'close', tone: 'error' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

export function CorrectionBadge({ correction }) {
  const { t } = useTranslation();
  const status = correction.isDirect ? 'applied' : correction.status;
  return <Badge {...APPEARANCES[status]} label={t(`corrections:status.${status}`)} />;
}
