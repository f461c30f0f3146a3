import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow, Avatar, Badge, ListGroup, ListRow, Screen, Text } from '../../components';
import { SPACING } from '../../constants/layout';
import { useMe, useSignOut } from '../../hooks/account';
import { useFormat } from '../../hooks/format';
import { useRuntime, useSession } from '../../hooks/runtime';
import { LanguageRow, ThemeRow } from './PreferenceRows';
import { PermissionsRow, ReminderRow, StartScanningRow } from './ScanningRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { joinDetails } = useFormat();
  const { appVersion } = useRuntime().adapters.config;
  const me = useMe();
  const canScan = useSession((session) => session.canScan);
  const { signOut, isSigningOut } = useSignOut();
  if (!me) return null;

  const openOwnPage = (pathname) => router.push({ pathname, params: { userId: me.id } });

  return (
    <Screen title={t('common:tab.settings')}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={me.fullName} size={52} />}
          title={me.fullName}
          subtitle={joinDetails(me.orgName, me.employeeNo)}
          accessibilityHint={t('settings:profile.title')}
          onPress={() => router.push('/account/profile')}
        />
      </ListGroup>

      <ListGroup title={t('settings:section.time')}>
        <ListRow
          icon="file-tray-outline"
          title={t('settings:link.corrections')}
          onPress={() => router.push('/corrections')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('settings:link.audit')}
          onPress={() => openOwnPage('/audit')}
        />
        <ListRow
          icon="share-outline"
          title={t('settings:link.export')}
          onPress={() => openOwnPage('/export')}
        />
      </ListGroup>

      <ListGroup title={t('settings:section.phone')}>
        {canScan ? <PermissionsRow /> : <StartScanningRow />}
        {canScan && <ReminderRow />}
        <ThemeRow />
        <LanguageRow />
      </ListGroup>

      <ListGroup title={t('settings:section.account')}>
        <ListRow
          icon="key-outline"
          tone="neutral"
          title={t('settings:password.title')}
          onPress={() => router.push('/account/password')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="neutral"
          title={t('settings:privacy.title')}
          onPress={() => router.push('/account/privacy')}
        />
        <ListRow
          icon="trash-outline"
          tone="neutral"
          title={t('settings:deletion.title')}
          badge={
            me.deletionRequestedAt && <Badge tone="warning" label={t('settings:deletion.badge')} />
          }
          onPress={() => router.push('/account/deletion')}
        />
      </ListGroup>

      <ListGroup style={styles.signOut}>
        <ActionRow
          icon="log-out-outline"
          tone="error"
          title={t('auth:signOut.action')}
          isLoading={isSigningOut}
          onPress={signOut}
        />
      </ListGroup>

      <Text variant="caption" tone="secondary" align="center">
        {t('settings:version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ signOut: { marginTop: SPACING.sm } });
