import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ErrorBanner, TextField } from '..';
import { useDecideCorrection } from '../../hooks/corrections';
import { useDecisionForm } from '../../hooks/reviews';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

/** An administrator's answer to an open request. Declining needs a note for the employee. */
export function DecisionControls({ correction, canApprove }) {
  const { t } = useTranslation();
  const decideCorrection = useDecideCorrection(correction.id);
  const form = useDecisionForm({
    onSubmit: decideCorrection,
    successMessages: {
      accept: t('corrections:detail.approved'),
      reject: t('corrections:detail.declined'),
    },
  });

  const validateNote = (note, { decision }) =>
    decision === 'reject' && !note.trim() ? t('corrections:detail.noteRequired') : undefined;

  return (
    <>
      <ErrorBanner error={form.submitError} />
      <TextField
        form={form}
        name="note"
        limits={FIELD_LIMITS.CorrectionDecision.note}
        validate={validateNote}
        accessibilityLabel={t('flagged:noteLabel')}
        placeholder={t('flagged:notePlaceholder')}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          title={t('corrections:detail.decline')}
          isLoading={form.pendingDecision === 'reject'}
          onPress={() => form.decide('reject')}
        />
        <Button
          title={t('corrections:detail.approve')}
          isDisabled={!canApprove}
          isLoading={form.pendingDecision === 'accept'}
          onPress={() => form.decide('accept')}
        />
      </ButtonRow>
    </>
  );
}
