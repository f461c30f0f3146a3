import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, Screen } from '../../components';
import { useUnsentCount } from '../../hooks/runtime';
import { AccountRow } from './AccountRow';
import { PasswordSheet } from './PasswordSheet';
import { SignOutButton } from './SignOutButton';

export function PhoneReplacedScreen() {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <SignOutButton variant="primary" />
          <Button
            title={t('auth:phoneReplaced.reclaim')}
            variant="text"
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
    >
      <EmptyState
        icon="phone-portrait-outline"
        tone="warning"
        title={t('auth:phoneReplaced.title')}
        message={t('auth:phoneReplaced.message')}
        details={
          <>
            <AccountRow />
            {unsentCount > 0 && (
              <Banner
                tone="warning"
                icon="cloud-upload-outline"
                message={t('auth:phoneReplaced.unsent', { count: unsentCount })}
              />
            )}
          </>
        }
      />
      {isSheetOpen && (
        <PasswordSheet
          title={t('auth:phoneReplaced.reclaim')}
          message={t('auth:phoneReplaced.reclaimMessage')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
