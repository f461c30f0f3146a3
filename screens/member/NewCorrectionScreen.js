import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, ListSkeleton, Screen } from '../../components';
import { CorrectionForm } from '../../components/corrections/CorrectionForm';
import { useCorrectionSituation } from '../../hooks/corrections';
import { useLocalRecord } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { addDaysToDate } from '../../utils/period';

function FormLoader({ kind, type, ...subject }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useCorrectionSituation(subject);

  if (data) return <CorrectionForm situation={data} preferred={{ kind, type }} />;
  return (
    <Screen title={t('corrections:title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
    </Screen>
  );
}

export function NewCorrectionScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams();
  const localRecord = useLocalRecord(params.recordId);

  if (localRecord && !localRecord.serverStatus) {
    return (
      <Screen title={t('corrections:title')}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('corrections:unsent.title')}
          message={t('corrections:unsent.message')}
        />
      </Screen>
    );
  }
  // The server cannot return a record that it refused to store.
  const record = localRecord?.isLocalOnly ? localRecord : undefined;
  return <FormLoader date={addDaysToDate(today, -1)} {...params} record={record} />;
}
