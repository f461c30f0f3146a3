import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, Text } from '..';
import { SIZE, SPACING } from '../../constants/layout';
import { useRuntime } from '../../hooks/runtime';
import { useTheme } from '../../hooks/theme';
import { overlayStyle } from './overlayStyle';
import { Reticle } from './Reticle';
import { ScanProgress } from './ScanProgress';

const VIEW_BY_STEP = {
  checking: { reticleMode: 'searching', progressStep: 'scanning' },
  scanning: { reticleMode: 'searching', progressStep: 'scanning' },
  locating: { reticleMode: 'read', progressStep: 'locating' },
  confirming: { reticleMode: 'read', progressStep: 'confirming' },
  saving: { reticleMode: 'read', progressStep: 'confirming' },
  saved: { reticleMode: 'read' },
  failed: { reticleMode: 'error' },
};

function LocationStatus({ status }) {
  const { t } = useTranslation();
  const isReady = status === 'ready';
  return (
    <View accessible style={[overlayStyle, styles.locationStatus]}>
      <Icon
        name={isReady ? 'location' : 'location-outline'}
        size={16}
        tone={isReady ? 'success' : 'secondary'}
      />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {t(`scan:location.${status}`)}
      </Text>
    </View>
  );
}

/** The camera with its controls. The camera runs only until a code has been read. */
export function Viewfinder({ step, locationStatus, onCode, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { Scanner } = useRuntime().adapters.camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { reticleMode, progressStep } = VIEW_BY_STEP[step];
  const isScanning = step === 'scanning';
  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.lg,
  };

  return (
    <View style={[styles.screen, { backgroundColor: colors.inset }]}>
      <StatusBar style="light" />
      {isScanning && (
        <Scanner onCode={onCode} isTorchOn={isTorchOn} style={StyleSheet.absoluteFill} />
      )}
      <View style={[styles.controls, padding]}>
        <View style={styles.topBar}>
          <IconButton
            icon="close"
            label={t('common:action.close')}
            onPress={onClose}
            style={overlayStyle}
          />
          {(isScanning || step === 'locating') && <LocationStatus status={locationStatus} />}
          {isScanning ? (
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t('scan:torch')}
              role="switch"
              aria-checked={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={[overlayStyle, isTorchOn && { backgroundColor: colors.accent }]}
            />
          ) : (
            <View style={styles.buttonSpace} />
          )}
        </View>
        <View style={styles.reticleArea}>
          <Reticle mode={reticleMode} />
        </View>
        <View style={styles.progressArea}>
          {progressStep && (
            <ScanProgress step={progressStep} isLocationReady={locationStatus === 'ready'} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  buttonSpace: { width: SIZE.touchTarget },
  locationStatus: {
    flexShrink: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: 20,
  },
  reticleArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  // Keeps the reticle where it is when the panel gives way to a sheet.
  progressArea: { minHeight: 132, justifyContent: 'flex-end' },
});
