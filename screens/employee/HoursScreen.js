import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  ListGroup,
  ListRow,
  ListSkeleton,
  PeriodPicker,
  RefreshErrorBanner,
  Screen,
  VirtualList,
} from '../../components';
import { DayRow } from '../../components/time/DayRow';
import { HoursCard } from '../../components/time/HoursCard';
import { useOpenHistory } from '../../hooks/history';
import { usePeriodRange } from '../../hooks/period';
import { useFilters, useRuntime, useSession } from '../../hooks/runtime';
import { useOwnTimesheet } from '../../hooks/timesheet';

export function HoursScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const openHistory = useOpenHistory();
  const { filters } = useRuntime();
  const userId = useSession((session) => session.me?.id);
  const period = useFilters((state) => state.hours);
  const range = usePeriodRange(period);
  const { days, totals, isComplete, isOvertimeUnavailable, error, refresh } =
    useOwnTimesheet(range);
  const hasHours = isComplete && days.length > 0;

  function getFootnote() {
    if (isOvertimeUnavailable) return t('hours:overtimeUnavailable');
    return totals.pendingMinutes > 0 ? t('hours:pendingExplanation') : undefined;
  }

  function renderPlaceholder() {
    if (isComplete) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          title={t(`hours:empty.${period.unit}`)}
          message={t('hours:empty.message')}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <ListSkeleton cardCount={1} rowCount={4} />
    );
  }

  return (
    <Screen
      title={t('common:tab.hours')}
      isScrollable={false}
      toolbar={
        <PeriodPicker period={period} onChange={(next) => filters.setPeriod('hours', next)} />
      }
    >
      <VirtualList
        items={hasHours ? days : []}
        keyExtractor={(day) => day.date}
        renderItem={(day) => <DayRow day={day} onPress={() => openHistory(day.date)} />}
        header={
          isComplete && (
            <>
              <RefreshErrorBanner error={error} onRetry={refresh} />
              {hasHours && (
                <HoursCard totals={totals} days={days} range={range} footnote={getFootnote()} />
              )}
            </>
          )
        }
        empty={renderPlaceholder()}
        footer={
          hasHours && (
            <ListGroup>
              <ListRow
                icon="share-outline"
                tone="neutral"
                title={t('hours:export')}
                onPress={() => router.push({ pathname: '/export', params: { userId, ...range } })}
              />
            </ListGroup>
          )
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
