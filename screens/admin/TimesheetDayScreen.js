import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  ActionRow,
  EmptyState,
  ListGroup,
  ListSkeleton,
  QueryView,
  Screen,
} from '../../components';
import { DayRecords } from '../../components/time/DayRecords';
import { LockRow } from '../../components/timesheets/LockRow';
import { TotalsCard } from '../../components/timesheets/TotalsCard';
import { useOpenRequests } from '../../hooks/corrections';
import { useFormat } from '../../hooks/format';
import { useSession } from '../../hooks/runtime';
import { useTimesheetDay } from '../../hooks/timesheet';
import { getShiftProblem } from '../../utils/recordStatus';

function DayContent({ day: { person, totals, recordDay }, date }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormat();
  const isLocked = useSession((session) => date <= session.me?.lockedThrough);
  const openRequest = useOpenRequests(person.id).data?.find(({ workDate }) => workDate === date);
  // For a day with a problem, DayRecords offers the correction.
  const canAddRecords = !isLocked && !recordDay?.shifts.some(getShiftProblem);
  const openCorrectionForm = () =>
    router.push({ pathname: '/corrections/new', params: { userId: person.id, date } });

  return (
    <>
      {isLocked && (
        <ListGroup>
          <LockRow range={{ from: date, to: date }} />
        </ListGroup>
      )}
      {recordDay ? (
        <>
          <TotalsCard totals={totals} caption={formatDate(date)} />
          <DayRecords
            day={recordDay}
            userId={person.id}
            openRequest={openRequest}
            isLocked={isLocked}
            hasTotal={false}
          />
          {canAddRecords && (
            <ListGroup>
              <ActionRow
                icon="add-circle-outline"
                title={t('timesheets:day.addRecords')}
                hasChevron
                onPress={openCorrectionForm}
              />
            </ListGroup>
          )}
        </>
      ) : (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('timesheets:day.empty.title', { date: formatDate(date) })}
          message={t('timesheets:day.empty.message')}
          actionLabel={t('timesheets:day.addRecords')}
          onAction={canAddRecords ? openCorrectionForm : undefined}
        />
      )}
    </>
  );
}

export function TimesheetDayScreen() {
  const { t } = useTranslation();
  const { userId, date } = useLocalSearchParams();
  const query = useTimesheetDay(userId, date);
  return (
    <Screen
      title={query.data?.person.fullName ?? t('timesheets:person.title')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListSkeleton cardCount={1} rowCount={2} />}>
        {(day) => <DayContent day={day} date={date} />}
      </QueryView>
    </Screen>
  );
}
