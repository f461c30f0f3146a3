import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, Screen } from '../../components';
import { SetupSteps } from '../../components/sites/SetupSteps';
import { SiteCard } from '../../components/sites/SiteCard';
import { StartDisplaySheet } from '../../components/sites/StartDisplaySheet';
import { useOverview } from '../../hooks/overview';
import { useSiteList } from '../../hooks/sites';

export function SitesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useSiteList();
  const { data: overview, refetch: refetchOverview } = useOverview();
  const [displaySite, setDisplaySite] = useState(null);
  const hasSites = query.data?.pages[0].items.length > 0;
  const openNewSite = () => router.push('/admin/site/new');

  return (
    <Screen
      title={t('common:tab.sites')}
      isScrollable={false}
      action={
        hasSites && (
          <IconButton icon="add" variant="soft" label={t('sites:add')} onPress={openNewSite} />
        )
      }
    >
      <PagedList
        query={query}
        isGrouped={false}
        onRefresh={() => Promise.all([query.refetch(), refetchOverview()])}
        renderItem={(site) => (
          <SiteCard
            site={site}
            siteOverview={overview?.sites.find(({ id }) => id === site.id)}
            onStartDisplay={() => setDisplaySite(site)}
          />
        )}
        footer={hasSites && overview && <SetupSteps overview={overview} />}
        empty={
          <EmptyState
            icon="business-outline"
            title={t('sites:empty.title')}
            message={t('sites:empty.message')}
            actionLabel={t('sites:add')}
            onAction={openNewSite}
          />
        }
      />
      {displaySite && <StartDisplaySheet site={displaySite} onClose={() => setDisplaySite(null)} />}
    </Screen>
  );
}
