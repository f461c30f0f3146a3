import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '..';
import { useIsLive } from '../../hooks/runtime';

export function LiveBadge() {
  const { t } = useTranslation();
  return useIsLive() ? (
    <Badge icon="ellipse" tone="success" label={t('overview:live')} style={styles.badge} />
  ) : (
    <Badge icon="ellipse-outline" label={t('overview:notLive')} style={styles.badge} />
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
