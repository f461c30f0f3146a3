import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, ListRow, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';

/** A list row for the API's TimesheetRow. */
export function TimesheetRow({ row: { person, totals }, onPress }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const hasProblems = totals.problemDayCount > 0;
  return (
    <ListRow
      leading={<Avatar name={person.fullName} tone={hasProblems ? 'warning' : 'accent'} />}
      title={person.fullName}
      hasChevron={false}
      onPress={onPress}
    >
      <View style={styles.figures}>
        <Text variant="detail" tone="secondary">
          {t('people:employeeNo', { employeeNo: person.employeeNo })}
        </Text>
        <Text variant="strong" tone={totals.workedMinutes > 0 ? 'primary' : 'secondary'} isTabular>
          {formatDuration(totals.workedMinutes)}
        </Text>
      </View>
      {(hasProblems || totals.overtimeMinutes > 0) && (
        <View style={styles.badges}>
          {hasProblems && (
            <Badge
              tone="warning"
              icon="alert-circle"
              label={t('timesheets:problemDays', { count: totals.problemDayCount })}
            />
          )}
          {totals.pendingMinutes > 0 && (
            <Badge
              tone="warning"
              label={t('hours:pending', { duration: formatDuration(totals.pendingMinutes) })}
            />
          )}
          {totals.overtimeMinutes > 0 && (
            <Badge
              tone="accent"
              label={t('hours:overtime', { duration: formatDuration(totals.overtimeMinutes) })}
            />
          )}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingVertical: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
