import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { useMe } from '../../hooks/account';
import { AccountRow } from './AccountRow';
import { SignOutButton } from './SignOutButton';
import { StatusRefreshButton } from './StatusRefreshButton';

export function BlockedScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const reason = me?.status === 'rejected' ? 'rejected' : 'disabled';

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <StatusRefreshButton unchangedMessage={t('auth:blocked.unchanged')} />
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon="ban-outline"
        tone="error"
        title={t(`auth:blocked.${reason}.title`)}
        message={t(`auth:blocked.${reason}.message`, { organisation: me?.orgName })}
        details={<AccountRow />}
      />
    </Screen>
  );
}
