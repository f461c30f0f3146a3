import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListSkeleton, PagedList, Screen } from '../../components';
import { AuditCard } from '../../components/audit/AuditCard';
import { useAuditEntries } from '../../hooks/audit';
import { useSession } from '../../hooks/runtime';

function getScope({ userId, recordId }, { isAdmin, me }) {
  if (recordId) return 'record';
  if (!isAdmin || userId === me?.id) return 'own';
  return userId ? 'person' : 'organisation';
}

export function AuditScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { userId, recordId } = useLocalSearchParams();
  const scope = useSession((session) => getScope({ userId, recordId }, session));
  const query = useAuditEntries({ userId, recordId });

  function renderEntry(entry) {
    const linkedRecord = scope === 'record' ? undefined : entry.after?.records?.at(-1);
    return (
      <AuditCard
        entry={entry}
        hasSubject={scope === 'organisation' || scope === 'person'}
        onPress={linkedRecord && (() => router.push(`/records/${linkedRecord.id}`))}
      />
    );
  }

  return (
    <Screen title={t(`audit:title.${scope}`)} isScrollable={false}>
      <PagedList
        query={query}
        isGrouped={false}
        renderItem={renderEntry}
        skeleton={<ListSkeleton cardCount={4} rowCount={0} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('audit:empty.title')}
            message={t(`audit:empty.message.${scope}`)}
          />
        }
      />
    </Screen>
  );
}
