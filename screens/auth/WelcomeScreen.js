import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import appIcon from '../../assets/icon.png';
import { Button, FeatureRow, Screen, Text } from '../../components';
import { RADIUS, SPACING } from '../../constants/layout';

const FEATURE_ICONS = {
  offline: 'cloud-offline-outline',
  location: 'location-outline',
  screenLock: 'lock-closed-outline',
};

// Below this window height the brand block is one row, so that the features stay in view.
const COMPACT_HEIGHT = 680;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;

  return (
    <Screen
      hasHeader={false}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      footer={
        <>
          <Button title={t('auth:welcome.register')} onPress={() => router.push('/register')} />
          <Button
            title={t('auth:signIn.action')}
            variant="secondary"
            onPress={() => router.push('/sign-in')}
          />
          <Button
            title={t('auth:welcome.transfer')}
            variant="text"
            onPress={() => router.push('/sign-in?intent=transfer')}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <View style={isCompact ? styles.compactBrand : styles.brand}>
          <Image
            source={appIcon}
            aria-hidden
            style={isCompact ? styles.compactIcon : styles.icon}
          />
          <Text variant="title" role="heading" style={!isCompact && styles.name}>
            {t('common:appName')}
          </Text>
        </View>
        <Text variant="lead" tone="secondary" maxFontSizeMultiplier={1.5}>
          {t('auth:welcome.tagline')}
        </Text>
      </View>
      <View style={styles.features}>
        {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`auth:welcome.feature.${name}.title`)}
            description={t(`auth:welcome.feature.${name}.description`)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: SPACING.xxxl,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
  },
  compactContent: { gap: SPACING.xl },
  introduction: { gap: SPACING.sm },
  brand: { gap: SPACING.xxl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  icon: { width: 72, height: 72, borderRadius: RADIUS.group },
  compactIcon: { width: 40, height: 40, borderRadius: RADIUS.tile },
  name: { fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  features: { gap: SPACING.lg },
});
