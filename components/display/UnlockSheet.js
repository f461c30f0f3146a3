import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField, Sheet, SubmitButton, Text } from '..';
import { useApiForm } from '../../hooks/form';
import { useRuntime } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { MINUTE_MS } from '../../utils/duration';

// The sheet covers the code, so an abandoned one must not stay open.
const IDLE_TIMEOUT_MS = MINUTE_MS;

// Anyone can use a wall display, so it must neither save nor suggest an administrator's password.
const NO_AUTOFILL_PROPS = {
  autoComplete: 'off',
  textContentType: 'none',
  importantForAutofill: 'no',
};

/** `onClose` must be a stable function. */
export function UnlockSheet({ onClose }) {
  const { t } = useTranslation();
  const { session, clock } = useRuntime();
  const form = useApiForm({
    defaultValues: { email: '', password: '' },
    onSubmit: session.leaveDisplay,
  });
  const [email, password] = form.watch(['email', 'password']);

  useEffect(() => {
    const timerId = clock.setTimeout(onClose, IDLE_TIMEOUT_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, onClose, email, password]);

  return (
    <Sheet isVisible onClose={onClose} title={t('display:unlock.title')}>
      <Text variant="paragraph" tone="secondary">
        {t('display:unlock.message')}
      </Text>
      <EmailField
        form={form}
        limits={FIELD_LIMITS.LoginRequest.email}
        nextField="password"
        {...NO_AUTOFILL_PROPS}
      />
      <PasswordField
        form={form}
        limits={FIELD_LIMITS.LoginRequest.password}
        isLast
        {...NO_AUTOFILL_PROPS}
      />
      <SubmitButton form={form} title={t('display:unlock.confirm')} />
    </Sheet>
  );
}
