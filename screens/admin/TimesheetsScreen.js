import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { ExportButton } from '../../components/export/ExportButton';
import { PersonFilters } from '../../components/timesheets/PersonFilters';
import { ReportPeriodPicker } from '../../components/timesheets/ReportPeriodPicker';
import { TimesheetList } from '../../components/timesheets/TimesheetList';
import { useDebouncedValue } from '../../hooks/debounce';
import { useReportPeriod } from '../../hooks/reportPeriod';

export function TimesheetsScreen() {
  const { t } = useTranslation();

  const reportPeriod = useReportPeriod(useLocalSearchParams());
  const [siteId, setSiteId] = useState();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const scope = { ...reportPeriod.range, ...(siteId && { siteId }) };

  return (
    <Screen
      title={t('timesheets:title')}
      isScrollable={false}
      action={<ExportButton params={scope} />}
      toolbar={<ReportPeriodPicker {...reportPeriod} />}
    >
      <TimesheetList
        // The list keeps its rows during a search, but must not show them under another period.
        key={JSON.stringify(scope)}
        scope={scope}
        search={search}
        filters={
          <PersonFilters
            searchText={searchText}
            onSearchChange={setSearchText}
            siteId={siteId}
            onSiteChange={setSiteId}
          />
        }
      />
    </Screen>
  );
}
