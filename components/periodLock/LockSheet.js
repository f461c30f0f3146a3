import { useTranslation } from 'react-i18next';

import { FormSheet, Text, TextField } from '..';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useFormat } from '../../hooks/format';
import { useLockPeriod } from '../../hooks/periodLock';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

export function LockSheet({ through, onClose }) {
  const { t } = useTranslation();
  const lockPeriod = useLockPeriod();
  const { formatDate } = useFormat();
  const showSnackbar = useSnackbar();

  const form = useApiForm({
    defaultValues: { note: '' },
    onSubmit: ({ note }) => lockPeriod({ through, note: note.trim() }),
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
