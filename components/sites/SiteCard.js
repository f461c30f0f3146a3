import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionRow, ListGroup, ListRow, Text } from '..';
import { useDisplayHealth } from '../../hooks/displayHealth';
import { useFormat } from '../../hooks/format';

/** `siteOverview` is the site's entry in the API's `Overview`, or undefined until that loads. */
export function SiteCard({ site, siteOverview, onStartDisplay }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDistance } = useFormat();
  const health = useDisplayHealth(siteOverview?.lastContactAt);
  return (
    <ListGroup>
      <ListRow
        icon="business-outline"
        title={site.name}
        subtitle={t('sites:summary', {
          radius: formatDistance(site.radiusM),
          seconds: site.rotationSec,
        })}
        onPress={() => router.push(`/admin/site/${site.id}`)}
      >
        <Text variant="detail" tone={health.tone}>
          {siteOverview ? health.text : t('sites:health.unknown')}
        </Text>
      </ListRow>
      <ActionRow icon="qr-code-outline" title={t('sites:start.action')} onPress={onStartDisplay} />
    </ListGroup>
  );
}
