import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/runtime';
import { Banner } from './Banner';

export function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common:offlineNotice')}
      style={style}
    />
  );
}
