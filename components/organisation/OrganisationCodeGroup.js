import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionRow, ListGroup, ListRow } from '..';
import { useReplaceOrganisationCode } from '../../hooks/organisation';

export function OrganisationCodeGroup({ code }) {
  const { t } = useTranslation();
  const router = useRouter();
  const replacement = useReplaceOrganisationCode();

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
        onPress={() => replacement.confirmAndSend()}
      />
    </ListGroup>
  );
}
