import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, Text } from '../../components';
import { useSessionRefresh } from '../../hooks/account';
import { useAnnouncement } from '../../hooks/announcement';
import { useRuntime } from '../../hooks/runtime';

/** Reads the account's status again, and shows `unchangedMessage` if the phase stays the same. */
export function StatusRefreshButton({ unchangedMessage }) {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const refresh = useSessionRefresh();
  const [message, setMessage] = useState(null);
  useAnnouncement(message);

  function refreshStatus() {
    const previousPhase = stores.session.getState().phase;
    setMessage(null);
    refresh.mutate(undefined, {
      onSuccess: () => {
        if (stores.session.getState().phase === previousPhase) setMessage(unchangedMessage);
      },
    });
  }

  return (
    <>
      {/* The line keeps its height while empty, so that the answer moves nothing. */}
      <Text variant="label" tone="secondary" align="center" aria-hidden={!message}>
        {message ?? ' '}
      </Text>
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
