import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, Button, DetailRow, ListGroup, QueryView, Screen } from '../../components';
import { DisplayList } from '../../components/sites/DisplayList';
import { StartDisplaySheet } from '../../components/sites/StartDisplaySheet';
import { useFormat } from '../../hooks/format';
import { useGoBack } from '../../hooks/navigation';
import { useDeleteSite, useDisplays, useSite } from '../../hooks/sites';
import { formatCoordinates } from '../../utils/coordinates';
import { getTimeZoneCity } from '../../utils/timeZones';

function SiteDetails({ site }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDistance } = useFormat();
  return (
    <ListGroup title={t('sites:detail.settings')}>
      <DetailRow label={t('sites:field.coordinates')} value={formatCoordinates(site)} />
      <DetailRow label={t('sites:field.radius')} value={formatDistance(site.radiusM)} />
      <DetailRow
        label={t('sites:field.rotation')}
        value={t('sites:detail.rotation', { seconds: site.rotationSec })}
      />
      <DetailRow label={t('sites:field.timeZone')} value={getTimeZoneCity(site.timeZone)} />
      <ActionRow
        icon="create-outline"
        title={t('sites:detail.edit')}
        hasChevron
        onPress={() => router.push(`/admin/site/${site.id}/edit`)}
      />
    </ListGroup>
  );
}

function DeleteSiteRow({ site }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const deletion = useDeleteSite(site);

  return (
    <ActionRow
      icon="trash-outline"
      tone="error"
      title={t('sites:delete.action')}
      isLoading={deletion.isPending}
      onPress={() => deletion.confirmAndSend({ onSuccess: goBack })}
    />
  );
}

export function SiteScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const siteQuery = useSite(id);
  const displaysQuery = useDisplays(id);
  const [isStartingDisplay, setIsStartingDisplay] = useState(false);

  return (
    <Screen
      title={siteQuery.data?.name ?? t('sites:detail.title')}
      onRefresh={() => Promise.all([siteQuery.refetch(), displaysQuery.refetch()])}
      footer={
        siteQuery.data && (
          <Button
            icon="qr-code-outline"
            title={t('sites:start.action')}
            onPress={() => setIsStartingDisplay(true)}
          />
        )
      }
    >
      <QueryView query={siteQuery}>
        {(site) => (
          <>
            <DisplayList query={displaysQuery} />
            <SiteDetails site={site} />
            <ListGroup>
              <DeleteSiteRow site={site} />
            </ListGroup>
            {isStartingDisplay && (
              <StartDisplaySheet site={site} onClose={() => setIsStartingDisplay(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
