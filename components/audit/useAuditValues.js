import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { getAuditedStatus, listAuditChanges } from '../../utils/auditChanges';

const WEEKDAYS = FIELD_LIMITS.OrganisationSettings.weekStart.enum;

/** Returns `listValueLines(entry)`: the `{ label, text }` lines of an entry's before and after. */
export function useAuditValues() {
  const { t } = useTranslation();
  const format = useFormat();
  const formattersByProperty = {
    fullName: String,
    name: String,
    siteName: String,
    employeeNo: String,
    role: (role) => t(`audit:role.${role}`),
    status: (status) => t(`audit:status.${status}`),
    coordinates: String,
    radiusM: format.formatDistance,
    rotationSec: (count) => t('audit:seconds', { count }),
    timeZone: (timeZone) => timeZone.replaceAll('_', ' '),
    weekStart: (weekday) => format.formatWeekday(WEEKDAYS.indexOf(weekday)),
    maxShiftHours: (count) => t('common:format.hours', { count }),
    weeklyOvertimeMinutes: format.formatDuration,
    dailyOvertimeMinutes: format.formatDuration,
    retentionMonths: (count) => t('audit:months', { count }),
    lockedThrough: format.formatDate,
    addedCount: format.formatNumber,
    updatedCount: format.formatNumber,
  };

  function formatRecords(records) {
    const lines = records.map((record) =>
      format.joinDetails(
        t(`records:type.${record.type}`),
        format.formatRecentDateTime(record.scannedAt),
        t(`audit:recordStatus.${getAuditedStatus(record)}`),
      ),
    );
    return lines.join('\n') || t('audit:noRecord');
  }

  function listRecordLines({ before, after }) {
    if (before.records.length + after.records.length === 0) return [];
    const beforeText = formatRecords(before.records);
    const afterText = formatRecords(after.records);
    if (beforeText === afterText) return [{ label: t('audit:unchanged'), text: afterText }];
    return [
      { label: t('audit:before'), text: beforeText },
      { label: t('audit:after'), text: afterText },
    ];
  }

  function listPropertyLines(entry) {
    const changes = listAuditChanges(entry, Object.keys(formattersByProperty));
    return changes.map(({ property, before, after }) => {
      const formatValue = (value) =>
        value === undefined ? t('audit:noValue') : formattersByProperty[property](value);
      const text =
        entry.before && entry.after
          ? t('audit:change', { before: formatValue(before), after: formatValue(after) })
          : formatValue(after ?? before);
      return { label: t(`audit:property.${property}`), text };
    });
  }

  return (entry) => (entry.after?.records ? listRecordLines(entry) : listPropertyLines(entry));
}
