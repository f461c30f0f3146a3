import { useAnnouncement } from '../hooks/announcement';
import { useErrorAction, useErrorMessage } from '../hooks/errors';
import { Banner } from './Banner';

/** Shows and announces a failed request. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry, style }) {
  const action = useErrorAction(error, onRetry);
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;

  useAnnouncement(message);

  if (!message) return null;
  return (
    <Banner
      tone="error"
      message={message}
      actionLabel={action?.label}
      onPress={action?.onPress}
      style={style}
    />
  );
}
