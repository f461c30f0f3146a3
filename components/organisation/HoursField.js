import { useTranslation } from 'react-i18next';

import { TextField } from '..';
import { parseDecimalHours } from '../../utils/decimalHours';

/** Decimal hours as text, checked against the `limits` of an API field that is in minutes. */
export function HoursField({ limits: { required, minimum, maximum }, ...props }) {
  const { t } = useTranslation();

  function validateHours(text) {
    if (text.trim() === '') return undefined;
    const minutes = parseDecimalHours(text);
    if (minutes !== null && minutes >= minimum && minutes <= maximum) return undefined;
    return t('organisation:settings.hoursRange', { minimum: minimum / 60, maximum: maximum / 60 });
  }

  return (
    <TextField inputMode="decimal" limits={{ required }} validate={validateHours} {...props} />
  );
}
