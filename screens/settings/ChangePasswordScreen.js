import { useTranslation } from 'react-i18next';

import { Banner, PasswordField, Screen, SubmitButton } from '../../components';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm, useUnsavedChangesGuard } from '../../hooks/form';
import { useGoBack } from '../../hooks/navigation';
import { useChangePassword } from '../../hooks/password';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

const LIMITS = FIELD_LIMITS.PasswordChangeRequest;

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const form = useApiForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: changePassword,
    onSuccess: () => {
      showSnackbar(t('auth:reset.confirm.success'));
      goBack();
    },
    errorFields: { wrong_password: 'currentPassword' },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen
      title={t('settings:password.title')}
      footer={<SubmitButton form={form} title={t('settings:password.action')} />}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('auth:field.currentPassword')}
        limits={LIMITS.currentPassword}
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
      <Banner message={t('settings:password.notice')} />
    </Screen>
  );
}
