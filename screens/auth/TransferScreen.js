import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  CodeField,
  FeatureRow,
  ListGroup,
  ListRow,
  Screen,
  SubmitButton,
} from '../../components';
import { SPACING } from '../../constants/layout';
import { useErrorSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useFormat } from '../../hooks/format';
import { useClockValue, useRuntime, useSession } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { SECOND_MS } from '../../utils/duration';
import { FormIntro } from './FormIntro';
import { SignOutButton } from './SignOutButton';

/** Counts down the later of the lockout in the profile and the one given to `startLockout`. */
function useLockout() {
  const { clock } = useRuntime();
  const profileEndTime = useSession(({ me }) => Date.parse(me?.transferLockedUntil) || 0);
  const [refusalEndTime, setRefusalEndTime] = useState(0);
  const endTime = Math.max(profileEndTime, refusalEndTime);
  const remainingSeconds = useClockValue(
    useCallback((now) => Math.max(0, Math.ceil((endTime - now) / SECOND_MS)), [endTime]),
    SECOND_MS,
  );
  return {
    remainingSeconds,
    startLockout: (durationSec) => setRefusalEndTime(clock.now() + durationSec * SECOND_MS),
  };
}

export function TransferScreen() {
  const { t } = useTranslation();
  const { formatCountdown } = useFormat();
  const { session } = useRuntime();
  const showError = useErrorSnackbar();
  const isAdmin = useSession((state) => state.isAdmin);
  const { remainingSeconds, startLockout } = useLockout();
  const isLockedOut = remainingSeconds > 0;

  async function transferDevice(values) {
    try {
      await session.transferDevice(values);
    } catch (error) {
      if (error.code !== 'too_many_attempts') throw error;
      startLockout(error.retryAfterSec);
    }
  }

  const form = useApiForm({
    defaultValues: { code: '' },
    onSubmit: transferDevice,
    errorFields: { invalid_code: 'code' },
  });

  return (
    <Screen
      hasHeader={false}
      contentStyle={styles.content}
      footer={
        <>
          <SubmitButton form={form} title={t('auth:transfer.action')} isDisabled={isLockedOut} />
          <SignOutButton />
        </>
      }
    >
      <FormIntro title={t('auth:transfer.title')} message={t('auth:transfer.message')} />
      {isLockedOut ? (
        <Card>
          <FeatureRow
            icon="timer-outline"
            tone="error"
            title={t('auth:transfer.lockout.title')}
            description={t('auth:transfer.lockout.message', {
              countdown: formatCountdown(remainingSeconds),
            })}
          />
        </Card>
      ) : (
        <CodeField
          form={form}
          name="code"
          label={t('auth:field.transferCode')}
          hint={t('auth:transfer.hint')}
          limits={FIELD_LIMITS.TransferRequest.code}
          autoComplete="one-time-code"
          isLast
        />
      )}
      {isAdmin && (
        <ListGroup style={styles.alternative}>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('auth:transfer.administrator.title')}
            subtitle={t('auth:transfer.administrator.description')}
            onPress={() => session.continueAsAdministrator().catch(showError)}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xxxl },
  alternative: { marginTop: SPACING.md },
});
