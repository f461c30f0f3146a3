import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '..';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/announcement';
import { useTheme } from '../../hooks/theme';
import { overlayStyle } from './overlayStyle';

const STAGES = [
  { name: 'code', step: 'scanning' },
  { name: 'location', step: 'locating' },
  { name: 'lock', step: 'confirming' },
];

/** What to do now, above one bar per stage. The location can be ready before the code is read. */
export function ScanProgress({ step, isLocationReady }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`scan:progress.${step}.title`);
  const currentIndex = STAGES.findIndex((stage) => stage.step === step);
  useAnnouncement(title);

  function getBarColor({ name }, index) {
    if (index < currentIndex || (name === 'location' && isLocationReady)) return colors.successText;
    return index === currentIndex ? colors.accent : overlayStyle.borderColor;
  }

  return (
    <View style={[overlayStyle, styles.panel]}>
      <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant="detail" tone="secondary" maxFontSizeMultiplier={1.5}>
        {t(`scan:progress.${step}.message`)}
      </Text>
      <View aria-hidden style={styles.stages}>
        {STAGES.map((stage, index) => (
          <View key={stage.name} style={styles.stage}>
            <View style={[styles.bar, { backgroundColor: getBarColor(stage, index) }]} />
            <Text
              variant="caption"
              tone={index === currentIndex ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`scan:step.${stage.name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.xl, borderRadius: RADIUS.card },
  stages: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  stage: { flex: 1, gap: SPACING.sm },
  bar: { height: 4, borderRadius: 2 },
});
