import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, ListSkeleton, QueryView, Screen, VirtualList } from '../../components';
import { ExportButton } from '../../components/export/ExportButton';
import { DayRow } from '../../components/time/DayRow';
import { HoursCard } from '../../components/time/HoursCard';
import { ReportPeriodPicker } from '../../components/timesheets/ReportPeriodPicker';
import { TimesheetActions } from '../../components/timesheets/TimesheetActions';
import { useFormat } from '../../hooks/format';
import { usePerson } from '../../hooks/people';
import { useReportPeriod } from '../../hooks/reportPeriod';
import { useSites } from '../../hooks/runtime';
import { useTimesheet } from '../../hooks/timesheet';

const hasProblem = ({ summary }) =>
  summary.missingEntry || summary.missingExit || summary.shifts.some((shift) => shift.isPending);

function TimesheetSummary({ timesheet: { totals, days }, range, onOpenDay }) {
  const { t } = useTranslation();
  const { formatDuration, formatDate } = useFormat();
  const firstProblemDay = days.find(hasProblem);
  if (days.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('timesheets:empty.title')}
        message={t('timesheets:person.empty')}
      />
    );
  }
  return (
    <>
      {firstProblemDay && (
        <Banner
          tone="warning"
          title={t('timesheets:problemDays', { count: totals.problemDayCount })}
          message={t('timesheets:person.firstProblem', {
            date: formatDate(firstProblemDay.date, 'full'),
          })}
          onPress={() => onOpenDay(firstProblemDay.date)}
        />
      )}
      <HoursCard
        totals={totals}
        days={days}
        range={range}
        footnote={
          totals.overtimeMinutes > 0 &&
          t('timesheets:person.regular', { duration: formatDuration(totals.regularMinutes) })
        }
      />
    </>
  );
}

export function TimesheetScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { userId, siteId, from, to } = useLocalSearchParams();
  const reportPeriod = useReportPeriod({ from, to });
  const { range } = reportPeriod;
  const query = useTimesheet(userId, { ...range, siteId });
  // Independent of the period, so that the title stays while another period loads.
  const person = usePerson(userId).data?.person;
  const site = useSites().find(({ id }) => id === siteId);
  const openDay = (date) => router.push(`/admin/timesheet/${userId}/${date}`);
  const exportParams = { userId, ...range, ...(siteId && { siteId }) };

  return (
    <Screen
      title={(person ?? query.data?.person)?.fullName ?? t('timesheets:person.title')}
      isScrollable={false}
      action={<ExportButton params={exportParams} />}
      toolbar={<ReportPeriodPicker {...reportPeriod} />}
    >
      <VirtualList
        items={query.data?.days ?? []}
        keyExtractor={(day) => day.date}
        renderItem={(day) => (
          <DayRow day={day} dateStyle="weekdayShort" onPress={() => openDay(day.date)} />
        )}
        header={
          <>
            {site && (
              <Banner
                icon="business-outline"
                message={t('timesheets:person.siteFilter', { siteName: site.name })}
                actionLabel={t('timesheets:person.showAllSites')}
                onPress={() => router.setParams({ siteId: undefined })}
              />
            )}
            <QueryView query={query} skeleton={<ListSkeleton cardCount={1} rowCount={4} />}>
              {(timesheet) => (
                <TimesheetSummary timesheet={timesheet} range={range} onOpenDay={openDay} />
              )}
            </QueryView>
          </>
        }
        footer={
          query.data && <TimesheetActions userId={userId} range={range} onOpenDay={openDay} />
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
