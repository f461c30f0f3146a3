import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { selectLocalRecords } from '../stores/queue';
import { addDaysToDate, isDateInRange, listDates } from '../utils/period';
import {
  addPairingMargin,
  buildRecordDays,
  findOpenShift,
  getWorkDate,
  mergeRecords,
} from '../utils/recordDays';
import { getScanTime, PAIRING_WINDOW_MS } from '../utils/timesheet';
import { useApiQuery } from './api';
import { useClockValue, useRuntime, useSession, useToday } from './runtime';

function useCachedRecords() {
  const { stores } = useRuntime();
  const serverRecords = useStore(stores.history, (state) => state.records);
  const entries = useStore(stores.queue, (state) => state.entries);
  const sendingId = useStore(stores.queue, (state) => state.sendingId);
  const localRecords = useMemo(
    () => selectLocalRecords({ entries, sendingId }),
    [entries, sendingId],
  );
  return { serverRecords, localRecords };
}

/** Returns the user's days from shortly before the date `from`, from the cache and the queue alone. */
export function useCachedDays(from) {
  const { serverRecords, localRecords } = useCachedRecords();
  const maxShiftHours = useSession((state) => state.me?.settings.maxShiftHours);

  // Time matters only to the last entry, which is open until its pairing window ends. Building both
  // outcomes once spares the screens a render for every minute in between.
  const { daysInWindow, daysAfterWindow, windowEndMs } = useMemo(() => {
    const records = mergeRecords({ serverRecords, localRecords, from });
    const days = buildRecordDays(records, { now: 0, maxShiftHours });
    const openShift = findOpenShift(days);
    return {
      daysInWindow: days,
      daysAfterWindow: openShift
        ? buildRecordDays(records, { now: Infinity, maxShiftHours })
        : days,
      windowEndMs: openShift ? getScanTime(openShift.entry) + PAIRING_WINDOW_MS : Infinity,
    };
  }, [serverRecords, localRecords, from, maxShiftHours]);

  const hasWindowEnded = useClockValue(useCallback((now) => now > windowEndMs, [windowEndMs]));
  return hasWindowEnded ? daysAfterWindow : daysInWindow;
}

/** Tells whether every date of the range, up to today, has been fetched at some time. */
function useIsRangeLoaded({ from, to }) {
  const today = useToday();
  const loadedDates = useStore(useRuntime().stores.history, (state) => state.loadedDates);
  return useMemo(
    () => listDates({ from, to }).every((date) => date > today || loadedDates.includes(date)),
    [from, to, today, loadedDates],
  );
}

/** Tells whether the cache holds the records that decide the status and the hours on `date`. */
export function useIsDayLoaded(date) {
  return useIsRangeLoaded({ from: addDaysToDate(date, -1), to: date });
}

/** Tells whether the phone holds any record of the user, in whatever period. */
export function useHasRecords() {
  const { serverRecords, localRecords } = useCachedRecords();
  return serverRecords.length + localRecords.length > 0;
}

/** The user's days in a range of work dates: cached at once, then refreshed from the server. */
export function useRecords({ from, to }) {
  const { history, queue } = useRuntime();
  const isActive = useSession((state) => state.phase === 'active');
  const isComplete = useIsRangeLoaded({ from, to });

  const { error, refetch } = useQuery({
    queryKey: ['records', 'own', from, to],
    // The records go to the history cache; the query holds only the state of the request.
    // The margin is fetched too, or an outdated record beside the range could pair into it.
    queryFn: ({ signal }) =>
      history.fetchRange(addPairingMargin({ from, to }), signal).then(() => null),
    enabled: isActive,
  });

  const cachedDays = useCachedDays(from);
  const days = useMemo(
    () => cachedDays.filter((day) => isDateInRange(day.date, { from, to })),
    [cachedDays, from, to],
  );

  return {
    days,
    workedMinutes: days.reduce((sum, day) => sum + day.workedMinutes, 0),
    pendingMinutes: days.reduce((sum, day) => sum + day.pendingMinutes, 0),
    isComplete,
    error,
    refresh: () => Promise.all([queue.flush(), refetch()]),
  };
}

/** Returns the record with `id` from the history cache or the queue, or undefined. */
export function useLocalRecord(id) {
  const { serverRecords, localRecords } = useCachedRecords();
  return useMemo(() => {
    const record = [...serverRecords, ...localRecords].find((candidate) => candidate.id === id);
    return record && { ...record, workDate: getWorkDate(record) };
  }, [serverRecords, localRecords, id]);
}

/** Any record that the user may read. Their own shows from the phone at once, sent or not. */
export function useRecord(id) {
  const localRecord = useLocalRecord(id);
  const isOnServer = !localRecord?.isLocalOnly;
  const { data, error, refetch } = useApiQuery({
    queryKey: ['records', id],
    operation: 'getRecord',
    params: { id },
    enabled: isOnServer,
  });
  return {
    data: data ? { ...data, localState: 'sent' } : localRecord,
    error,
    refetch: isOnServer ? refetch : undefined,
    isOnServer,
  };
}
