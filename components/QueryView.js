import { ErrorState } from './ErrorState';
import { RefreshErrorBanner } from './RefreshErrorBanner';
import { ListSkeleton } from './Skeleton';

/** Renders the loading, error and stale states of a react-query result, and `children(data)`. */
export function QueryView({ query, skeleton = <ListSkeleton />, children }) {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <RefreshErrorBanner error={query.error} onRetry={query.refetch} />
      {children(query.data)}
    </>
  );
}
