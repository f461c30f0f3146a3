import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FeatureRow, ListSkeleton, QrCode, QueryView, Screen, Text } from '../../components';
import { CodeText, ShareButtons } from '../../components/organisation/ShareableCode';
import { SPACING } from '../../constants/layout';
import { useOrganisation } from '../../hooks/organisation';

const QR_SIZE = 208;
const STEP_ICONS = {
  install: 'download-outline',
  register: 'create-outline',
  approve: 'checkmark-circle-outline',
};

const buildInviteLink = (code) => `shiftmark://register?code=${code}`;

function InviteButtons({ organisation: { name, code } }) {
  const { t } = useTranslation();
  const link = buildInviteLink(code);
  return (
    <ShareButtons
      copyLabel={t('organisation:invite.copyLink')}
      copyText={link}
      shareText={t('organisation:invite.shareText', { name, link, code })}
    />
  );
}

export function InviteScreen() {
  const { t } = useTranslation();
  const query = useOrganisation();
  return (
    <Screen
      title={t('organisation:invite.title')}
      onRefresh={query.refetch}
      footer={query.data && <InviteButtons organisation={query.data} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton cardCount={2} rowCount={0} />}>
        {({ name, code }) => (
          <>
            <Card style={styles.invitation}>
              <Text variant="heading" align="center">
                {t('organisation:invite.heading', { name })}
              </Text>
              <QrCode
                value={buildInviteLink(code)}
                size={QR_SIZE}
                label={t('organisation:invite.qrLabel')}
              />
              <Text variant="detail" tone="secondary" align="center">
                {t('organisation:invite.caption')}
              </Text>
              <CodeText code={code} />
            </Card>
            <Card style={styles.steps}>
              {Object.entries(STEP_ICONS).map(([step, icon]) => (
                <FeatureRow
                  key={step}
                  icon={icon}
                  title={t(`organisation:invite.step.${step}`)}
                  description={t(`organisation:invite.stepHint.${step}`)}
                />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center' },
  steps: { gap: SPACING.lg },
});
