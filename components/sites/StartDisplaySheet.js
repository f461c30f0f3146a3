import { useTranslation } from 'react-i18next';

import { Banner, FeatureRow, Sheet, SubmitButton, TextField } from '..';
import { useApiForm } from '../../hooks/form';
import { useRuntime, useUnsentCount } from '../../hooks/runtime';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

export function StartDisplaySheet({ site, onClose }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const unsentCount = useUnsentCount();
  const form = useApiForm({
    defaultValues: { name: t('sites:start.defaultName') },
    onSubmit: ({ name }) => session.enterDisplay({ siteId: site.id, name }),
  });
  const footer =
    unsentCount > 0 ? (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t('sites:start.unsentRecords', { count: unsentCount })}
      />
    ) : (
      <SubmitButton form={form} title={t('sites:start.action')} />
    );

  return (
    <Sheet isVisible onClose={onClose} title={t('sites:start.title')} footer={footer}>
      <TextField
        form={form}
        name="name"
        label={t('sites:start.name')}
        limits={FIELD_LIMITS.DisplayRequest.name}
        selectTextOnFocus
      />
      <FeatureRow
        icon="qr-code-outline"
        title={t('sites:start.codeTitle', { siteName: site.name })}
        description={t('sites:start.codeDescription')}
      />
      <FeatureRow
        icon="lock-closed-outline"
        title={t('sites:start.lockTitle')}
        description={t('sites:start.lockDescription')}
      />
      <FeatureRow
        icon="battery-charging-outline"
        title={t('sites:start.powerTitle')}
        description={t('sites:start.powerDescription')}
      />
    </Sheet>
  );
}
