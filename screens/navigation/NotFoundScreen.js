import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon="link-outline"
        title={t('common:notFound.title')}
        message={t('common:notFound.message')}
        actionLabel={t('common:notFound.action')}
        onAction={() => router.replace('/')}
      />
    </Screen>
  );
}
