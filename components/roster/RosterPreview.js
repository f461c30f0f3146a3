import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Banner, Card, FeatureRow, ListRow, Text, VirtualList } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';

// In the order of the list.
const OUTCOME_TONES = {
  invalid: 'error',
  updated: 'accent',
  added: 'success',
  unchanged: 'neutral',
};
const OUTCOMES = Object.keys(OUTCOME_TONES);

// Above this font scale, the four counts form two rows of two.
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

const PreviewRow = memo(function PreviewRow({ row }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const { rowNumber, fullName, email, employeeNo, outcome, problem, conflictingRowNumber } = row;
  return (
    <ListRow
      title={fullName || t('roster:preview.noName')}
      titleTone={fullName ? 'primary' : 'secondary'}
      subtitle={joinDetails(
        t('roster:preview.row', { rowNumber }),
        employeeNo && t('people:employeeNo', { employeeNo }),
      )}
      badge={<Badge tone={OUTCOME_TONES[outcome]} label={t(`roster:outcome.${outcome}`)} />}
    >
      {email ? (
        <Text variant="detail" tone="secondary">
          {email}
        </Text>
      ) : null}
      {problem && (
        <Text variant="detail" tone="error">
          {t(`roster:rowProblem.${problem}`, { conflictingRowNumber })}
        </Text>
      )}
    </ListRow>
  );
});

function OutcomeCount({ outcome, count }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { fontScale } = useWindowDimensions();
  const tone = count > 0 ? OUTCOME_TONES[outcome] : 'secondary';
  return (
    <View
      accessible
      style={[styles.count, fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.halfWidth]}
    >
      <Text variant="heading" tone={tone} isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" tone="secondary">
        {t(`roster:outcome.${outcome}`)}
      </Text>
    </View>
  );
}

/** The rows of an API `RosterResult`, problems first. */
export function RosterPreview({ fileName, result }) {
  const { t } = useTranslation();
  const rows = useMemo(
    () => OUTCOMES.flatMap((outcome) => result.rows.filter((row) => row.outcome === outcome)),
    [result],
  );
  return (
    <VirtualList
      items={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={(row) => <PreviewRow row={row} />}
      header={
        <>
          <Card>
            <FeatureRow
              icon="document-text-outline"
              title={fileName}
              description={t('roster:preview.notSaved')}
            />
            <View style={styles.counts}>
              <OutcomeCount outcome="added" count={result.addedCount} />
              <OutcomeCount outcome="updated" count={result.updatedCount} />
              <OutcomeCount outcome="unchanged" count={result.unchangedCount} />
              <OutcomeCount outcome="invalid" count={result.invalidCount} />
            </View>
          </Card>
          {result.invalidCount > 0 && (
            <Banner
              tone="warning"
              message={t('roster:preview.invalidNotice', { count: result.invalidCount })}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  count: { flexGrow: 1 },
  halfWidth: { flexBasis: '40%' },
});
