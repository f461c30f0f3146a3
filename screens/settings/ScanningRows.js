import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components';
import { useErrorSnackbar } from '../../hooks/feedback';
import { usePermissions } from '../../hooks/permissions';
import { usePreferences, useRuntime } from '../../hooks/runtime';
import { hasPermissionProblem } from './permissionTones';

export function PermissionsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const { statuses } = usePermissions();
  const hasProblem = statuses && hasPermissionProblem(statuses);
  return (
    <ListRow
      icon="options-outline"
      title={t('settings:permissions.title')}
      badge={hasProblem && <Badge tone="warning" label={t('settings:permissions.problem')} />}
      onPress={() => router.push('/account/permissions')}
    />
  );
}

export function ReminderRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const count = usePreferences((preferences) => preferences.reminderHours);
  return (
    <ListRow
      icon="alarm-outline"
      title={t('settings:reminder.title')}
      value={count ? t('common:format.hours', { count }) : t('settings:reminder.off')}
      onPress={() => router.push('/account/reminder')}
    />
  );
}

/** For an administrator who continued without moving the account to this phone. */
export function StartScanningRow() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const showError = useErrorSnackbar();
  return (
    <ListRow
      icon="scan-outline"
      title={t('settings:link.startScanning')}
      onPress={() => session.returnToTransfer().catch(showError)}
    />
  );
}
