import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionRow,
  Banner,
  Button,
  Card,
  ErrorBanner,
  FeatureRow,
  ListGroup,
  Screen,
  Text,
} from '../../components';
import { SPACING } from '../../constants/layout';
import { useDeletionRequest, useMe } from '../../hooks/account';
import { useFormat } from '../../hooks/format';

export function DeletionScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormat();
  const me = useMe();
  const deletionRequest = useDeletionRequest();
  if (!me) return null;
  const isRequested = Boolean(me.deletionRequestedAt);

  return (
    <Screen
      title={t('settings:deletion.title')}
      footer={
        <>
          <ErrorBanner error={deletionRequest.error} />
          <Button
            title={isRequested ? t('settings:deletion.withdraw') : t('settings:deletion.request')}
            variant={isRequested ? 'secondary' : 'danger'}
            isLoading={deletionRequest.isPending}
            onPress={() => deletionRequest.mutate(!isRequested)}
          />
        </>
      }
    >
      {isRequested ? (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title={t('settings:deletion.requested.title', {
            date: formatDate(Date.parse(me.deletionRequestedAt)),
          })}
          message={t('settings:deletion.requested.message')}
        />
      ) : (
        <Text variant="paragraph" tone="secondary" style={styles.introduction}>
          {t('settings:deletion.introduction')}
        </Text>
      )}
      <Card style={styles.card}>
        <FeatureRow
          icon="trash-outline"
          tone="error"
          title={t('settings:deletion.erased.title')}
          description={t('settings:deletion.erased.description')}
        />
        <FeatureRow
          icon="archive-outline"
          tone="neutral"
          title={t('settings:deletion.kept.title', {
            retention: t('settings:retention', { count: me.settings.retentionMonths }),
          })}
          description={t('settings:deletion.kept.description')}
        />
      </Card>
      <ListGroup>
        <ActionRow
          icon="share-outline"
          title={t('settings:deletion.export')}
          hasChevron
          onPress={() => router.push({ pathname: '/export', params: { userId: me.id } })}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  card: { gap: SPACING.xl },
});
