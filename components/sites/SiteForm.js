import { useTranslation } from 'react-i18next';

import { Card, NumberField, Screen, SubmitButton, TextField } from '..';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm, useUnsavedChangesGuard } from '../../hooks/form';
import { useGoBack } from '../../hooks/navigation';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { parseCoordinates } from '../../utils/coordinates';
import { CoordinatesField } from './CoordinatesField';
import { TimeZoneField } from './TimeZoneField';

const LIMITS = FIELD_LIMITS.SiteInput;

/** The screen that creates or edits a site. `onSave` receives the API's `SiteInput`. */
export function SiteForm({ title, defaultValues, onSave }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const form = useApiForm({
    defaultValues,
    errorFields: { lat: 'coordinates', lng: 'coordinates' },
    onSubmit: ({ coordinates, ...values }) =>
      onSave({ ...values, ...parseCoordinates(coordinates) }),
    onSuccess() {
      showSnackbar(t('sites:form.saved'));
      goBack();
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen title={title} footer={<SubmitButton form={form} title={t('sites:form.save')} />}>
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('sites:field.name')}
          placeholder={t('sites:form.namePlaceholder')}
          limits={LIMITS.name}
          nextField="coordinates"
        />
        <CoordinatesField form={form} />
      </Card>
      <Card>
        <NumberField
          form={form}
          name="radiusM"
          label={t('sites:field.radius')}
          hint={t('sites:form.radiusHint', LIMITS.radiusM)}
          suffix={t('sites:form.metres')}
          limits={LIMITS.radiusM}
        />
        <NumberField
          form={form}
          name="rotationSec"
          label={t('sites:field.rotation')}
          hint={t('sites:form.rotationHint', LIMITS.rotationSec)}
          suffix={t('sites:form.seconds')}
          limits={LIMITS.rotationSec}
        />
        <TimeZoneField form={form} limits={LIMITS.timeZone} />
      </Card>
    </Screen>
  );
}
