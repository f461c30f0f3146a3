import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Figure, InlineIcon, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { LiveBadge } from './LiveBadge';

export function AtWorkCard({ overview: { atWorkCount, activeCount } }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormat();
  const unit = t('overview:atWork.total', { total: formatNumber(activeCount) });
  return (
    <Card onPress={() => router.push('/admin/presence')} style={styles.card}>
      <View style={[styles.row, styles.figureRow]}>
        <Figure
          parts={[{ value: formatNumber(atWorkCount), unit }]}
          accessibilityLabel={t('overview:atWork.label', { atWorkCount, activeCount })}
          style={styles.figure}
        />
        <LiveBadge />
      </View>
      <View style={styles.row}>
        <Text variant="detail" tone="secondary">
          {t('overview:atWork.caption')}
        </Text>
        <View style={styles.link}>
          <Text variant="label" tone="accent">
            {t('overview:atWork.showList')}
          </Text>
          <InlineIcon name="chevron-forward" size={14} tone="accent" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // A badge that does not fit goes above the figure, not between it and its caption.
  figureRow: { flexWrap: 'wrap-reverse' },
  figure: { flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
