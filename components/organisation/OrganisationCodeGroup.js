import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionRow, ListGroup, ListRow } from '..';
import { useConfirmation, useErrorSnackbar, useSnackbar } from '../../hooks/feedback';
import { useReplaceOrganisationCode } from '../../hooks/organisation';

export function OrganisationCodeGroup({ code }) {
  const { t } = useTranslation();
  const router = useRouter();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const replacement = useReplaceOrganisationCode({
    onSuccess: () => showSnackbar(t('organisation:code.replaced')),
    onError: useErrorSnackbar(),
  });

  async function replaceCode() {
    const isConfirmed = await requestConfirmation({
      title: t('organisation:code.replaceTitle'),
      message: t('organisation:code.replaceMessage'),
      confirmLabel: t('organisation:code.replaceConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) replacement.mutate();
  }

  return (
    <ListGroup>
      <ListRow title={t('organisation:code.title')} value={code} isValueStrong />
      <ActionRow
        icon="share-outline"
        title={t('organisation:code.share')}
        hasChevron
        onPress={() => router.push('/admin/invite')}
      />
      <ActionRow
        icon="refresh-outline"
        title={t('organisation:code.replace')}
        isLoading={replacement.isPending}
        onPress={replaceCode}
      />
    </ListGroup>
  );
}
