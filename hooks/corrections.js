import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { toDraft } from '../utils/correctionDraft';
import { listCorrectionOptions } from '../utils/correctionOptions';
import { toDaySummary } from '../utils/daySummary';
import { addDaysToDate } from '../utils/period';
import { buildRecordDays } from '../utils/recordDays';
import { useApiQuery, useApiRequest, useDestructiveRequest } from './api';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

// Enough to find the person's usual shift and the start of a run of mispaired nights.
const PRECEDING_DAY_COUNT = 21;

/** Tells a failure that a retry can cure from a refusal of the changes themselves. */
export function isTemporaryError(error) {
  return error.isOffline || error.status >= 500;
}

/** Without `userId`, an administrator gets the corrections of the whole organisation. */
export function useCorrections(query) {
  return usePagedQuery({ queryKey: ['corrections', query], operation: 'listCorrections', query });
}

export function useOpenRequests(userId) {
  const { api } = useRuntime();
  const query = { userId, status: 'open' };
  return useQuery({
    queryKey: ['corrections', 'open', userId],
    queryFn: ({ signal }) => api.listAll('listCorrections', { query, signal }),
    enabled: Boolean(userId),
  });
}

export function useCorrection(id) {
  return useApiQuery({
    queryKey: ['corrections', id],
    operation: 'getCorrection',
    params: { id },
  });
}

export function useCorrectionPreview({ userId, changes, isEnabled = true }) {
  return useApiQuery({
    queryKey: ['corrections', 'preview', userId, changes],
    operation: 'previewCorrection',
    query: { userId },
    body: { changes },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useWithdrawCorrection(id) {
  const { t } = useTranslation();
  return useDestructiveRequest({
    operation: 'withdrawCorrection',
    params: { id },
    confirmation: {
      title: t('corrections:withdraw.title'),
      message: t('corrections:withdraw.message'),
      confirmLabel: t('corrections:withdraw.confirm'),
    },
  });
}

/**
 * Loads what the correction form starts from: the record, the request or the date that the route
 * names, and the options that fit. It is never cached, since stale options would suggest wrong times.
 */
export function useCorrectionSituation({ userId, date, record: knownRecord, recordId, requestId }) {
  const { api, clock, stores } = useRuntime();

  async function fetchSituation({ signal }) {
    const { me } = stores.session.getState();
    const fetchById = (operation, id) => id && api.call(operation, { params: { id }, signal });
    const [record, request, sites] = await Promise.all([
      knownRecord ?? fetchById('getRecord', recordId),
      fetchById('getCorrection', requestId),
      api.listAll('listSites', { signal }),
    ]);
    const personId = record?.userId ?? request?.person.id ?? userId ?? me.id;
    const workDate = record?.workDate ?? request?.workDate ?? date;
    const query = {
      userId: personId,
      from: addDaysToDate(workDate, -PRECEDING_DAY_COUNT),
      to: addDaysToDate(workDate, 1),
    };
    const [records, otherPerson] = await Promise.all([
      api.listAll('listRecords', { query, signal }),
      personId !== me.id && fetchById('getPerson', personId),
    ]);

    const now = clock.now();
    const days = buildRecordDays(records, { now, maxShiftHours: me.settings.maxShiftHours });
    const shifts = days.flatMap((day) => day.shifts);
    const options = listCorrectionOptions({ record, date: workDate, shifts, sites, now });
    if (request) options.unshift({ key: 'requested', drafts: request.changes.map(toDraft) });
    const summaries = Object.fromEntries(days.map((day) => [day.date, toDaySummary(day)]));
    return { person: otherPerson?.person, record, request, workDate, summaries, sites, options };
  }

  return useQuery({
    queryKey: ['corrections', 'situation', { userId, date, recordId, requestId }],
    queryFn: fetchSituation,
    gcTime: 0,
  });
}

/**
 * Returns `saveCorrection({ changes, reason })`: the user's request, or a direct edit of `person`'s
 * time, which approves `request`, if given, with these changes in place of its own.
 */
export function useSaveCorrection({ person, request }) {
  const { api, adapters } = useRuntime();
  const lastAttempt = useRef(null);

  // A retry with the same content keeps its id, so a lost response cannot save it twice.
  function getCorrectionId(content) {
    const contentJson = JSON.stringify(content);
    if (lastAttempt.current?.contentJson !== contentJson) {
      lastAttempt.current = { contentJson, id: adapters.random.createUuid() };
    }
    return lastAttempt.current.id;
  }

  return (content) => {
    const body = { ...content, id: getCorrectionId(content) };
    if (!person) return api.call('requestCorrection', { body });
    return api.call('applyCorrection', {
      params: { id: person.id },
      body: { ...body, replacesId: request?.id },
    });
  };
}

export function useDecideCorrection(id) {
  return useApiRequest('decideCorrection', { id });
}
