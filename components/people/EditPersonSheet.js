import { useTranslation } from 'react-i18next';

import { TextField } from '..';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm } from '../../hooks/form';
import { useRuntime } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { PersonFormSheet } from './PersonFormSheet';

const LIMITS = FIELD_LIMITS.PersonUpdate;

export function EditPersonSheet({ person: { id, fullName, employeeNo }, onClose }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const showSnackbar = useSnackbar();
  const form = useApiForm({
    defaultValues: { fullName, employeeNo },
    onSubmit: (body) => api.call('updatePerson', { params: { id }, body }),
    onSuccess() {
      onClose();
      showSnackbar(t('people:edit.saved'));
    },
  });

  return (
    <PersonFormSheet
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
    </PersonFormSheet>
  );
}
