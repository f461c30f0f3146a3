import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorSnackbar } from './feedback';
import { useIsOnline, useRuntime, useSession, useUnsentCount } from './runtime';

/** Returns the signed-in user. A screen that is being removed at sign-out briefly gets null. */
export function useMe() {
  return useSession((session) => session.me);
}

/** Returns `{ signOut, isSigningOut }`. Sign-out is refused, with a warning, while records are unsent. */
export function useSignOut() {
  const { t } = useTranslation();
  const { session, stores } = useRuntime();
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const mutation = useMutation({
    mutationFn: () => session.signOut(),
    onError: (error) => {
      if (error.code === 'unsent_records') warnOfUnsentRecords(error.unsentCount);
      else showError(error);
    },
  });

  async function warnOfUnsentRecords(count) {
    const { isExpired } = stores.session.getState();
    const isConfirmed = await requestConfirmation({
      title: t('auth:signOut.blocked.title'),
      message: isExpired
        ? t('auth:signOut.blocked.expiredMessage', { count })
        : t('errors:code.unsent_records', { count }),
      confirmLabel: isExpired ? t('common:action.enterPassword') : t('common:action.retry'),
      cancelLabel: t('auth:signOut.cancel'),
    });
    if (!isConfirmed) return;
    if (isExpired) session.requestReauthentication();
    else mutation.mutate();
  }

  // Signing in needs the server, so an offline sign-out cannot be undone at once.
  function confirmOfflineSignOut() {
    return requestConfirmation({
      title: t('auth:signOut.offline.title'),
      message: t('auth:signOut.offline.message'),
      confirmLabel: t('auth:signOut.offline.confirm'),
      cancelLabel: t('auth:signOut.cancel'),
      isDestructive: true,
    });
  }

  async function signOut() {
    if (isOnline || unsentCount > 0 || (await confirmOfflineSignOut())) mutation.mutate();
  }

  return { signOut, isSigningOut: mutation.isPending };
}

/** Returns the mutation that reads the account's status again. */
export function useSessionRefresh() {
  const { session } = useRuntime();
  return useMutation({ mutationFn: () => session.refresh() });
}

/** Returns the mutation that files (`true`) or withdraws (`false`) the deletion request. */
export function useDeletionRequest() {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (isRequested) => {
      await api.call(isRequested ? 'requestDeletion' : 'withdrawDeletionRequest');
      await session.refresh();
    },
  });
}

/** Keeps the account's language, in which the server writes mail, equal to the app's. */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const { api, session } = useRuntime();
  const isOnline = useIsOnline();
  const isOutdated = useSession(
    ({ phase, me }) => (phase === 'pending' || phase === 'active') && me.language !== language,
  );

  useEffect(() => {
    if (!isOnline || !isOutdated) return;
    api
      .call('setLanguage', { body: { language } })
      .then(session.refresh)
      // The next reconnection or launch tries again.
      .catch(() => {});
  }, [api, session, language, isOnline, isOutdated]);
}
