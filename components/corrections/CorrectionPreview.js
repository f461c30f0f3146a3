import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner, Icon, ListGroup, ListSkeleton, SectionHeader, Text } from '..';
import { SPACING } from '../../constants/layout';
import { isTemporaryError } from '../../hooks/corrections';
import { useFormat } from '../../hooks/format';
import { DayBadges } from '../time/DayBadges';
import { ShiftTimes } from '../time/ShiftTimes';

function DayColumn({ label, summary, tone }) {
  const { formatDuration } = useFormat();
  return (
    <View accessible style={styles.column}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="subheading" tone={tone} isTabular>
        {formatDuration(summary.workedMinutes)}
      </Text>
      <ShiftTimes summary={summary} />
      <DayBadges summary={summary} />
    </View>
  );
}

function DayChangeRow({ date, before, after }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View style={styles.row}>
      <Text>{formatDate(date, 'full')}</Text>
      <View style={styles.columns}>
        <DayColumn label={t('corrections:preview.before')} summary={before} tone="secondary" />
        <Icon name="arrow-forward" size={16} tone="secondary" style={styles.arrow} />
        <DayColumn label={t('corrections:preview.after')} summary={after} tone="primary" />
      </View>
    </View>
  );
}

/** The affected days before and after, from a `useCorrectionPreview` result. */
export function CorrectionPreview({ query }) {
  const { t } = useTranslation();
  const { data, error, refetch, isPlaceholderData } = query;

  function renderBody() {
    if (error) {
      return <ErrorBanner error={error} onRetry={isTemporaryError(error) ? refetch : undefined} />;
    }
    if (!data) return <ListSkeleton rowCount={2} />;
    if (data.days.length === 0) {
      return <Banner tone="neutral" message={t('corrections:preview.unchanged')} />;
    }
    return (
      <ListGroup style={isPlaceholderData && styles.outdated}>
        {data.days.map((dayChange) => (
          <DayChangeRow key={dayChange.date} {...dayChange} />
        ))}
      </ListGroup>
    );
  }

  return (
    <View>
      <SectionHeader title={t('corrections:preview.title')} />
      {renderBody()}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: 2 },
  arrow: { marginTop: 22 },
  outdated: { opacity: 0.5 },
});
