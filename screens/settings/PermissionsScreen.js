import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListGroup, ListRow, ListSkeleton, Screen } from '../../components';
import { SPACING } from '../../constants/layout';
import { usePermissions } from '../../hooks/permissions';
import { getPermissionTone } from './permissionTones';

const PERMISSION_ICONS = {
  camera: 'camera-outline',
  location: 'location-outline',
  screenLock: 'lock-closed-outline',
  notifications: 'notifications-outline',
};

const BADGE_ICONS = { success: 'checkmark', warning: 'alert-circle' };

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { statuses, changePermission } = usePermissions();

  function renderRow([name, icon]) {
    const tone = getPermissionTone(name, statuses[name]);
    return (
      <ListRow
        key={name}
        icon={icon}
        title={t(`settings:permissions.item.${name}.title`)}
        subtitle={t(`settings:permissions.item.${name}.purpose`)}
        onPress={() => changePermission(name)}
      >
        <Badge
          tone={tone}
          icon={BADGE_ICONS[tone]}
          label={t(`settings:permissions.status.${statuses[name]}`)}
          style={styles.badge}
        />
      </ListRow>
    );
  }

  return (
    <Screen title={t('settings:permissions.title')}>
      {statuses ? (
        <ListGroup footnote={t('settings:permissions.footnote')}>
          {Object.entries(PERMISSION_ICONS).map(renderRow)}
        </ListGroup>
      ) : (
        <ListSkeleton rowCount={4} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginVertical: SPACING.xs } });
