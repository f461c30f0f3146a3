import { useTranslation } from 'react-i18next';

import { SiteForm } from '../../components/sites/SiteForm';
import { useRuntime } from '../../hooks/runtime';
import { useCreateSite } from '../../hooks/sites';

const DEFAULT_VALUES = { name: '', coordinates: '', radiusM: 150, rotationSec: 15 };

export function NewSiteScreen() {
  const { t } = useTranslation();
  const { adapters } = useRuntime();
  const createSite = useCreateSite();
  return (
    <SiteForm
      title={t('sites:form.newTitle')}
      defaultValues={{ ...DEFAULT_VALUES, timeZone: adapters.locale.getTimeZone() }}
      onSave={createSite}
    />
  );
}
