import { useTranslation } from 'react-i18next';

import { Banner, Text } from '..';
import { useFormat } from '../../hooks/format';
import { useSession } from '../../hooks/runtime';
import { roundToMinutes } from '../../utils/duration';

const ADVICE_BY_REJECTION = {
  expired_code: 'staleCode',
  invalid_code: 'staleCode',
  future_time: 'wrongClock',
  device_revoked: 'account',
  account_inactive: 'account',
  duplicate: 'duplicate',
};

/** Says what a status other than Sending or Sent means for the employee. */
export function StatusNotice({ record, status }) {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.isExpired);
  const reason = record.reason && t(`records:reason.${record.reason}`);

  if (status === 'rejected') {
    const advice = ADVICE_BY_REJECTION[record.reason] ?? 'other';
    return <Banner tone="error" title={reason} message={t(`scan:result.rejection.${advice}`)} />;
  }
  if (status === 'underReview') {
    return <Banner tone="warning" title={reason} message={t('scan:result.underReview')} />;
  }
  if (status !== 'savedOffline') return null;
  return (
    <Text variant="detail" tone="secondary" align="center">
      {isExpired ? t('scan:result.sessionExpired') : t('scan:result.savedOffline')}
    </Text>
  );
}

/** Points out the sign of a forgotten scan: a long `shift`, or an earlier one that has no exit. */
export function ForgottenScanNotice({ shift }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const problem = shift.isLong ? 'longShift' : 'missingExit';
  return (
    <Banner
      tone="warning"
      title={t(`scan:result.${problem}.title`, {
        duration: formatDuration(roundToMinutes(shift.durationMs)),
        date: formatDate(shift.date, 'full'),
      })}
      message={t(`scan:result.${problem}.message`)}
    />
  );
}
