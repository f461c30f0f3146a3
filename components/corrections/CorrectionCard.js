import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { PersonHeader } from '../review/PersonHeader';
import { CorrectionBadge } from './CorrectionBadge';
import { useChangeText } from './useChangeText';

/** A correction in a list. `hasPerson` leads with who asked, in place of the status. */
export function CorrectionCard({ correction, hasPerson = false }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormat();
  const getChangeText = useChangeText();
  const date = formatDate(correction.workDate, 'full');

  return (
    <Card style={styles.card} onPress={() => router.push(`/corrections/${correction.id}`)}>
      {hasPerson ? (
        <PersonHeader name={correction.person.fullName} subtitle={date} />
      ) : (
        <View style={styles.heading}>
          <Text variant="label" tone="secondary">
            {date}
          </Text>
          <CorrectionBadge correction={correction} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          {correction.changes.map((summary, index) => (
            <Text key={index}>{getChangeText(summary)}</Text>
          ))}
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {correction.reason}
          </Text>
          {correction.note ? (
            <Text variant="detail" numberOfLines={3}>
              {t('corrections:answer', { name: correction.decidedBy, note: correction.note })}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
