import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DateTimeField, Sheet } from '..';
import { findRangeViolation, MAXIMUM_RANGE_DAY_COUNT } from '../../utils/reportPeriod';

export function DateRangeSheet({ range, onApply, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: range });

  function validateRange(_, values) {
    const violation = findRangeViolation(values);
    if (!violation) return undefined;
    return t(`timesheets:range.violation.${violation}`, { maximum: MAXIMUM_RANGE_DAY_COUNT });
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('timesheets:range.title')}
      footer={
        <Button title={t('common:action.done')} onPress={() => form.handleSubmit(onApply)()} />
      }
    >
      <DateTimeField form={form} name="from" mode="date" label={t('timesheets:range.from')} />
      <DateTimeField
        form={form}
        name="to"
        mode="date"
        label={t('timesheets:range.to')}
        validate={validateRange}
      />
    </Sheet>
  );
}
