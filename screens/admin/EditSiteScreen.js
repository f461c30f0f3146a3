import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { SiteForm } from '../../components/sites/SiteForm';
import { useRuntime } from '../../hooks/runtime';
import { useSite } from '../../hooks/sites';
import { formatCoordinates } from '../../utils/coordinates';

export function EditSiteScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { api } = useRuntime();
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
      onSave={(body) => api.call('updateSite', { params: { id }, body })}
    />
  );
}
