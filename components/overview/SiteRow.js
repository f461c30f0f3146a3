import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '..';
import { useDisplayHealth } from '../../hooks/displayHealth';

/** `site` is the API's SiteOverview. */
export function SiteRow({ site }) {
  const { t } = useTranslation();
  const router = useRouter();
  const health = useDisplayHealth(site.lastContactAt);
  return (
    <ListRow
      icon="business-outline"
      title={site.name}
      subtitle={health.text}
      subtitleTone={health.tone}
      value={t('overview:sites.atWork', { count: site.atWorkCount })}
      isValueStrong
      onPress={() => router.push({ pathname: '/admin/presence', params: { siteId: site.id } })}
    />
  );
}
