import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, DetailRow, ListGroup, Screen, Text } from '../../components';
import { SPACING } from '../../constants/layout';
import { useMe } from '../../hooks/account';

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  if (!me) return null;

  return (
    <Screen title={t('settings:profile.title')}>
      <View style={styles.identity}>
        <Avatar name={me.fullName} size={80} />
        <Text variant="heading" align="center">
          {me.fullName}
        </Text>
      </View>
      <ListGroup footnote={t('settings:profile.footnote')}>
        <DetailRow label={t('common:field.email')} value={me.email} />
        <DetailRow label={t('auth:field.employeeNo')} value={me.employeeNo} />
        <DetailRow label={t('settings:profile.organisation')} value={me.orgName} />
        <DetailRow
          label={t('settings:profile.role')}
          value={t(`settings:profile.roleName.${me.role}`)}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
