import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionRow,
  Banner,
  Card,
  ListGroup,
  ListSkeleton,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { RecordTypeIcon } from '../../components/records';
import { Evidence } from '../../components/review/Evidence';
import { NoteRow } from '../../components/review/NoteRow';
import { ReasonBadge } from '../../components/review/ReasonBadge';
import { ReviewControls } from '../../components/review/ReviewControls';
import { RecordFacts } from '../../components/time/RecordFacts';
import { SPACING } from '../../constants/layout';
import { useMe } from '../../hooks/account';
import { useFormat } from '../../hooks/format';
import { usePerson } from '../../hooks/people';
import { useRecord } from '../../hooks/records';
import { useSession } from '../../hooks/runtime';
import { canAcceptRecord, canRejectRecord, getReviewReason } from '../../utils/recordEvidence';
import { isCountedRecord } from '../../utils/timesheet';

function PersonName({ userId }) {
  const { joinDetails } = useFormat();
  const person = usePerson(userId).data?.person;
  return <Text align="center">{joinDetails(person?.fullName, person?.employeeNo)}</Text>;
}

function RecordHeading({ record, isOwn }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  return (
    <View accessible style={styles.heading}>
      <RecordTypeIcon type={record.type} isCounted={isCountedRecord(record)} size={56} />
      <Text variant="subheading" style={styles.type}>
        {t(`records:type.${record.type}`)}
      </Text>
      <Text variant="figure" isTabular tone={record.isVoided ? 'secondary' : 'primary'}>
        {formatTime(record.scannedAt)}
      </Text>
      <Text variant="paragraph" tone="secondary" align="center">
        {formatDate(record.scannedAt, 'full')}
      </Text>
      {!isOwn && <PersonName userId={record.userId} />}
    </View>
  );
}

function getNoticeName(record) {
  if (record.isLocalOnly) return record.serverStatus ? 'refused' : 'queued';
  if (record.isVoided) return 'voided';
  return record.isManual ? 'manual' : null;
}

function RecordDetail({ record, isOnServer }) {
  const { t } = useTranslation();
  const router = useRouter();
  const me = useMe();
  const isAdmin = useSession((session) => session.isAdmin);
  const isOwn = record.userId === me?.id;
  const isLocked = record.workDate <= me?.lockedThrough;
  const noticeName = getNoticeName(record);
  const canReview = isAdmin && (canAcceptRecord(record) || canRejectRecord(record));
  const canCorrect = Boolean(record.serverStatus) && !record.isVoided && !isLocked;
  const pushWithRecord = (pathname, params) =>
    router.push({ pathname, params: { recordId: record.id, ...params } });

  return (
    <>
      <RecordHeading record={record} isOwn={isOwn} />
      {noticeName && (
        <Banner
          tone={noticeName === 'refused' ? 'warning' : 'accent'}
          icon={noticeName === 'queued' ? 'cloud-upload-outline' : undefined}
          message={t(`history:record.notice.${noticeName}`)}
        />
      )}
      {isOnServer && getReviewReason(record) && (
        <Card style={styles.card}>
          <View style={styles.evidence}>
            <ReasonBadge record={record} />
            <Evidence record={record} />
          </View>
          {canReview && <ReviewControls record={record} />}
        </Card>
      )}
      <RecordFacts record={record} />
      {record.reviewedBy && (
        <ListGroup>
          <NoteRow
            name={record.reviewedBy}
            title={t('history:record.reviewedBy', { name: record.reviewedBy })}
            at={record.reviewedAt}
            note={record.note}
          />
        </ListGroup>
      )}
      <ListGroup footnote={isLocked ? t('history:record.locked') : undefined}>
        {canCorrect && (
          <ActionRow
            icon="create-outline"
            title={isOwn ? t('history:day.askForCorrection') : t('history:record.correct')}
            hasChevron
            onPress={() => pushWithRecord('/corrections/new')}
          />
        )}
        {isOnServer && (
          <ActionRow
            icon="receipt-outline"
            title={t('history:record.auditLog')}
            hasChevron
            onPress={() => pushWithRecord('/audit', { userId: record.userId })}
          />
        )}
      </ListGroup>
    </>
  );
}

export function RecordScreen() {
  const { t } = useTranslation();
  const query = useRecord(useLocalSearchParams().id);
  return (
    <Screen title={t('history:record.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ListSkeleton cardCount={1} rowCount={4} />}>
        {(record) => <RecordDetail record={record} isOnServer={query.isOnServer} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingBottom: SPACING.sm },
  type: { paddingTop: SPACING.md },
  card: { padding: SPACING.lg },
  evidence: { gap: 6 },
});
