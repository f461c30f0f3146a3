import { useTranslation } from 'react-i18next';

import { useErrorAction, useErrorMessage } from '../hooks/errors';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = useErrorAction(error, onRetry);
  const appearance = error.isOffline
    ? { icon: 'cloud-offline-outline', tone: 'warning', title: t('errors:title.offline') }
    : { icon: 'alert-circle-outline', tone: 'error', title: t('errors:title.loadFailed') };
  return (
    <EmptyState
      {...appearance}
      message={getErrorMessage(error)}
      actionLabel={action?.label}
      onAction={action?.onPress}
    />
  );
}
