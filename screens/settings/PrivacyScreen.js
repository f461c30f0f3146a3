import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FeatureRow, Screen, SectionHeader, Text } from '../../components';
import { SPACING } from '../../constants/layout';
import { useRuntime, useSession } from '../../hooks/runtime';

const SECTION_ICONS = {
  phone: {
    camera: 'camera-outline',
    location: 'location-outline',
    biometrics: 'finger-print-outline',
    tracking: 'eye-off-outline',
  },
  employer: {
    record: 'document-text-outline',
    access: 'people-outline',
    retention: 'archive-outline',
  },
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { platform } = useRuntime().adapters.config;
  const retentionMonths = useSession((session) => session.me?.settings.retentionMonths);
  const retention = t('settings:retention', { count: retentionMonths });

  return (
    <Screen title={t('settings:privacy.title')} contentStyle={styles.content}>
      {Object.entries(SECTION_ICONS).flatMap(([section, icons]) => [
        <SectionHeader key={`${section}Header`} title={t(`settings:privacy.section.${section}`)} />,
        <Card key={section} style={styles.card}>
          {Object.entries(icons).map(([topic, icon]) => (
            <FeatureRow
              key={topic}
              icon={icon}
              title={t(`settings:privacy.topic.${topic}.title`)}
              description={t(`settings:privacy.topic.${topic}.description`, { retention })}
            />
          ))}
        </Card>,
      ])}
      {platform === 'android' && (
        <Text variant="detail" tone="secondary" style={styles.note}>
          {t('settings:privacy.androidNote')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  card: { gap: SPACING.xl, marginBottom: SPACING.md },
  note: { paddingHorizontal: SPACING.xs },
});
