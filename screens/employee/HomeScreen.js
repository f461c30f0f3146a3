import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  RefreshErrorBanner,
  Screen,
} from '../../components';
import { ProblemNotice, QueueNotices } from '../../components/home/HomeNotices';
import { LatestRecords } from '../../components/home/LatestRecords';
import { StatusCard } from '../../components/home/StatusCard';
import { useFormat } from '../../hooks/format';
import { useIsDayLoaded, useRecords } from '../../hooks/records';
import { useClockValue, useSession, useToday, useUnsentCount } from '../../hooks/runtime';
import { addDaysToDate } from '../../utils/period';
import { findCurrentShift } from '../../utils/workday';

// Before today, it covers this week and this month, so that History and Hours open from the cache.
// After today, it marks dates as known to be empty, so that they count as complete when offline.
const LOADED_DAY_COUNT = 35;

function getDayPart(now) {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function HomeContent({ records: { days, error, refresh }, today }) {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.isExpired);
  const unsentCount = useUnsentCount();
  const isStatusKnown = useIsDayLoaded(today);
  // A notice about the queue already explains why nothing could be refreshed.
  const refreshNotice = !isExpired && unsentCount === 0 && (
    <RefreshErrorBanner error={error} onRetry={refresh} />
  );

  if (!isStatusKnown && !error) return <ListSkeleton cardCount={1} rowCount={2} />;
  if (days.length === 0) {
    return (
      <>
        <QueueNotices />
        {isStatusKnown && refreshNotice}
        {isStatusKnown ? (
          <EmptyState
            icon="qr-code-outline"
            title={t('home:empty.title')}
            message={t('home:empty.message')}
          />
        ) : (
          <ErrorState error={error} onRetry={refresh} />
        )}
      </>
    );
  }

  const shifts = days.flatMap((day) => day.shifts);
  const currentShift = findCurrentShift(shifts, today);
  const workDate = currentShift?.date ?? today;
  return (
    <>
      {isStatusKnown ? (
        <StatusCard
          shifts={shifts.filter((shift) => shift.date === workDate)}
          currentShift={currentShift}
          isOvernight={workDate < today}
        />
      ) : (
        <Banner title={t('home:notLoaded.title')} message={t('home:notLoaded.message')} />
      )}
      <QueueNotices />
      {refreshNotice}
      {isStatusKnown && <ProblemNotice days={days} today={today} />}
      <LatestRecords days={days} workDate={workDate} today={today} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const router = useRouter();
  const today = useToday();
  const dayPart = useClockValue(getDayPart);
  const records = useRecords({
    from: addDaysToDate(today, -LOADED_DAY_COUNT),
    to: addDaysToDate(today, LOADED_DAY_COUNT),
  });

  return (
    <Screen
      eyebrow={formatDate(today, 'full')}
      title={t(`home:greeting.${dayPart}`)}
      onRefresh={records.refresh}
      footer={
        <Button
          title={t('home:scan')}
          icon="scan-outline"
          size="large"
          onPress={() => router.navigate('/scan')}
        />
      }
    >
      <HomeContent records={records} today={today} />
    </Screen>
  );
}
