import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { MAX_FONT_SCALE } from '../constants/typography';
import { useFormat } from '../hooks/format';
import { splitMinutes } from '../utils/format';
import { Text } from './Text';

/** Large numbers with small units, read as one phrase. `parts` is `[{ value, unit }]`. */
export function Figure({ parts, accessibilityLabel, style }) {
  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={[styles.figure, style]}>
      {parts.map(({ value, unit }) => (
        <View key={unit} style={styles.part}>
          <Text variant="figure" isTabular>
            {value}
          </Text>
          <Text variant="heading" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE.figure}>
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DurationFigure({ minutes, style }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const duration = splitMinutes(minutes);
  return (
    <Figure
      accessibilityLabel={formatDuration(minutes)}
      parts={[
        { value: formatNumber(duration.hours), unit: t('common:unit.hour') },
        { value: duration.minutes, unit: t('common:unit.minute') },
      ]}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  part: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
