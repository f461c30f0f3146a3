import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton, ThemeOverride } from '../../components';
import { CodeBoard } from '../../components/display/CodeBoard';
import { DisplayNotice } from '../../components/display/DisplayNotice';
import { UnlockSheet } from '../../components/display/UnlockSheet';
import { SPACING } from '../../constants/layout';
import { THEMES } from '../../constants/themes';
import { useDisplayCodes, useKioskMode } from '../../hooks/display';
import { useNow, useRuntime } from '../../hooks/runtime';
import { getCurrentCode } from '../../utils/displayCodes';
import { SECOND_MS } from '../../utils/duration';

function DisplayContent({ onUnlock }) {
  const { t } = useTranslation();
  const { displayCodes, clock } = useRuntime();
  const { isLoading, codes, isRevoked, isConnected } = useDisplayCodes();
  // The last tick can be older than the response that delivered `codes` and corrected the clock.
  useNow(SECOND_MS);
  const now = clock.now();
  const code = codes && getCurrentCode(codes, now);

  if (code) return <CodeBoard codes={codes} code={code} now={now} isConnected={isConnected} />;
  if (isLoading) {
    return (
      <ActivityIndicator
        size="large"
        accessibilityLabel={t('common:loading')}
        style={styles.fill}
      />
    );
  }
  if (isRevoked) {
    return (
      <DisplayNotice
        icon="close-circle-outline"
        tone="error"
        title={t('display:revoked.title')}
        message={t('display:revoked.message')}
        actionLabel={t('display:revoked.action')}
        onAction={onUnlock}
      />
    );
  }
  return (
    <DisplayNotice
      icon="cloud-offline-outline"
      tone="warning"
      title={t('display:exhausted.title')}
      message={t('display:exhausted.message')}
      actionLabel={t('common:action.retry')}
      onAction={displayCodes.start}
    />
  );
}

export function DisplayScreen() {
  const { t } = useTranslation();
  const [isUnlocking, setIsUnlocking] = useState(false);
  const openUnlockSheet = () => setIsUnlocking(true);
  const closeUnlockSheet = useCallback(() => setIsUnlocking(false), []);
  useKioskMode();

  return (
    <ThemeOverride scheme="dark">
      <StatusBar hidden style="light" />
      <SafeAreaView style={styles.screen}>
        <View style={styles.fill}>
          <DisplayContent onUnlock={openUnlockSheet} />
          <IconButton
            icon="lock-closed-outline"
            tone="secondary"
            label={t('display:unlock.title')}
            onPress={openUnlockSheet}
            style={styles.unlockButton}
          />
        </View>
      </SafeAreaView>
      {isUnlocking && <UnlockSheet onClose={closeUnlockSheet} />}
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.colors.screen },
  fill: { flex: 1 },
  unlockButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
