import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionRow, ListGroup, QueryView, Screen, Text } from '../../components';
import { ChangeRow } from '../../components/corrections/ChangeRow';
import { CorrectionBadge } from '../../components/corrections/CorrectionBadge';
import { CorrectionPreview } from '../../components/corrections/CorrectionPreview';
import { DecisionControls } from '../../components/corrections/DecisionControls';
import { NoteRow } from '../../components/review/NoteRow';
import { SPACING } from '../../constants/layout';
import {
  useCorrection,
  useCorrectionPreview,
  useWithdrawCorrection,
} from '../../hooks/corrections';
import { useFormat } from '../../hooks/format';
import { useSession } from '../../hooks/runtime';

function Conversation({ correction }) {
  const { t } = useTranslation();
  const { person, status, isDirect, decidedBy } = correction;
  const author = isDirect ? decidedBy : person.fullName;
  return (
    <ListGroup>
      <NoteRow name={author} at={correction.createdAt} note={correction.reason} />
      {!isDirect && decidedBy && status !== 'withdrawn' && (
        <NoteRow
          name={decidedBy}
          title={t(`corrections:detail.decidedBy.${status}`, { name: decidedBy })}
          at={correction.decidedAt}
          note={correction.note}
        />
      )}
    </ListGroup>
  );
}

function WithdrawRow({ correction }) {
  const { t } = useTranslation();
  const withdrawal = useWithdrawCorrection(correction.id);

  return (
    <ActionRow
      icon="arrow-undo-outline"
      tone="error"
      title={t('corrections:withdraw.action')}
      isLoading={withdrawal.isPending}
      onPress={() => withdrawal.confirmAndSend()}
    />
  );
}

/** The answers follow the preview, so that an administrator sees the days before deciding. */
function OpenRequest({ correction }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isAdmin = useSession((session) => session.isAdmin);
  const isOwn = useSession((session) => session.me?.id === correction.person.id);
  const preview = useCorrectionPreview({
    userId: correction.person.id,
    changes: correction.changes.map(({ change }) => change),
  });
  const openDirectEdit = () =>
    router.push({ pathname: '/corrections/new', params: { requestId: correction.id } });

  return (
    <>
      <CorrectionPreview query={preview} />
      {isAdmin && <DecisionControls correction={correction} canApprove={Boolean(preview.data)} />}
      <ListGroup>
        {isOwn ? (
          <WithdrawRow correction={correction} />
        ) : (
          <ActionRow
            icon="create-outline"
            title={t('corrections:detail.editDirectly')}
            hasChevron
            onPress={openDirectEdit}
          />
        )}
      </ListGroup>
    </>
  );
}

function CorrectionDetail({ correction }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormat();
  return (
    <>
      <View style={styles.heading}>
        <Text variant="heading">{formatDate(correction.workDate, 'full')}</Text>
        <CorrectionBadge correction={correction} />
      </View>
      <ListGroup>
        {correction.changes.map((summary, index) => {
          const { recordId } = summary.change;
          const openRecord = recordId && (() => router.push(`/records/${recordId}`));
          return <ChangeRow key={index} summary={summary} onPress={openRecord} />;
        })}
      </ListGroup>
      {correction.requestedChanges && (
        <ListGroup title={t('corrections:detail.requestedChanges')}>
          {correction.requestedChanges.map((summary, index) => (
            <ChangeRow key={index} summary={summary} />
          ))}
        </ListGroup>
      )}
      <Conversation correction={correction} />
      {correction.status === 'open' && <OpenRequest correction={correction} />}
    </>
  );
}

export function CorrectionScreen() {
  const { t } = useTranslation();
  const query = useCorrection(useLocalSearchParams().id);
  return (
    <Screen title={t('corrections:title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(correction) => <CorrectionDetail correction={correction} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
