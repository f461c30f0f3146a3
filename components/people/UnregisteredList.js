import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, IconButton, ListRow, PagedList, Text } from '..';
import { useDeleteRosterEntry, useUnregisteredPeople } from '../../hooks/roster';
import { NoSearchResults } from './NoSearchResults';

function RosterEntryRow({ entry }) {
  const { t } = useTranslation();
  const deletion = useDeleteRosterEntry(entry);
  const { fullName: name, email, employeeNo } = entry;

  return (
    <ListRow
      title={name}
      subtitle={email}
      trailing={
        <IconButton
          icon="trash-outline"
          tone="secondary"
          label={t('people:unregistered.removeLabel', { name })}
          isDisabled={deletion.isPending}
          onPress={() => deletion.confirmAndSend()}
        />
      }
    >
      <Text variant="detail" tone="secondary">
        {t('people:employeeNo', { employeeNo })}
      </Text>
    </ListRow>
  );
}

/** The roster entries whose e-mail address has no account. */
export function UnregisteredList({ search }) {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useUnregisteredPeople({ search });
  return (
    <PagedList
      query={query}
      renderItem={(entry) => <RosterEntryRow entry={entry} />}
      header={
        query.data?.pages[0].items.length > 0 && (
          <Banner
            icon="person-add-outline"
            message={t('people:unregistered.notice')}
            onPress={() => router.push('/admin/invite')}
          />
        )
      }
      empty={
        search ? (
          <NoSearchResults />
        ) : (
          <EmptyState
            icon="document-text-outline"
            title={t('people:unregistered.emptyTitle')}
            message={t('people:unregistered.emptyMessage')}
            actionLabel={t('roster:title')}
            onAction={() => router.push('/admin/roster')}
          />
        )
      }
    />
  );
}
