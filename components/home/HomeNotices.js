import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '..';
import { useFormat } from '../../hooks/format';
import { useRuntime, useSession, useUnsentCount } from '../../hooks/runtime';
import { addDaysToDate } from '../../utils/period';
import { getShiftProblem } from '../../utils/recordStatus';

const PROBLEM_NOTICE_DAY_COUNT = 7;

function useOpenHistory() {
  const router = useRouter();
  const { filters } = useRuntime();
  return (anchorDate) => {
    filters.setPeriod('history', { unit: 'week', anchorDate });
    router.navigate('/history');
  };
}

/** Says what keeps records on the phone: an expired session, no connection, or damaged storage. */
export function QueueNotices() {
  const { t } = useTranslation();
  const { session, queue, stores } = useRuntime();
  const openHistory = useOpenHistory();
  const isExpired = useSession((state) => state.isExpired);
  const unsentCount = useUnsentCount();
  const unreadableCount = useStore(stores.queue, (state) => state.unreadableKeys.length);

  function handleUnreadablePress() {
    queue.archiveUnreadable();
    openHistory(null);
  }

  return (
    <>
      {isExpired && (
        <Banner
          tone="error"
          icon="lock-closed-outline"
          title={t('home:expired.title')}
          message={t('home:expired.message')}
          onPress={session.requestReauthentication}
        />
      )}
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('home:waiting', { count: unsentCount })}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          title={t('home:unreadable.title', { count: unreadableCount })}
          message={t('home:unreadable.message')}
          actionLabel={t('home:unreadable.action')}
          onPress={handleUnreadablePress}
        />
      )}
    </>
  );
}

/** Points to the latest recent shift whose time is not counted, while it is easy to remember. */
export function ProblemNotice({ days, today }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openHistory = useOpenHistory();
  const earliestDate = addDaysToDate(today, -PROBLEM_NOTICE_DAY_COUNT);
  const shift = days
    .filter((day) => day.date >= earliestDate)
    .flatMap((day) => day.shifts)
    .filter(getShiftProblem)
    .pop();
  if (!shift) return null;

  return (
    <Banner
      tone="warning"
      title={t(`home:problem.${getShiftProblem(shift)}`, { date: formatDate(shift.date, 'full') })}
      message={t('home:problem.message')}
      onPress={() => openHistory(shift.date)}
    />
  );
}
