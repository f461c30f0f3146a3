import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionRow,
  Card,
  ListGroup,
  ListSkeleton,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { AttentionGroup } from '../../components/overview/AttentionGroup';
import { AtWorkCard } from '../../components/overview/AtWorkCard';
import {
  FallbackLinks,
  OverviewLinks,
  TimesheetsLink,
} from '../../components/overview/OverviewLinks';
import { SiteRow } from '../../components/overview/SiteRow';
import { SetupSteps } from '../../components/sites/SetupSteps';
import { useOverview } from '../../hooks/overview';
import { useSession } from '../../hooks/runtime';

// Keeps the links below the sites within reach, and bounds the rows that are rendered at once.
const INITIAL_SITE_COUNT = 5;
const SITE_COUNT_INCREMENT = 20;

function SiteGroup({ sites }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_SITE_COUNT);
  return (
    <ListGroup title={t('common:tab.sites')}>
      {sites.slice(0, visibleCount).map((site) => (
        <SiteRow key={site.id} site={site} />
      ))}
      {sites.length > visibleCount && (
        <ActionRow
          icon="chevron-down"
          title={t('overview:sites.showMore')}
          onPress={() => setVisibleCount(visibleCount + SITE_COUNT_INCREMENT)}
        />
      )}
    </ListGroup>
  );
}

function WelcomeCard() {
  const { t } = useTranslation();
  const organisationName = useSession((session) => session.me?.orgName);
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('overview:welcome.title')}
      </Text>
      <Text variant="paragraph" tone="secondary">
        {t('overview:welcome.message', { organisationName })}
      </Text>
    </Card>
  );
}

function OverviewContent({ overview }) {
  const hasSites = overview.sites.length > 0;
  return (
    <>
      {hasSites ? <AtWorkCard overview={overview} /> : <WelcomeCard />}
      <SetupSteps overview={overview} />
      <TimesheetsLink />
      <AttentionGroup overview={overview} />
      {hasSites && <SiteGroup sites={overview.sites} />}
    </>
  );
}

export function OverviewScreen() {
  const { t } = useTranslation();
  const query = useOverview();
  return (
    <Screen title={t('common:tab.overview')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ListSkeleton cardCount={1} rowCount={4} />}>
        {(overview) => <OverviewContent overview={overview} />}
      </QueryView>
      {!query.data && query.error && <FallbackLinks />}
      <OverviewLinks />
    </Screen>
  );
}
