import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Screen } from '../../components';
import { useMe } from '../../hooks/account';
import { usePermissions } from '../../hooks/permissions';
import { AccountRow } from './AccountRow';
import { SignOutButton } from './SignOutButton';
import { StatusRefreshButton } from './StatusRefreshButton';

export function PendingScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { statuses, changePermission } = usePermissions();

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <StatusRefreshButton unchangedMessage={t('auth:pending.unchanged')} />
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title={t('auth:pending.title')}
        message={t('auth:pending.message', { organisation: me?.orgName })}
        details={
          <>
            <AccountRow />
            {statuses?.notifications === 'undetermined' && (
              <Banner
                icon="notifications-outline"
                title={t('auth:pending.notify')}
                onPress={() => changePermission('notifications')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
