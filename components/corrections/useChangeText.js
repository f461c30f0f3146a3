import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';

/** Returns `getChangeText(summary)`, which names the API's ChangeSummary in one phrase. */
export function useChangeText() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return ({ change, type, scannedAt, originalScannedAt }) =>
    t(`corrections:change.${change.kind}.${type}`, {
      time: formatTime(scannedAt),
      originalTime: originalScannedAt && formatTime(originalScannedAt),
    });
}
