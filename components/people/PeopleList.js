import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, EmptyState, ListRow, PagedList } from '..';
import { useOverview } from '../../hooks/overview';
import { usePeople } from '../../hooks/people';
import { NoSearchResults } from './NoSearchResults';
import { listBadgeKinds, PersonBadge } from './PersonBadge';

function PersonRow({ person }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [badgeKind] = listBadgeKinds(person);
  return (
    <ListRow
      leading={<Avatar name={person.fullName} />}
      title={person.fullName}
      subtitle={t('people:employeeNo', { employeeNo: person.employeeNo })}
      badge={badgeKind && <PersonBadge kind={badgeKind} />}
      onPress={() => router.push(`/admin/person/${person.id}`)}
    />
  );
}

/** `filter` is an API `PeopleFilter`. */
export function PeopleList({ search, filter }) {
  const { t } = useTranslation();
  const router = useRouter();
  const query = usePeople({ search, filter });
  const deletionRequestCount = useOverview().data?.deletionRequestCount;
  const isUnfiltered = filter === 'current' && !search && !query.isPlaceholderData;
  const hasNoColleagues = isUnfiltered && query.data?.pages[0].items.length === 1;

  return (
    <PagedList
      query={query}
      renderItem={(person) => <PersonRow person={person} />}
      header={
        isUnfiltered &&
        deletionRequestCount > 0 && (
          <Banner
            tone="warning"
            icon="trash-outline"
            title={t('people:deletion.notice', { count: deletionRequestCount })}
            onPress={() => router.setParams({ filter: 'deletion_requested' })}
          />
        )
      }
      footer={
        hasNoColleagues && (
          <EmptyState
            icon="people-outline"
            title={t('people:noColleagues.title')}
            message={t('people:noColleagues.message')}
            actionLabel={t('organisation:invite.title')}
            onAction={() => router.push('/admin/invite')}
          />
        )
      }
      empty={
        search ? (
          <NoSearchResults />
        ) : (
          <EmptyState
            icon="people-outline"
            tone="neutral"
            title={t('people:empty.title')}
            message={t(`people:empty.message.${filter}`, { defaultValue: '' })}
          />
        )
      }
    />
  );
}
