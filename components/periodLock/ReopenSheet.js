import { useTranslation } from 'react-i18next';

import { DateTimeField, FormSheet, Text, TextField } from '..';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useFormat } from '../../hooks/format';
import { useReopenPeriod } from '../../hooks/periodLock';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

export function ReopenSheet({ initialDate, lockedThrough, onClose }) {
  const { t } = useTranslation();
  const reopenPeriod = useReopenPeriod();
  const { formatDate } = useFormat();
  const showSnackbar = useSnackbar();
  const form = useApiForm({
    defaultValues: { from: initialDate, note: '' },
    onSubmit: ({ from, note }) => reopenPeriod({ from, note: note.trim() }),
    onSuccess: (_, { from }) => {
      onClose();
      showSnackbar(t('timesheets:reopen.done', { date: formatDate(from) }));
    },
  });
  const validateFrom = (from) =>
    from > lockedThrough
      ? t('timesheets:reopen.notLocked', { date: formatDate(lockedThrough) })
      : undefined;

  return (
    <FormSheet
      form={form}
      title={t('timesheets:reopen.title')}
      submitProps={{ title: t('timesheets:reopen.confirm') }}
      onClose={onClose}
    >
      <Text variant="paragraph" tone="secondary">
        {t('timesheets:reopen.message')}
      </Text>
      <DateTimeField
        form={form}
        name="from"
        mode="date"
        label={t('timesheets:reopen.from')}
        validate={validateFrom}
      />
      <TextField
        form={form}
        name="note"
        label={t('timesheets:reopen.note')}
        hint={t('timesheets:lock.noteHint')}
        limits={FIELD_LIMITS.ReopenRequest.note}
        multiline
      />
    </FormSheet>
  );
}
