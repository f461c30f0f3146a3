import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, Button, EmptyState, ListRow, ListSkeleton, PagedList } from '..';
import { useFormat } from '../../hooks/format';
import { useOverview } from '../../hooks/overview';
import { useLockBlockers } from '../../hooks/periodLock';

const getBlockerKey = ({ kind, person, date, correctionId }) =>
  [kind, person.id, date, correctionId].join();

function BlockerRow({ blocker: { kind, person, date, correctionId } }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, joinDetails } = useFormat();
  const href = correctionId
    ? `/corrections/${correctionId}`
    : `/admin/timesheet/${person.id}/${date}`;
  return (
    <ListRow
      leading={<Avatar name={person.fullName} tone="warning" />}
      title={person.fullName}
      subtitle={joinDetails(formatDate(date, 'weekdayShort'), t(`timesheets:lock.blocker.${kind}`))}
      onPress={() => router.push(href)}
    />
  );
}

/** A rejected record is no blocker, but its time is unpaid unless it is accepted before the lock. */
function LockOffer({ through, onLock }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormat();
  const overviewQuery = useOverview();
  const reviewCount = overviewQuery.data?.reviewCount ?? 0;
  const lockLabel = t('timesheets:lock.action', { date: formatDate(through) });

  if (overviewQuery.isLoading) return <ListSkeleton rowCount={2} />;
  if (reviewCount === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('timesheets:lock.ready.title')}
        message={t('timesheets:lock.ready.message')}
        actionLabel={lockLabel}
        onAction={onLock}
      />
    );
  }
  return (
    <EmptyState
      icon="flag-outline"
      tone="warning"
      title={t('timesheets:lock.undecided.title', { count: reviewCount })}
      message={t('timesheets:lock.undecided.message')}
      details={
        <>
          <Button
            title={t('timesheets:lock.undecided.action')}
            onPress={() => router.dismissTo('/admin/flagged?section=records')}
          />
          <Button variant="secondary" title={lockLabel} onPress={() => onLock()} />
        </>
      }
    />
  );
}

/** Lists what prevents a lock through the date `through`, or else offers the lock. */
export function BlockerList({ through, header, onLock }) {
  const { t } = useTranslation();
  const query = useLockBlockers(through);
  const isBlocked = query.data?.pages[0].items.length > 0;
  return (
    <PagedList
      query={query}
      keyExtractor={getBlockerKey}
      renderItem={(blocker) => <BlockerRow blocker={blocker} />}
      header={
        <>
          {header}
          {isBlocked && (
            <Banner
              tone="warning"
              title={t('timesheets:lock.blocked.title')}
              message={t('timesheets:lock.blocked.message')}
            />
          )}
        </>
      }
      empty={<LockOffer through={through} onLock={onLock} />}
    />
  );
}
