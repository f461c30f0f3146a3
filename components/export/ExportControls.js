import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Button, ErrorBanner, ProgressBar, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/theme';

function DownloadProgress({ progress: { receivedBytes, totalBytes } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fraction = totalBytes ? receivedBytes / totalBytes : 0;
  const statusText = totalBytes
    ? t('export:downloading', { percent: Math.floor(fraction * 100) })
    : t('export:preparing');
  return (
    <>
      <View style={styles.status}>
        <Text isTabular style={styles.statusText}>
          {statusText}
        </Text>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      </View>
      <ProgressBar progress={fraction} label={statusText} />
    </>
  );
}

/** The footer of the export form. `progress` and `failure` come from `useReportExport`. */
export function ExportControls({ progress, failure, onStart, onCancel }) {
  const { t } = useTranslation();
  if (progress) {
    return (
      <>
        <DownloadProgress progress={progress} />
        <Button variant="secondary" title={t('common:action.cancel')} onPress={onCancel} />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={failure?.apiError} />
      {failure && !failure.apiError && (
        <Banner tone="error" message={t(`export:failure.${failure.step}`)} />
      )}
      <Button icon="share-outline" title={t('export:start')} onPress={onStart} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
