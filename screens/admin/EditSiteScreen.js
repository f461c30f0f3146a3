import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { SiteForm } from '../../components/sites/SiteForm';
import { useSite, useUpdateSite } from '../../hooks/sites';
import { formatCoordinates } from '../../utils/coordinates';

export function EditSiteScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const updateSite = useUpdateSite(id);
  const query = useSite(id);
  const title = t('sites:detail.edit');

  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryView query={query} />
      </Screen>
    );
  }

  const { name, radiusM, rotationSec, timeZone } = query.data;
  const coordinates = formatCoordinates(query.data);
  return (
    <SiteForm
      title={title}
      defaultValues={{ name, coordinates, radiusM, rotationSec, timeZone }}
      onSave={updateSite}
    />
  );
}
