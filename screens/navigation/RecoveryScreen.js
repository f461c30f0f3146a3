import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';

/** Shown in place of the app after a render error. `retry` mounts the navigators again. */
export function RecoveryScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common:recovery.title')}
        message={t('common:recovery.message')}
        actionLabel={t('common:action.retry')}
        onAction={retry}
      />
    </Screen>
  );
}
