import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { useConfirmation, useErrorSnackbar } from '../../hooks/feedback';
import { useRuntime, useSession } from '../../hooks/runtime';
import { PasswordSheet } from './PasswordSheet';

/** Can be postponed, because a user with an expired session must still be able to scan. */
export function SessionExpiredSheet() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();
  const requestCount = useSession((state) => state.reauthenticationRequestCount);
  const [dismissedRequestCount, setDismissedRequestCount] = useState(null);
  const dismissSheet = () => setDismissedRequestCount(requestCount);

  async function signOutToResetPassword() {
    const isConfirmed = await requestConfirmation({
      title: t('auth:expired.forgot.title'),
      message: t('auth:expired.forgot.message'),
      confirmLabel: t('auth:signOut.action'),
    });
    if (isConfirmed) await session.signOut({ keepUnsentRecords: true }).catch(showError);
  }

  if (dismissedRequestCount === requestCount) return null;
  return (
    <PasswordSheet
      title={t('auth:expired.title')}
      message={t('auth:expired.message')}
      onClose={dismissSheet}
    >
      <View style={styles.links}>
        <Button title={t('auth:forgotPassword')} variant="text" onPress={signOutToResetPassword} />
        <Button title={t('auth:expired.later')} variant="text" onPress={dismissSheet} />
      </View>
    </PasswordSheet>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
