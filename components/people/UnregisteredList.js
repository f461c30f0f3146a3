import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, IconButton, ListRow, PagedList, Text } from '..';
import { useConfirmation, useErrorSnackbar, useSnackbar } from '../../hooks/feedback';
import { useDeleteRosterEntry, useUnregisteredPeople } from '../../hooks/roster';
import { NoSearchResults } from './NoSearchResults';

function RosterEntryRow({ entry: { id, fullName: name, email, employeeNo } }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const deletion = useDeleteRosterEntry({
    onSuccess: () => showSnackbar(t('people:unregistered.removed', { name })),
    onError: useErrorSnackbar(),
  });

  async function removeEntry() {
    const isConfirmed = await requestConfirmation({
      title: t('people:unregistered.removeTitle', { name }),
      message: t('people:unregistered.removeMessage'),
      confirmLabel: t('people:unregistered.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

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
          onPress={removeEntry}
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
