import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, EmptyState, ListRow, PagedList } from '..';
import { useFormat } from '../../hooks/format';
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

/** Lists what prevents a lock through the date `through`, or else offers the lock. */
export function BlockerList({ through, header, onLock }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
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
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('timesheets:lock.ready.title')}
          message={t('timesheets:lock.ready.message')}
          actionLabel={t('timesheets:lock.action', { date: formatDate(through) })}
          onAction={onLock}
        />
      }
    />
  );
}
