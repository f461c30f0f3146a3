import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Field, OptionList, Screen, SegmentedControl, Select } from '../../components';
import { ExportControls } from '../../components/export/ExportControls';
import { PersonSelect } from '../../components/export/PersonSelect';
import { ReportPeriodPicker } from '../../components/timesheets/ReportPeriodPicker';
import { useReportExport } from '../../hooks/reportExport';
import { useReportPeriod } from '../../hooks/reportPeriod';
import { useSession, useUnsentCount } from '../../hooks/runtime';
import { useSiteOptions } from '../../hooks/siteOptions';

const REPORT_ICONS = {
  totals: 'calculator-outline',
  days: 'calendar-outline',
  records: 'list-outline',
};
const FORMATS = ['xlsx', 'csv'];

export function ExportScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const isOwn = useSession(({ isAdmin, me }) => !isAdmin || params.userId === me?.id);
  const unsentCount = useUnsentCount();
  const siteOptions = useSiteOptions();
  const reportPeriod = useReportPeriod(params);
  const { startExport, cancelExport, progress, failure } = useReportExport();
  const [options, setOptions] = useState({
    userId: params.userId,
    siteId: params.siteId,
    report: params.userId || isOwn ? 'days' : 'totals',
    format: FORMATS[0],
  });
  const createSetter = (name) => (value) => setOptions({ ...options, [name]: value });
  const audience = isOwn || options.userId ? 'person' : 'everyone';

  return (
    <Screen
      title={isOwn ? t('hours:export') : t('export:title')}
      footer={
        <ExportControls
          progress={progress}
          failure={failure}
          onStart={() => startExport({ ...options, ...reportPeriod.range })}
          onCancel={cancelExport}
        />
      }
    >
      {isOwn && unsentCount > 0 && (
        <Banner tone="warning" message={t('export:unsentRecords', { count: unsentCount })} />
      )}
      <ReportPeriodPicker {...reportPeriod} />
      {!isOwn && <PersonSelect userId={options.userId} onChange={createSetter('userId')} />}
      {(!isOwn || params.siteId) && (
        <Select
          label={t('timesheets:filter.site')}
          options={siteOptions}
          value={options.siteId}
          onChange={createSetter('siteId')}
        />
      )}
      <OptionList
        title={t('export:report.title')}
        options={Object.entries(REPORT_ICONS).map(([report, icon]) => ({
          value: report,
          icon,
          label: t(`export:report.name.${audience}.${report}`),
          description: t(`export:report.description.${report}`),
        }))}
        value={options.report}
        onChange={createSetter('report')}
      />
      <Field label={t('export:format.title')}>
        <SegmentedControl
          options={FORMATS.map((value) => ({ value, label: t(`export:format.name.${value}`) }))}
          value={options.format}
          onChange={createSetter('format')}
        />
      </Field>
    </Screen>
  );
}
