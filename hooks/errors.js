import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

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
