import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, ErrorBanner, Icon, ListGroup, ListSkeleton, SectionHeader, Text } from '..';
import { SPACING } from '../../constants/layout';
import { isTemporaryError } from '../../hooks/corrections';
import { useFormat } from '../../hooks/format';
import { DayBadges } from '../time/DayBadges';
import { ShiftTimes } from '../time/ShiftTimes';

// Above this font scale, a duration does not fit half of a phone's width.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

function DayColumn({ label, summary, tone, isStacked }) {
  const { formatDuration } = useFormat();
  return (
    <View accessible style={[styles.column, !isStacked && styles.halfWidth]}>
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
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={styles.row}>
      <Text>{formatDate(date, 'full')}</Text>
      <View style={isStacked ? styles.stack : styles.columns}>
        <DayColumn
          label={t('corrections:preview.before')}
          summary={before}
          tone="secondary"
          isStacked={isStacked}
        />
        {!isStacked && (
          <Icon name="arrow-forward" size={16} tone="secondary" style={styles.arrow} />
        )}
        <DayColumn
          label={t('corrections:preview.after')}
          summary={after}
          tone="primary"
          isStacked={isStacked}
        />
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
  stack: { gap: SPACING.md },
  column: { gap: 2 },
  halfWidth: { flex: 1 },
  arrow: { marginTop: 22 },
  outdated: { opacity: 0.5 },
});
