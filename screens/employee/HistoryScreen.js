import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  ActionRow,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  ListGroup,
  ListSkeleton,
  PeriodPicker,
  RefreshErrorBanner,
  Screen,
  VirtualList,
} from '../../components';
import { DayRecords } from '../../components/time/DayRecords';
import { useMe } from '../../hooks/account';
import { useOpenRequests } from '../../hooks/corrections';
import { usePeriodRange } from '../../hooks/period';
import { useHasRecords, useRecords } from '../../hooks/records';
import { useFilters, useIsOnline, useRuntime, useToday } from '../../hooks/runtime';
import { isDateInRange, listDates } from '../../utils/period';
import { addEmptyDays } from '../../utils/recordDays';

function EmptyPeriod({ unit, isNewEmployee, onAddTime }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isNewEmployee ? 'qr-code-outline' : 'calendar-clear-outline'}
      title={isNewEmployee ? t('history:empty.current.title') : t(`history:empty.past.${unit}`)}
      message={isNewEmployee ? t('history:empty.current.message') : t('history:empty.past.message')}
    >
      <Button variant="text" size="small" title={t('history:addMissingTime')} onPress={onAddTime} />
    </EmptyState>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { filters } = useRuntime();
  const me = useMe();
  const isOnline = useIsOnline();
  const today = useToday();
  const period = useFilters((state) => state.history);
  const range = usePeriodRange(period);
  const { days: recordDays, isComplete, error, refresh } = useRecords(range);
  const isNewEmployee = !useHasRecords() && range.to >= today;
  const openRequests = useOpenRequests(me?.id).data ?? [];
  // A request to add a whole shift concerns a day that has no records.
  const requestDates = openRequests
    .map(({ workDate }) => workDate)
    .filter((date) => isComplete && isDateInRange(date, range));
  const days = addEmptyDays(recordDays, requestDates);
  const hasDays = days.length > 0;

  // The form starts on the last past day without records, the likeliest one to be missing.
  function addMissingTime() {
    const date = listDates(range).findLast(
      (candidate) => candidate < today && !days.some((day) => day.date === candidate),
    );
    router.push({ pathname: '/corrections/new', params: date ? { date } : {} });
  }

  function renderNotice() {
    if (!isComplete) {
      return error && hasDays && <Banner tone="warning" message={t('history:notLoaded')} />;
    }
    return (error || !isOnline) && <RefreshErrorBanner error={error} onRetry={refresh} />;
  }

  function renderPlaceholder() {
    if (isComplete) {
      return (
        <EmptyPeriod unit={period.unit} isNewEmployee={isNewEmployee} onAddTime={addMissingTime} />
      );
    }
    return error ? <ErrorState error={error} onRetry={refresh} /> : <ListSkeleton />;
  }

  return (
    <Screen
      title={t('common:tab.history')}
      isScrollable={false}
      action={
        <IconButton
          icon="file-tray-outline"
          variant="soft"
          label={t('corrections:myRequests')}
          onPress={() => router.push('/corrections')}
        />
      }
      toolbar={
        <PeriodPicker period={period} onChange={(next) => filters.setPeriod('history', next)} />
      }
    >
      <VirtualList
        key={`${range.from}/${range.to}`}
        isGrouped={false}
        items={[...days].reverse()}
        keyExtractor={(day) => day.date}
        initialNumToRender={7}
        renderItem={(day) => (
          <DayRecords
            day={day}
            hasTotal={isComplete}
            isLocked={day.date <= me?.lockedThrough}
            openRequest={openRequests.find(({ workDate }) => workDate === day.date)}
          />
        )}
        header={renderNotice()}
        empty={renderPlaceholder()}
        footer={
          hasDays && (
            <ListGroup>
              <ActionRow icon="add" title={t('history:addMissingTime')} onPress={addMissingTime} />
            </ListGroup>
          )
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
