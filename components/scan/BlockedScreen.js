import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, EmptyState, FeatureRow, Screen } from '..';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/announcement';
import { ActionButtons } from './ActionButtons';
import { useFailureView } from './useFailureView';

/** Says why the camera and the location are needed, before the system asks for them. */
export function PermissionsScreen({ onContinue }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('scan:title')}
      footer={<Button title={t('scan:permissions.continue')} onPress={() => onContinue()} />}
    >
      <EmptyState
        icon="scan-outline"
        title={t('scan:permissions.title')}
        message={t('scan:permissions.message')}
        details={
          <Card style={styles.permissions}>
            <FeatureRow
              icon="camera-outline"
              title={t('scan:permissions.camera.title')}
              description={t('scan:permissions.camera.description')}
            />
            <FeatureRow
              icon="location-outline"
              title={t('scan:permissions.location.title')}
              description={t('scan:permissions.location.description')}
            />
          </Card>
        }
      />
    </Screen>
  );
}

/** Replaces the camera while a setting of the phone rules out scanning. */
export function BlockedScreen({ failure, flow, onClose }) {
  const { t } = useTranslation();
  const { icon, title, message, instructions, actions } = useFailureView({
    failure,
    flow,
    onClose,
  });
  useAnnouncement(title);
  return (
    <Screen title={t('scan:title')} footer={<ActionButtons actions={actions} />}>
      <EmptyState
        icon={icon}
        tone="warning"
        title={title}
        message={message}
        details={instructions && <Banner icon="settings-outline" message={instructions} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  permissions: { gap: SPACING.lg },
});
