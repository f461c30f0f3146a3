import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DetailRow, IconTile, ListGroup, Sheet, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/announcement';
import { useFormat } from '../../hooks/format';
import { useCachedDays, useIsDayLoaded } from '../../hooks/records';
import { useOpenCorrection, useResultTimeout } from '../../hooks/scan';
import { findShift } from '../../utils/recordDays';
import { getSyncStatus } from '../../utils/recordStatus';
import { getLocalDate } from '../../utils/timestamp';
import { SyncBadge } from '../records';
import { ForgottenScanNotice, StatusNotice } from './ResultNotice';

const SAVED_ICON = { icon: 'checkmark', tone: 'success' };
const ICONS_BY_STATUS = {
  rejected: { icon: 'close', tone: 'error' },
  underReview: { icon: 'hourglass-outline', tone: 'warning' },
};
const SENT_BADGE = { tone: 'success', icon: 'cloud-done-outline' };

function getResultStatus(record, isSending) {
  if (record.serverStatus) return getSyncStatus(record);
  return isSending ? 'sending' : 'savedOffline';
}

function findSuspectShift(days, shift) {
  if (!shift || shift.exit) return shift?.isLong ? shift : undefined;
  const shifts = days.flatMap((day) => day.shifts);
  const previousShift = shifts[shifts.indexOf(shift) - 1];
  return previousShift?.state === 'missingExit' ? previousShift : undefined;
}

function getCorrectionParams(record, suspectShift) {
  if (suspectShift && !suspectShift.isLong) {
    return { date: suspectShift.date, kind: 'add', type: 'exit' };
  }
  return { recordId: record.id };
}

function ResultSummary({ record, status }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const type = t(`records:type.${record.type}`);
  const time = formatTime(record.scannedAt);
  useAnnouncement(
    status === 'rejected'
      ? t('scan:result.rejectedAnnouncement', { reason: t(`records:reason.${record.reason}`) })
      : t('scan:result.announcement', { type, time, status: t(`records:status.${status}`) }),
  );

  return (
    <View style={styles.summary}>
      <IconTile
        {...(ICONS_BY_STATUS[status] ?? SAVED_ICON)}
        size={72}
        isRound
        style={styles.icon}
      />
      <Text variant="heading" role="heading">
        {type}
      </Text>
      <Text variant="figure" isTabular numberOfLines={1} adjustsFontSizeToFit style={styles.time}>
        {time}
      </Text>
      <SyncBadge status={status} {...(status === 'sent' && SENT_BADGE)} style={styles.badge} />
    </View>
  );
}

function ResultDetails({ record, day }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const workedLabel =
    day.date === getLocalDate(record.scannedAt)
      ? t('scan:result.workedToday')
      : t('scan:result.workedOn', { date: formatDate(day.date, 'weekdayShort') });
  return (
    <ListGroup>
      {record.siteName && <DetailRow label={t('scan:result.site')} value={record.siteName} />}
      {(record.type === 'exit' || day.workedMinutes > 0) && (
        <DetailRow label={workedLabel} value={formatDuration(day.workedMinutes)} />
      )}
      {day.pendingMinutes > 0 && (
        <DetailRow
          label={t('scan:result.pending')}
          value={formatDuration(day.pendingMinutes)}
          tone="warning"
        />
      )}
    </ListGroup>
  );
}

/** Shows a record that is on disk, and follows it from Sending to the server's verdict. */
export function ResultSheet({ record, isSending, onScanAgain, onClose }) {
  const { t } = useTranslation();
  const openCorrection = useOpenCorrection();
  const date = getLocalDate(record.scannedAt);
  const days = useCachedDays(date);
  const isDayLoaded = useIsDayLoaded(date);
  const status = getResultStatus(record, isSending);
  // Without the earlier records, an exit would be shown with a total of zero.
  const shift = isDayLoaded ? findShift(days, record.id) : undefined;
  const day = days.find((candidate) => candidate.date === shift?.date);
  const suspectShift = findSuspectShift(days, shift);
  const isRejected = status === 'rejected';
  useResultTimeout(record, onClose);

  const footer = (
    <>
      {isRejected && <Button title={t('scan:action.scanAgain')} onPress={() => onScanAgain()} />}
      <Button
        title={t('common:action.done')}
        variant={isRejected ? 'secondary' : 'primary'}
        onPress={onClose}
      />
      <Button
        title={t('scan:action.correction')}
        variant="text"
        size="small"
        onPress={() => openCorrection(getCorrectionParams(record, suspectShift))}
      />
    </>
  );

  return (
    <Sheet isVisible onClose={onClose} footer={footer}>
      <ResultSummary record={record} status={status} />
      <StatusNotice record={record} status={status} />
      {suspectShift && <ForgottenScanNotice shift={suspectShift} />}
      {day && <ResultDetails record={record} day={day} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: SPACING.xs },
  icon: { marginBottom: SPACING.md },
  time: { fontSize: 52, lineHeight: 62 },
  badge: { alignSelf: 'center', marginTop: SPACING.xs },
});
