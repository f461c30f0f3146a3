import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  IconButton,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
} from '../../components';
import { AccountChangeSheet } from '../../components/people/AccountChangeSheet';
import { AccountGroup, DeletionRequestCard } from '../../components/people/AccountGroup';
import { DeviceGroup } from '../../components/people/DeviceGroup';
import { EditPersonSheet } from '../../components/people/EditPersonSheet';
import { PersonSummary } from '../../components/people/PersonSummary';
import { usePerson } from '../../hooks/people';

function PersonDetails({ person, devices }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [change, setChange] = useState(null);
  const isDeleted = person.status === 'deleted';
  const isPending = person.status === 'pending';

  return (
    <>
      <PersonSummary person={person} />
      {isDeleted && <Banner tone="neutral" message={t('people:person.deletedNotice')} />}
      {isPending && (
        <Banner
          message={t('people:person.pendingNotice')}
          onPress={() => router.dismissTo('/admin/approvals')}
        />
      )}
      {person.deletionRequestedAt && !isDeleted && (
        <DeletionRequestCard person={person} onChange={setChange} />
      )}
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={t('people:person.timesheet')}
          onPress={() => router.push(`/admin/timesheet/${person.id}`)}
        />
        <ListRow
          icon="receipt-outline"
          title={t('people:person.auditLog')}
          onPress={() => router.push({ pathname: '/audit', params: { userId: person.id } })}
        />
      </ListGroup>
      {!isDeleted && <DeviceGroup person={person} devices={devices} />}
      {!isDeleted && !isPending && <AccountGroup person={person} onChange={setChange} />}
      {change && (
        <AccountChangeSheet change={change} person={person} onClose={() => setChange(null)} />
      )}
    </>
  );
}

export function PersonScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = usePerson(id);
  const [isEditing, setIsEditing] = useState(false);
  const person = query.data?.person;

  return (
    <Screen
      title={t('people:person.title')}
      onRefresh={query.refetch}
      action={
        person &&
        person.status !== 'deleted' && (
          <IconButton
            icon="create-outline"
            tone="accent"
            label={t('people:edit.title')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton cardCount={1} rowCount={4} />}>
        {(detail) => <PersonDetails {...detail} />}
      </QueryView>
      {isEditing && <EditPersonSheet person={person} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
