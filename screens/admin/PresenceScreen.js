import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  RefreshErrorBanner,
  Screen,
  SectionHeader,
  Text,
  VirtualList,
} from '../../components';
import { PresenceRow } from '../../components/overview/PresenceRow';
import { RollCallProgress } from '../../components/overview/RollCallProgress';
import { NoSearchResults } from '../../components/people/NoSearchResults';
import { PersonFilters } from '../../components/timesheets/PersonFilters';
import { useFormat } from '../../hooks/format';
import { usePresence } from '../../hooks/presence';
import { useRollCall } from '../../hooks/rollCall';
import { foldSearchText } from '../../utils/searchText';

function matchesSearch({ fullName, employeeNo }, search) {
  return [fullName, employeeNo].some((text) =>
    foldSearchText(text).includes(foldSearchText(search)),
  );
}

function Placeholder({ query, search }) {
  const { t } = useTranslation();
  if (!query.data) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <ListSkeleton />
    );
  }
  if (query.data.items.length > 0) return search ? <NoSearchResults /> : null;
  return (
    <EmptyState
      icon="people-outline"
      title={t('overview:presence.empty.title')}
      message={t('overview:presence.empty.message')}
    />
  );
}

function ListHeader({ query }) {
  const { t } = useTranslation();
  const { formatRecentDateTime } = useFormat();
  const { items, loadedAt } = query.data;
  return (
    <>
      <RefreshErrorBanner error={query.error} onRetry={query.refetch} />
      <SectionHeader
        title={t('overview:presence.count', { count: items.length })}
        value={t('overview:presence.loadedAt', { time: formatRecentDateTime(loadedAt) })}
        style={styles.count}
      />
    </>
  );
}

export function PresenceScreen() {
  const { t } = useTranslation();
  const [siteId, setSiteId] = useState(useLocalSearchParams().siteId);
  const [searchText, setSearchText] = useState('');
  const [isHidingChecked, setIsHidingChecked] = useState(false);
  const query = usePresence(siteId);
  const presences = query.data?.items ?? [];
  const rollCall = useRollCall(presences);
  const search = searchText.trim();
  const visiblePresences = presences.filter(
    (presence) =>
      matchesSearch(presence.person, search) && !(isHidingChecked && rollCall.isChecked(presence)),
  );

  function renderRollCallButton() {
    if (rollCall.isActive) {
      return (
        <Button
          variant="secondary"
          title={t('overview:rollCall.end')}
          onPress={rollCall.endRollCall}
        />
      );
    }
    if (presences.length === 0) return null;
    return (
      <Button
        icon="checkbox-outline"
        title={t('overview:rollCall.start')}
        onPress={rollCall.startRollCall}
      />
    );
  }

  return (
    <Screen
      title={rollCall.isActive ? t('overview:rollCall.title') : t('overview:presence.title')}
      isScrollable={false}
      toolbar={
        rollCall.isActive &&
        presences.length > 0 && (
          <RollCallProgress
            totalCount={presences.length}
            remainingCount={rollCall.remainingCount}
            isFiltered={isHidingChecked}
            onToggleFilter={() => setIsHidingChecked(!isHidingChecked)}
          />
        )
      }
      footer={renderRollCallButton()}
    >
      <VirtualList
        items={visiblePresences}
        keyExtractor={({ person }) => person.id}
        renderItem={(presence) => (
          <PresenceRow
            presence={presence}
            hasSiteName={!siteId}
            isChecked={rollCall.isChecked(presence)}
            onToggle={rollCall.isActive && (() => rollCall.togglePresence(presence))}
          />
        )}
        header={
          <>
            <PersonFilters
              searchText={searchText}
              onSearchChange={setSearchText}
              siteId={siteId}
              onSiteChange={setSiteId}
            />
            {query.data && <ListHeader query={query} />}
          </>
        }
        empty={<Placeholder query={query} search={search} />}
        footer={
          query.data && (
            <Text variant="detail" tone="secondary" align="center">
              {t('overview:presence.footnote')}
            </Text>
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { paddingVertical: 0 } });
