import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../utils/duration';
import { useFormat } from './format';
import { useNow } from './runtime';

// A display calls once a minute and the screen refetches as often; the rest allows a missed call.
const CONTACT_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns `{ text, tone }` for a display's `lastContactAt`; undefined means no display. */
export function useDisplayHealth(lastContactAt) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const now = useNow();
  if (!lastContactAt) return { text: t('sites:health.none'), tone: 'secondary' };
  const lastContactMs = Date.parse(lastContactAt);
  if (now - lastContactMs < CONTACT_TIMEOUT_MS) {
    return { text: t('sites:health.online'), tone: 'success' };
  }
  const text = t('sites:health.offline', { time: formatRelativeTime(lastContactMs) });
  return { text, tone: 'warning' };
}
