import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';

/** Explains, above cached data, why that data may be out of date. */
export function RefreshErrorBanner({ error, onRetry, style }) {
  if (error && !error.isOffline) {
    return <ErrorBanner error={error} onRetry={onRetry} style={style} />;
  }
  return <OfflineBanner style={style} />;
}
