import { useRouter } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkspaceContext } from '../contexts/ScreenContext';
import { useSession } from '../hooks/runtime';
import { PillButton } from './PillButton';

/** Moves an administrator between the two tab navigators. */
export function WorkspaceSwitch() {
  const { t } = useTranslation();
  const router = useRouter();
  const workspace = use(WorkspaceContext);
  const isAdmin = useSession((session) => session.isAdmin);
  const canScan = useSession((session) => session.canScan);

  if (!isAdmin) return null;
  if (!canScan) {
    return (
      <PillButton
        icon="person-circle-outline"
        title={t('common:workspace.account')}
        onPress={() => router.push('/account')}
      />
    );
  }
  const target =
    workspace === 'admin'
      ? { title: t('common:workspace.employee'), href: '/home' }
      : { title: t('common:workspace.admin'), href: '/admin/overview' };
  return (
    <PillButton
      icon="swap-horizontal"
      title={target.title}
      onPress={() => router.replace(target.href)}
    />
  );
}
