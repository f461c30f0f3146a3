import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmailField, PasswordField, Screen, SubmitButton } from '../../components';
import { useApiForm } from '../../hooks/form';
import { useRuntime } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { FormIntro } from './FormIntro';

const LIMITS = FIELD_LIMITS.LoginRequest;

export function SignInScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { session } = useRuntime();
  const isTransfer = useLocalSearchParams().intent === 'transfer';
  const form = useApiForm({ defaultValues: { email: '', password: '' }, onSubmit: session.signIn });

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <Screen footer={<SubmitButton form={form} title={t('auth:signIn.action')} />}>
      <FormIntro
        title={isTransfer ? t('auth:transfer.title') : t('auth:signIn.title')}
        message={isTransfer ? t('auth:signIn.transferMessage') : t('auth:signIn.message')}
      />
      <EmailField form={form} limits={LIMITS.email} nextField="password" />
      <PasswordField form={form} limits={LIMITS.password} isLast />
      <Button title={t('auth:forgotPassword')} variant="text" onPress={openPasswordReset} />
    </Screen>
  );
}
