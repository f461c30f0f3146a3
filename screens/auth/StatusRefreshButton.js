import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner } from '../../components';
import { useSessionRefresh } from '../../hooks/account';
import { useSnackbar } from '../../hooks/feedback';
import { useRuntime } from '../../hooks/runtime';

/** Reads the account's status again, and shows `unchangedMessage` if the phase stays the same. */
export function StatusRefreshButton({ unchangedMessage }) {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const showSnackbar = useSnackbar();
  const refresh = useSessionRefresh();

  function refreshStatus() {
    const previousPhase = stores.session.getState().phase;
    refresh.mutate(undefined, {
      onSuccess: () => {
        if (stores.session.getState().phase === previousPhase) showSnackbar(unchangedMessage);
      },
    });
  }

  return (
    <>
      <ErrorBanner error={refresh.error} />
      <Button
        title={t('auth:checkAgain')}
        icon="refresh"
        isLoading={refresh.isPending}
        onPress={refreshStatus}
      />
    </>
  );
}
