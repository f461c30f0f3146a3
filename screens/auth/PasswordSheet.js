import { useTranslation } from 'react-i18next';

import { PasswordField, Sheet, SubmitButton, Text } from '../../components';
import { useApiForm } from '../../hooks/form';
import { useRuntime } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { AccountRow } from './AccountRow';

/** Starts a new session for the current user. `children` go below the submit button. */
export function PasswordSheet({ title, message, onClose, children }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useApiForm({
    defaultValues: { password: '' },
    onSubmit: session.reauthenticate,
    errorFields: { invalid_credentials: 'password' },
  });

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <Text variant="paragraph" tone="secondary">
        {message}
      </Text>
      <AccountRow />
      <PasswordField form={form} limits={FIELD_LIMITS.LoginRequest.password} isLast />
      <SubmitButton form={form} title={t('auth:continue')} />
      {children}
    </Sheet>
  );
}
