import { useTranslation } from 'react-i18next';

import { EmptyState } from '..';

export function NoSearchResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('people:noResults.title')}
      message={t('people:noResults.message')}
    />
  );
}
