import { useTranslation } from 'react-i18next';

import { useSites } from './runtime';

/** Returns the options of a site filter. The value of the first, all sites, is undefined. */
export function useSiteOptions() {
  const { t } = useTranslation();
  return [
    { value: undefined, label: t('timesheets:filter.allSites') },
    ...useSites().map((site) => ({ value: site.id, label: site.name })),
  ];
}
