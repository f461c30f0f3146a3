import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '..';

/** A header action that opens Export with `params`: `{ from, to, userId, siteId }`. */
export function ExportButton({ params }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      icon="share-outline"
      tone="accent"
      label={t('export:title')}
      onPress={() => router.push({ pathname: '/export', params })}
    />
  );
}
