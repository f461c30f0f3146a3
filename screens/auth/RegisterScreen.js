import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CodeField,
  EmailField,
  PasswordField,
  Screen,
  SubmitButton,
  TextField,
} from '../../components';
import { useApiForm, useUnsavedChangesGuard } from '../../hooks/form';
import { useRuntime } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { FormIntro } from './FormIntro';

const LIMITS = FIELD_LIMITS.RegisterRequest;

export function RegisterScreen() {
  const { t, i18n } = useTranslation();
  const { session } = useRuntime();
  const { code } = useLocalSearchParams();
  const invitationCode = typeof code === 'string' ? code : '';
  const form = useApiForm({
    defaultValues: {
      orgCode: invitationCode,
      fullName: '',
      email: '',
      employeeNo: '',
      password: '',
    },
    onSubmit: (values) => session.register({ ...values, language: i18n.language }),
    errorFields: { invalid_org_code: 'orgCode', email_taken: 'email' },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  // An invitation link can also arrive while this screen is open.
  const { resetField } = form;
  useEffect(() => {
    resetField('orgCode', { defaultValue: invitationCode });
  }, [resetField, invitationCode]);

  return (
    <Screen footer={<SubmitButton form={form} title={t('auth:register.action')} />}>
      <FormIntro title={t('auth:register.title')} message={t('auth:register.message')} />
      <CodeField
        form={form}
        name="orgCode"
        label={t('auth:field.orgCode')}
        hint={invitationCode ? t('auth:register.invitationHint') : t('auth:register.orgCodeHint')}
        limits={LIMITS.orgCode}
        nextField="fullName"
      />
      <TextField
        form={form}
        name="fullName"
        label={t('auth:field.fullName')}
        limits={LIMITS.fullName}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        nextField="employeeNo"
      />
      <TextField
        form={form}
        name="employeeNo"
        label={t('auth:field.employeeNo')}
        limits={LIMITS.employeeNo}
        autoCapitalize="none"
        autoCorrect={false}
        nextField="email"
      />
      <EmailField form={form} limits={LIMITS.email} nextField="password" />
      <PasswordField form={form} limits={LIMITS.password} isNew isLast />
    </Screen>
  );
}
