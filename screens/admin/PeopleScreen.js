import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SearchField } from '../../components';
import { FilterChips } from '../../components/people/FilterChips';
import { PeopleList } from '../../components/people/PeopleList';
import { PeopleMenu } from '../../components/people/PeopleMenu';
import { UnregisteredList } from '../../components/people/UnregisteredList';
import { useDebouncedValue } from '../../hooks/debounce';

// The API's `PeopleFilter` values, and `not_registered` for the roster.
const FILTERS = ['current', 'admins', 'not_registered', 'deletion_requested', 'inactive'];

export function PeopleScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams();
  const filter = FILTERS.includes(params.filter) ? params.filter : FILTERS[0];
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  return (
    <Screen
      title={t('common:tab.people')}
      isScrollable={false}
      action={<PeopleMenu />}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('people:search')}
          />
          <FilterChips
            filters={FILTERS}
            value={filter}
            onChange={(nextFilter) => router.setParams({ filter: nextFilter })}
          />
        </>
      }
    >
      {filter === 'not_registered' ? (
        <UnregisteredList search={search} />
      ) : (
        <PeopleList key={filter} search={search} filter={filter} />
      )}
    </Screen>
  );
}
