import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CodeField,
  EmailField,
  PasswordField,
  Screen,
  SubmitButton,
} from '../../components';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../../hooks/password';
import { useRuntime } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { FormIntro } from './FormIntro';

const LIMITS = FIELD_LIMITS.PasswordResetConfirmation;

function RequestCodeStep({ email, onContinue }) {
  const { t } = useTranslation();
  const requestPasswordReset = useRequestPasswordReset();
  const form = useApiForm({
    defaultValues: { email },
    onSubmit: requestPasswordReset,
    onSuccess: ({ isMailEnabled }, values) =>
      onContinue({ ...values, codeSource: isMailEnabled ? 'mail' : 'administrator' }),
  });

  return (
    <Screen footer={<SubmitButton form={form} title={t('auth:reset.request.action')} />}>
      <FormIntro title={t('auth:reset.request.title')} message={t('auth:reset.request.message')} />
      <EmailField form={form} limits={LIMITS.email} isLast />
      <Button
        title={t('auth:reset.request.skip')}
        variant="text"
        onPress={() => onContinue({ ...form.getValues(), codeSource: 'existing' })}
      />
    </Screen>
  );
}

function NewPasswordStep({ email, codeSource, onBack }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { session } = useRuntime();
  const confirmPasswordReset = useConfirmPasswordReset();
  const showSnackbar = useSnackbar();

  async function resetPassword(body) {
    await confirmPasswordReset(body);
    showSnackbar(t('auth:reset.confirm.success'));
    // The code is used up, so a failed sign-in must not leave the user on this form.
    await session
      .signIn({ email: body.email, password: body.newPassword })
      .catch(() => router.dismissTo('/sign-in'));
  }

  const form = useApiForm({
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: resetPassword,
    errorFields: { invalid_code: 'code' },
  });

  return (
    <Screen
      onBack={onBack}
      footer={<SubmitButton form={form} title={t('auth:reset.confirm.action')} />}
    >
      <FormIntro
        title={t('auth:reset.confirm.title')}
        message={t(`auth:reset.confirm.message.${codeSource}`)}
      />
      <EmailField form={form} limits={LIMITS.email} nextField="code" />
      <CodeField
        form={form}
        name="code"
        label={t('auth:field.resetCode')}
        limits={LIMITS.code}
        autoComplete="one-time-code"
        nextField="newPassword"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth:field.newPassword')}
        limits={LIMITS.newPassword}
        isNew
        isLast
      />
    </Screen>
  );
}

export function ResetPasswordScreen() {
  const { email } = useLocalSearchParams();
  const [request, setRequest] = useState({ email: typeof email === 'string' ? email : '' });
  return request.codeSource ? (
    <NewPasswordStep {...request} onBack={() => setRequest({ email: request.email })} />
  ) : (
    <RequestCodeStep email={request.email} onContinue={setRequest} />
  );
}
