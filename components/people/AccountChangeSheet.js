import { useTranslation } from 'react-i18next';

import { FormSheet, Text, TextField } from '..';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useUpdatePerson, useDecideDeletion } from '../../hooks/people';
import { useSession } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

const ACCOUNT_CHANGES = {
  promote: { operation: 'updatePerson', body: { role: 'admin' } },
  demote: { operation: 'updatePerson', body: { role: 'employee' }, variant: 'danger' },
  enable: { operation: 'updatePerson', body: { status: 'active' } },
  disable: { operation: 'updatePerson', body: { status: 'disabled' }, variant: 'danger' },
  declineDeletion: { operation: 'decideDeletion', body: { decision: 'reject' } },
  completeDeletion: {
    operation: 'decideDeletion',
    body: { decision: 'accept' },
    variant: 'danger',
  },
};

/** Explains `change`, a key of `ACCOUNT_CHANGES`, and applies it with a note for the audit log. */
export function AccountChangeSheet({ change, person, onClose }) {
  const { t } = useTranslation();
  const requests = {
    updatePerson: useUpdatePerson(person.id),
    decideDeletion: useDecideDeletion(person.id),
  };
  const showSnackbar = useSnackbar();
  const retentionMonths = useSession((session) => session.me?.settings.retentionMonths);
  const { operation, body, variant } = ACCOUNT_CHANGES[change];
  const name = person.fullName;
  const form = useApiForm({
    defaultValues: { note: '' },
    onSubmit: ({ note }) => requests[operation]({ ...body, note: note.trim() || undefined }),
    onSuccess() {
      onClose();
      showSnackbar(t(`people:change.done.${change}`, { name }));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`people:change.title.${change}`)}
      submitProps={{ title: t(`people:change.action.${change}`), variant }}
      onClose={onClose}
    >
      <Text variant="paragraph" tone="secondary">
        {t(`people:change.message.${change}`, { name, count: retentionMonths })}
      </Text>
      <TextField
        form={form}
        name="note"
        label={t('people:change.note')}
        hint={t('people:change.noteHint')}
        limits={FIELD_LIMITS.PersonUpdate.note}
        multiline
      />
    </FormSheet>
  );
}
