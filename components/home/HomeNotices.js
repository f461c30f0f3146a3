import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '..';
import { useMe } from '../../hooks/account';
import { useOpenRequests } from '../../hooks/corrections';
import { useFormat } from '../../hooks/format';
import { useOpenHistory } from '../../hooks/history';
import { useRuntime, useSession, useUnsentCount } from '../../hooks/runtime';
import { addDaysToDate } from '../../utils/period';
import { getDayProblem } from '../../utils/recordStatus';

const PROBLEM_NOTICE_DAY_COUNT = 7;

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
    openHistory();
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

/** Points to the latest recent day with time that is not counted and not yet asked for. */
export function ProblemNotice({ days, today }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openHistory = useOpenHistory();
  const openRequests = useOpenRequests(useMe()?.id).data ?? [];
  const earliestDate = addDaysToDate(today, -PROBLEM_NOTICE_DAY_COUNT);
  const day = days
    .filter(
      ({ date }) => date >= earliestDate && !openRequests.some(({ workDate }) => workDate === date),
    )
    .findLast(getDayProblem);
  if (!day) return null;

  return (
    <Banner
      tone="warning"
      title={t(`home:problem.${getDayProblem(day)}`, { date: formatDate(day.date, 'full') })}
      message={t('home:problem.message')}
      onPress={() => openHistory(day.date)}
    />
  );
}
