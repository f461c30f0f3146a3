import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, ListRow, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { DayBadges } from '../time/DayBadges';

/** A list row for the API's TimesheetRow. */
export function TimesheetRow({ row: { person, totals }, onPress }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const hasProblems = totals.problemDayCount > 0;
  return (
    <ListRow
      leading={<Avatar name={person.fullName} tone={hasProblems ? 'warning' : 'accent'} />}
      title={person.fullName}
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
      {hasProblems && (
        <Badge
          tone="warning"
          icon="alert-circle"
          label={t('timesheets:problemDays', { count: totals.problemDayCount })}
        />
      )}
      <DayBadges summary={totals} overtimeMinutes={totals.overtimeMinutes} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
