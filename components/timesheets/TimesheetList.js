import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorBanner, ListGroup, ListSkeleton, PagedList } from '..';
import { useFormat } from '../../hooks/format';
import { useTimesheetList, useTimesheetTotals } from '../../hooks/timesheet';
import { NoSearchResults } from '../people/NoSearchResults';
import { LockRow } from './LockRow';
import { TimesheetRow } from './TimesheetRow';
import { TotalsCard } from './TotalsCard';

function Summary({ query, range }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const totals = query.data;
  const problemText =
    totals?.problemDayCount > 0 && t('timesheets:problemDays', { count: totals.problemDayCount });
  return (
    <>
      {totals && (
        <TotalsCard
          totals={totals}
          caption={joinDetails(t('timesheets:totals.caption'), problemText)}
        />
      )}
      {!totals && !query.error && <ListSkeleton cardCount={1} rowCount={0} />}
      <ListGroup>
        <LockRow range={range} />
      </ListGroup>
    </>
  );
}

/** `scope` is `{ from, to, siteId }`. The `filters` element scrolls with the list. */
export function TimesheetList({ scope, search, filters }) {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useTimesheetList({ ...scope, search });
  const totalsQuery = useTimesheetTotals(scope);
  const openTimesheet = (userId) =>
    router.push({ pathname: '/admin/timesheet/[userId]', params: { userId, ...scope } });

  return (
    <PagedList
      query={query}
      keyExtractor={(row) => row.person.id}
      renderItem={(row) => <TimesheetRow row={row} onPress={() => openTimesheet(row.person.id)} />}
      onRefresh={() => Promise.all([query.refetch(), totalsQuery.refetch()])}
      skeleton={<ListSkeleton cardCount={1} rowCount={4} />}
      header={
        <>
          {filters}
          {!query.error && <ErrorBanner error={totalsQuery.error} onRetry={totalsQuery.refetch} />}
          {query.data && !search && (
            <Summary query={totalsQuery} range={{ from: scope.from, to: scope.to }} />
          )}
        </>
      }
      empty={
        search ? (
          <NoSearchResults />
        ) : (
          <EmptyState
            icon="document-text-outline"
            title={t('timesheets:empty.title')}
            message={t('timesheets:empty.message')}
          />
        )
      }
    />
  );
}
