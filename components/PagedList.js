import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '../hooks/runtime';
import { useTheme } from '../hooks/theme';
import { ErrorBanner } from './ErrorBanner';
import { ErrorState } from './ErrorState';
import { RefreshErrorBanner } from './RefreshErrorBanner';
import { ListSkeleton } from './Skeleton';
import { VirtualList } from './VirtualList';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  }
  return (
    <ActivityIndicator color={colors.textSecondary} accessibilityLabel={t('common:loadingMore')} />
  );
}

/** A VirtualList over a `usePagedQuery` result, with its loading, error and stale states. */
export function PagedList({
  query,
  items = query.data?.pages.flatMap((page) => page.items) ?? [],
  skeleton = <ListSkeleton />,
  empty,
  header,
  footer,
  ...props
}) {
  const isOnline = useIsOnline();
  const hasData = query.data !== undefined;
  const isStale = hasData && (query.isRefetchError || !isOnline);
  const placeholder = query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <VirtualList
      items={items}
      header={
        (isStale || header) && (
          <>
            {isStale && <RefreshErrorBanner error={query.error} onRetry={query.refetch} />}
            {header}
          </>
        )
      }
      footer={query.hasNextPage ? <NextPageStatus query={query} /> : footer}
      empty={hasData ? empty : placeholder}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      {...props}
    />
  );
}
