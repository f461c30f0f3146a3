import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime, useSession } from './runtime';

/** Returns `getErrorMessage(error)`, which maps an ApiError's `code` to a user-facing sentence. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      t(`errors:code.${error.code}`, {
        // The `count` of the plural messages: unsent records, or minutes until a retry is allowed.
        count: error.unsentCount ?? Math.max(1, Math.ceil((error.retryAfterSec ?? 0) / 60)),
        defaultValue: t('errors:unknown'),
      }),
    [t],
  );
}

/** Returns `{ label, onPress }`, the way forward from `error`, or null when there is none. */
export function useErrorAction(error, onRetry) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const isExpired = useSession((state) => state.isExpired);
  if (isExpired && error?.code === 'unauthenticated') {
    return { label: t('common:action.enterPassword'), onPress: session.requestReauthentication };
  }
  return onRetry ? { label: t('common:action.retry'), onPress: () => onRetry() } : null;
}
