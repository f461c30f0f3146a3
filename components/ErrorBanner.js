import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useErrorMessage } from '../hooks/errors';
import { Banner } from './Banner';

/** Shows and announces a failed request. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Banner
      tone="error"
      message={message}
      actionLabel={onRetry && t('common:action.retry')}
      onPress={onRetry && (() => onRetry())}
      style={style}
    />
  );
}
