import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, ListGroup, ListRow, ListSkeleton } from '..';
import { useDisplayHealth } from '../../hooks/displayHealth';
import { useRevokeDisplay } from '../../hooks/sites';

function DisplayRow({ display }) {
  const { t } = useTranslation();
  const health = useDisplayHealth(display.lastContactAt);
  const revocation = useRevokeDisplay(display);

  return (
    <ListRow
      icon="tablet-landscape-outline"
      tone={health.tone}
      title={display.name}
      subtitle={health.text}
      subtitleTone={health.tone}
      accessible={false}
      badge={
        <Button
          variant="secondary"
          size="small"
          title={t('sites:revoke.action')}
          accessibilityLabel={t('sites:revoke.label', { name: display.name })}
          isLoading={revocation.isPending}
          onPress={() => revocation.confirmAndSend()}
        />
      }
    />
  );
}

/** A site's displays. `query` is the result of `useDisplays`. */
export function DisplayList({ query }) {
  const { t } = useTranslation();
  const displays = query.data;
  if (!displays) {
    return query.error ? (
      <ErrorBanner error={query.error} onRetry={query.refetch} />
    ) : (
      <ListSkeleton rowCount={1} />
    );
  }
  return (
    <ListGroup title={t('sites:detail.displays')} footnote={t('sites:detail.displaysFootnote')}>
      {displays.map((display) => (
        <DisplayRow key={display.id} display={display} />
      ))}
      {displays.length === 0 && (
        <ListRow
          icon="tablet-landscape-outline"
          tone="neutral"
          title={t('sites:health.none')}
          subtitle={t('sites:setup.hint.display')}
        />
      )}
    </ListGroup>
  );
}
