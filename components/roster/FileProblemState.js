import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '..';

/** Explains why a roster upload failed. `onRetry` is offered unless the file itself is at fault. */
export function FileProblemState({ error, fileName, onRetry }) {
  const { t } = useTranslation();
  const problem =
    error.code === 'payload_too_large' ? { kind: 'too_large' } : error.details?.fileProblem;
  if (!problem) return <ErrorState error={error} onRetry={onRetry} />;

  const { kind, rowNumber, column } = problem;
  const message = t(`roster:fileProblem.${kind}`, {
    column: column && t(`roster:column.${column}`),
  });
  return (
    <EmptyState
      icon="document-text-outline"
      tone="error"
      title={t('roster:fileProblemTitle', { fileName })}
      message={rowNumber ? t('roster:problemInRow', { rowNumber, message }) : message}
    />
  );
}
