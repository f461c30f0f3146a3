import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '..';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useUpdatePerson } from '../../hooks/people';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

const LIMITS = FIELD_LIMITS.PersonUpdate;

export function EditPersonSheet({ person: { id, fullName, employeeNo }, onClose }) {
  const { t } = useTranslation();
  const updatePerson = useUpdatePerson(id);
  const showSnackbar = useSnackbar();
  const form = useApiForm({
    defaultValues: { fullName, employeeNo },
    onSubmit: updatePerson,
    onSuccess() {
      onClose();
      showSnackbar(t('people:edit.saved'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('people:edit.title')}
      submitProps={{ title: t('common:action.save') }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="fullName"
        label={t('people:edit.fullName')}
        limits={{ ...LIMITS.fullName, required: true }}
        autoCapitalize="words"
        nextField="employeeNo"
      />
      <TextField
        form={form}
        name="employeeNo"
        label={t('people:edit.employeeNo')}
        limits={{ ...LIMITS.employeeNo, required: true }}
        autoCapitalize="none"
        autoCorrect={false}
        isLast
      />
    </FormSheet>
  );
}
