import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { listBadgeKinds, PersonBadge } from './PersonBadge';

export function PersonSummary({ person }) {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormat();
  const badgeKinds = listBadgeKinds(person);
  return (
    <Card style={styles.card}>
      <Avatar name={person.fullName} size={64} />
      <View style={styles.texts}>
        <Text variant="heading" align="center" role="heading">
          {person.fullName}
        </Text>
        {person.email && (
          <Text variant="paragraph" tone="secondary" align="center" selectable>
            {person.email}
          </Text>
        )}
        <Text variant="detail" tone="secondary" align="center">
          {joinDetails(
            t('people:employeeNo', { employeeNo: person.employeeNo }),
            t('people:person.joined', { date: formatDate(Date.parse(person.createdAt)) }),
          )}
        </Text>
      </View>
      {badgeKinds.length > 0 && (
        <View style={styles.badges}>
          {badgeKinds.map((kind) => (
            <PersonBadge key={kind} kind={kind} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  texts: { alignSelf: 'stretch', gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
