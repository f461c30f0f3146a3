import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '..';

/** A list row that leads to `request`, an open Correction of the API. */
export function OpenRequestRow({ request }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListRow
      icon="hourglass-outline"
      tone="warning"
      title={t('history:day.correctionRequested')}
      subtitle={t('history:day.awaitingAnswer')}
      onPress={() => router.push(`/corrections/${request.id}`)}
    />
  );
}
