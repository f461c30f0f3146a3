import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, ListSkeleton, PagedList, Screen } from '../../components';
import { CorrectionCard } from '../../components/corrections/CorrectionCard';
import { useCorrections } from '../../hooks/corrections';
import { useSession } from '../../hooks/runtime';

export function CorrectionsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useCorrections({ userId: useSession((session) => session.me?.id) });
  const openForm = () => router.push('/corrections/new');

  return (
    <Screen
      title={t('corrections:myRequests')}
      isScrollable={false}
      action={
        <IconButton
          icon="add"
          tone="accent"
          label={t('corrections:newRequest')}
          onPress={openForm}
        />
      }
    >
      <PagedList
        query={query}
        isGrouped={false}
        renderItem={(correction) => <CorrectionCard correction={correction} />}
        skeleton={<ListSkeleton cardCount={3} rowCount={0} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('corrections:empty.title')}
            message={t('corrections:empty.message')}
            actionLabel={t('history:addMissingTime')}
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
}
