import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, EmptyState, ErrorBanner, ListSkeleton, Screen } from '../../components';
import { FileProblemState } from '../../components/roster/FileProblemState';
import { RosterIntro } from '../../components/roster/RosterIntro';
import { RosterPreview } from '../../components/roster/RosterPreview';
import { useErrorSnackbar } from '../../hooks/feedback';
import { useFormat } from '../../hooks/format';
import { useRosterUpload } from '../../hooks/roster';
import { useRuntime } from '../../hooks/runtime';

// Android's file providers give a CSV file any of the first five types.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function ImportedState({ result }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormat();
  return (
    <EmptyState
      icon="checkmark"
      tone="success"
      title={t('roster:imported.title')}
      message={t('roster:imported.message', {
        added: formatNumber(result.addedCount),
        updated: formatNumber(result.updatedCount),
        skipped: formatNumber(result.invalidCount),
      })}
      actionLabel={t('roster:imported.action')}
      onAction={() => router.dismissTo('/admin/people?filter=not_registered')}
    />
  );
}

function PreviewFooter({ result, upload, onImport, onChooseFile }) {
  const { t } = useTranslation();
  const hasChanges = result.addedCount + result.updatedCount > 0;
  return (
    <>
      <ErrorBanner error={upload.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          title={t('roster:changeFile')}
          isDisabled={upload.isPending}
          onPress={onChooseFile}
        />
        <Button
          title={hasChanges ? t('roster:import') : t('roster:nothingToImport')}
          isDisabled={!hasChanges}
          isLoading={upload.isPending}
          onPress={onImport}
        />
      </ButtonRow>
    </>
  );
}

export function RosterScreen() {
  const { t } = useTranslation();
  const { files } = useRuntime().adapters;
  const showError = useErrorSnackbar();
  const preview = useRosterUpload('previewRoster');
  const upload = useRosterUpload('importRoster');
  const file = preview.variables;
  const title = t('roster:title');

  async function chooseFile() {
    const pickedFile = await files.pickDocument({ mimeTypes: MIME_TYPES }).catch(showError);
    if (!pickedFile) return;
    upload.reset();
    preview.mutate(pickedFile);
  }

  if (upload.data) {
    return (
      <Screen title={title}>
        <ImportedState result={upload.data} />
      </Screen>
    );
  }
  if (preview.data) {
    const footer = (
      <PreviewFooter
        result={preview.data}
        upload={upload}
        onImport={() => upload.mutate(file)}
        onChooseFile={chooseFile}
      />
    );
    return (
      <Screen title={title} isScrollable={false} footer={footer}>
        <RosterPreview fileName={file.name} result={preview.data} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="folder-open-outline"
          title={preview.error ? t('roster:chooseAnotherFile') : t('roster:chooseFile')}
          isLoading={preview.isPending}
          onPress={chooseFile}
        />
      }
    >
      {preview.isIdle && <RosterIntro />}
      {preview.isPending && <ListSkeleton cardCount={1} />}
      {preview.error && (
        <FileProblemState
          error={preview.error}
          fileName={file.name}
          onRetry={() => preview.mutate(file)}
        />
      )}
    </Screen>
  );
}
