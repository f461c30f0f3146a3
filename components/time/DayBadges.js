import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';

/** What sets the API's DaySummary apart from a plain worked day. */
export function DayBadges({ summary, overtimeMinutes = 0 }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const badges = [
    summary.missingEntry && { tone: 'warning', label: t('hours:missingEntry') },
    summary.missingExit && { tone: 'warning', label: t('hours:missingExit') },
    summary.pendingMinutes > 0 && {
      tone: 'warning',
      label: t('hours:pending', { duration: formatDuration(summary.pendingMinutes) }),
    },
    overtimeMinutes > 0 && {
      tone: 'accent',
      label: t('hours:overtime', { duration: formatDuration(overtimeMinutes) }),
    },
  ].filter(Boolean);
  if (badges.length === 0) return null;

  return (
    <View style={styles.badges}>
      {badges.map(({ tone, label }) => (
        <Badge key={label} tone={tone} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingTop: 2 },
});
