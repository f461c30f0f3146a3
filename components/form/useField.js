import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findViolation } from '../../utils/fieldValidation';

/**
 * Binds a control to the form field `name`. The value must meet `limits`, an entry of
 * FIELD_LIMITS, and then `validate(value, values)`, which returns a message or undefined.
 */
export function useField({ form, name, limits, validate }) {
  const { t } = useTranslation();

  function validateValue(value, values) {
    const violation = limits && findViolation(value, limits);
    if (violation) return t(`errors:field.${violation.rule}`, { count: violation.count });
    return validate?.(value, values);
  }

  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: validateValue },
  });
  return { ...field, error: fieldState.error?.message };
}
