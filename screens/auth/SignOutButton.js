import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useSignOut } from '../../hooks/account';

export function SignOutButton({ variant = 'text' }) {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button
      title={t('auth:signOut.action')}
      variant={variant}
      isLoading={isSigningOut}
      onPress={signOut}
    />
  );
}
