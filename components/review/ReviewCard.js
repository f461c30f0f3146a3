import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { Evidence } from './Evidence';
import { PersonHeader } from './PersonHeader';
import { ReasonBadge } from './ReasonBadge';
import { ReviewControls } from './ReviewControls';

export function ReviewCard({ review: { record, person, radiusM, shiftStartedAt } }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRecentDateTime, joinDetails } = useFormat();
  return (
    <Card style={styles.card}>
      <PersonHeader
        name={person.fullName}
        subtitle={joinDetails(
          t(`records:type.${record.type}`),
          formatRecentDateTime(record.scannedAt),
          record.siteName,
        )}
        onPress={() => router.push(`/records/${record.id}`)}
      />
      <View style={styles.evidence}>
        <ReasonBadge record={record} />
        <Evidence record={record} radiusM={radiusM} shiftStartedAt={shiftStartedAt} />
      </View>
      <ReviewControls record={record} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  evidence: { gap: 6 },
});
