import { useTranslation } from 'react-i18next';

import { FormSheet, Text, TextField } from '..';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useFormat } from '../../hooks/format';
import { useRuntime } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

export function LockSheet({ through, onClose }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { formatDate } = useFormat();
  const showSnackbar = useSnackbar();

  async function lockPeriod({ note }) {
    try {
      return await api.call('lockPeriod', { body: { through, note: note.trim() } });
    } catch (error) {
      // A refusal means that the lock date or the blockers behind the sheet are out of date.
      queryClient.invalidateQueries({ queryKey: ['periodLock'] });
      throw error;
    }
  }

  const form = useApiForm({
    defaultValues: { note: '' },
    onSubmit: lockPeriod,
    onSuccess: () => {
      onClose();
      showSnackbar(t('timesheets:lock.done'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('timesheets:lock.confirmTitle', { date: formatDate(through) })}
      submitProps={{ title: t('timesheets:lock.confirm') }}
      onClose={onClose}
    >
      <Text variant="paragraph" tone="secondary">
        {t('timesheets:lock.confirmMessage')}
      </Text>
      <TextField
        form={form}
        name="note"
        label={t('timesheets:lock.note')}
        hint={t('timesheets:lock.noteHint')}
        limits={FIELD_LIMITS.LockRequest.note}
        multiline
      />
    </FormSheet>
  );
}
