import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorState, ListSkeleton, Screen } from '../../components';
import { CorrectionForm } from '../../components/corrections/CorrectionForm';
import { useCorrectionSituation } from '../../hooks/corrections';
import { useLocalRecord } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';

export function NewCorrectionScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { userId, date = today, recordId, requestId, kind, type } = useLocalSearchParams();
  const localRecord = useLocalRecord(recordId);
  const { data, error, refetch } = useCorrectionSituation({
    userId,
    date,
    recordId,
    requestId,
    // The server cannot return a record that it refused to store.
    record: localRecord?.isLocalOnly ? localRecord : undefined,
  });

  if (data) return <CorrectionForm situation={data} preferred={{ kind, type }} />;
  return (
    <Screen title={t('corrections:title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
    </Screen>
  );
}
