import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ErrorBanner, TextField } from '..';
import { useConfirmation } from '../../hooks/feedback';
import { useAcceptanceCheck, useDecisionForm, useReviewRecord } from '../../hooks/reviews';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { canAcceptRecord, canRejectRecord, isRejectedByReview } from '../../utils/recordEvidence';

/** An administrator's note and answers for a flagged or rejected record, or a long shift's exit. */
export function ReviewControls({ record }) {
  const { t } = useTranslation();
  const router = useRouter();
  const reviewRecord = useReviewRecord(record.id);
  const requestConfirmation = useConfirmation();
  const { confirmAcceptance, isChecking } = useAcceptanceCheck(record);
  const form = useDecisionForm({
    onSubmit: (answer) => reviewRecord({ ...answer, isOverruling: isRejectedByReview(record) }),
    successMessages: { accept: t('flagged:accepted'), reject: t('flagged:rejected') },
  });

  const confirmExitRejection = () =>
    requestConfirmation({
      title: t('flagged:rejectLongShift.title'),
      message: t('flagged:rejectLongShift.message'),
      confirmLabel: t('flagged:rejectLongShift.confirm'),
      isDestructive: true,
    });

  async function acceptRecord() {
    if (await confirmAcceptance()) form.decide('accept');
  }

  async function rejectRecord() {
    if (!record.isLongShift || (await confirmExitRejection())) form.decide('reject');
  }

  return (
    <>
      {record.isLongShift && (
        <Button
          icon="create-outline"
          size="small"
          title={t('flagged:correctInstead')}
          onPress={() =>
            router.push({ pathname: '/corrections/new', params: { recordId: record.id } })
          }
        />
      )}
      <TextField
        form={form}
        name="note"
        limits={FIELD_LIMITS.ReviewRequest.note}
        accessibilityLabel={t('flagged:noteLabel')}
        placeholder={t('flagged:notePlaceholder')}
      />
      <ErrorBanner error={form.submitError} />
      <ButtonRow>
        {canRejectRecord(record) && (
          <Button
            variant="secondary"
            size="small"
            title={t('flagged:reject')}
            isLoading={form.pendingDecision === 'reject'}
            onPress={rejectRecord}
          />
        )}
        {canAcceptRecord(record) && (
          <Button
            variant={record.isLongShift ? 'secondary' : 'primary'}
            size="small"
            title={t('flagged:accept')}
            isLoading={isChecking || form.pendingDecision === 'accept'}
            onPress={acceptRecord}
          />
        )}
      </ButtonRow>
    </>
  );
}
