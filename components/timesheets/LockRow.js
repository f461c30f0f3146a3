import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '..';
import { useFormat } from '../../hooks/format';
import { useSession } from '../../hooks/runtime';
import { getLockState } from '../../utils/reportPeriod';

/** Shows whether `range` is locked, and leads to where it is locked or reopened. */
export function LockRow({ range }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormat();
  const lockedThrough = useSession((session) => session.me?.lockedThrough);
  const state = getLockState(range, lockedThrough);
  return (
    <ListRow
      icon={state === 'locked' ? 'lock-closed' : 'lock-open-outline'}
      tone={state === 'locked' ? 'success' : 'neutral'}
      title={t(`timesheets:lockState.${state}`)}
      subtitle={
        lockedThrough
          ? t('timesheets:lock.lockedThrough', { date: formatDate(lockedThrough) })
          : t('timesheets:lock.nothingLocked')
      }
      onPress={() => router.push({ pathname: '/admin/period-lock', params: range })}
    />
  );
}
