import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiRequest } from './api';
import { isTemporaryError } from './corrections';
import { useConfirmation, useErrorSnackbar, useSnackbar } from './feedback';
import { useApiForm } from './form';
import { useFormat } from './format';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

export function useReviews() {
  return usePagedQuery({ queryKey: ['reviews'], operation: 'listReviews' });
}

/**
 * The form of an administrator's answer. `form.decide(decision)` submits it with the note through
 * `onSubmit({ decision, note })`, and `form.pendingDecision` is the answer being sent.
 */
export function useDecisionForm({ onSubmit, successMessages }) {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const showSnackbar = useSnackbar();

  async function sendDecision({ decision, note }) {
    try {
      await onSubmit({ decision, note: note.trim() || undefined });
    } catch (error) {
      // The reload removes the form, so the explanation goes to the snackbar.
      if (error.code === 'already_decided') {
        showSnackbar(t('flagged:answeredFirst'));
        queryClient.invalidateQueries();
      }
      throw error;
    }
  }

  const form = useApiForm({
    defaultValues: { decision: null, note: '' },
    onSubmit: sendDecision,
    onSuccess: (_, { decision }) => showSnackbar(successMessages[decision]),
  });

  function decide(decision) {
    if (form.isSubmitting) return;
    form.setValue('decision', decision);
    form.submit();
  }

  return { ...form, decide, pendingDecision: form.isSubmitting && form.getValues('decision') };
}

/**
 * Accepting a rejected scan that the person then repeated turns the repeat into an exit and shifts
 * every later pair. `confirmAcceptance()` resolves to false unless that is harmless or confirmed.
 */
export function useAcceptanceCheck(record) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { formatDuration } = useFormat();
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();
  const [isChecking, setIsChecking] = useState(false);

  async function fetchChangedDays() {
    setIsChecking(true);
    try {
      const body = { changes: [{ kind: 'accept', recordId: record.id }] };
      return (await api.call('previewCorrection', { query: { userId: record.userId }, body })).days;
    } catch (error) {
      // The review is refused for the same cause, and its error is the one to show.
      if (!isTemporaryError(error)) return [];
      showError(error);
      return null;
    } finally {
      setIsChecking(false);
    }
  }

  async function confirmAcceptance() {
    if (record.serverStatus !== 'rejected') return true;
    const days = await fetchChangedDays();
    if (!days) return false;
    const [before, after] = ['before', 'after'].map((side) =>
      days.reduce((sum, day) => sum + day[side].workedMinutes, 0),
    );
    if (after >= before) return true;
    return requestConfirmation({
      title: t('flagged:lowersTime.title'),
      message: t('flagged:lowersTime.message', {
        before: formatDuration(before),
        after: formatDuration(after),
      }),
      confirmLabel: t('flagged:lowersTime.confirm'),
      isDestructive: true,
    });
  }

  return { confirmAcceptance, isChecking };
}

export function useReviewRecord(id) {
  return useApiRequest('reviewRecord', { id });
}
