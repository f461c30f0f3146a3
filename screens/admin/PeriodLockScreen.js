import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionRow,
  DateTimeInput,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  RefreshErrorBanner,
  Screen,
} from '../../components';
import { BlockerList } from '../../components/periodLock/BlockerList';
import { LockSheet } from '../../components/periodLock/LockSheet';
import { ReopenSheet } from '../../components/periodLock/ReopenSheet';
import { useFormat } from '../../hooks/format';
import { usePeriodLock } from '../../hooks/periodLock';
import { useToday } from '../../hooks/runtime';
import { getMonthStart, suggestLockDate } from '../../utils/reportPeriod';

function LockStatus({ lockedThrough, onReopen }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!lockedThrough) {
    return (
      <ListGroup>
        <ListRow
          icon="lock-open-outline"
          tone="neutral"
          title={t('timesheets:lock.nothingLocked')}
          subtitle={t('timesheets:lock.explanation')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="lock-closed"
        tone="success"
        title={t('timesheets:lock.lockedThrough', { date: formatDate(lockedThrough) })}
        subtitle={t('timesheets:lock.explanation')}
      />
      <ActionRow icon="lock-open-outline" title={t('timesheets:reopen.title')} onPress={onReopen} />
    </ListGroup>
  );
}

function LockedState({ exportRange }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title={t('timesheets:lock.locked.title')}
      message={t('timesheets:lock.locked.message')}
      actionLabel={t('export:title')}
      onAction={() => router.push({ pathname: '/export', params: exportRange })}
    />
  );
}

function PeriodLockContent({ query }) {
  const { t } = useTranslation();
  const { from, to } = useLocalSearchParams();
  const today = useToday();
  const { lockedThrough } = query.data;
  const [through, setThrough] = useState(() =>
    suggestLockDate({ requestedDate: to, lockedThrough, today }),
  );
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isLocked = through <= lockedThrough;
  const hasEnded = through < today;
  const canCheckBlockers = hasEnded && !isLocked;
  const header = (
    <>
      <LockStatus lockedThrough={lockedThrough} onReopen={() => setSheetName('reopen')} />
      <DateTimeInput
        mode="date"
        label={t('timesheets:lock.through')}
        value={through}
        onChange={setThrough}
        error={hasEnded || isLocked ? undefined : t('errors:code.period_not_ended')}
      />
    </>
  );

  return (
    <>
      <Screen
        title={t('timesheets:lock.title')}
        isScrollable={!canCheckBlockers}
        onRefresh={query.refetch}
      >
        {canCheckBlockers ? (
          <BlockerList through={through} header={header} onLock={() => setSheetName('lock')} />
        ) : (
          <>
            <RefreshErrorBanner error={query.error} onRetry={query.refetch} />
            {header}
            {isLocked && (
              <LockedState
                exportRange={{ from: through === to ? from : getMonthStart(through), to: through }}
              />
            )}
          </>
        )}
      </Screen>
      {sheetName === 'lock' && <LockSheet through={through} onClose={closeSheet} />}
      {sheetName === 'reopen' && lockedThrough && (
        <ReopenSheet
          initialDate={from <= lockedThrough ? from : getMonthStart(lockedThrough)}
          lockedThrough={lockedThrough}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function PeriodLockScreen() {
  const { t } = useTranslation();
  const query = usePeriodLock();
  if (query.data) return <PeriodLockContent query={query} />;
  return (
    <Screen title={t('timesheets:lock.title')}>
      <QueryView query={query} />
    </Screen>
  );
}
