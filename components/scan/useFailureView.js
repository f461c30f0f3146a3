import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { useOpenCorrection } from '../../hooks/scan';
import { useRuntime, useSession, useToday } from '../../hooks/runtime';

/** The icon of each failure and its ways forward, the most likely first. */
const FAILURES = {
  cameraDenied: { icon: 'camera-outline', actions: ['appSettings'] },
  locationDenied: { icon: 'location-outline', actions: ['appSettings'] },
  approximateLocation: { icon: 'locate-outline', actions: ['appSettings'] },
  locationServicesOff: { icon: 'location-outline', actions: ['locationSettings', 'checkAgain'] },
  noScreenLock: { icon: 'lock-closed-outline', actions: ['securitySettings', 'checkAgain'] },
  noFix: { icon: 'navigate-outline', actions: ['scanAgain', 'correction'] },
  malformedCode: { icon: 'qr-code-outline', actions: ['scanAgain', 'close'] },
  foreignCode: { icon: 'business-outline', actions: ['scanAgain', 'close'] },
  outsideArea: { icon: 'location-outline', actions: ['scanAgain', 'close'] },
  duplicate: { icon: 'checkmark-done', tone: 'warning', actions: ['done'] },
  attemptExpired: { icon: 'timer-outline', tone: 'warning', actions: ['scanAgain', 'close'] },
  lockCancelled: { icon: 'lock-closed-outline', tone: 'warning', actions: ['scanAgain', 'close'] },
  lockedOut: { icon: 'lock-closed-outline', actions: ['scanAgain', 'close'] },
  lockFailed: { icon: 'lock-closed-outline', actions: ['scanAgain', 'close'] },
  storageFull: { icon: 'save-outline', actions: ['scanAgain', 'correction'] },
  phoneReplaced: { icon: 'phone-portrait-outline', actions: ['refreshAccount'] },
  unexpected: { icon: 'alert', actions: ['scanAgain', 'correction'] },
};
const FAILURES_WITH_INSTRUCTIONS = ['noScreenLock', 'locationServicesOff'];

function useActions({ flow, onClose }) {
  const { t } = useTranslation();
  const { adapters, session } = useRuntime();
  const openCorrection = useOpenCorrection();
  const date = useToday();
  const { systemSettings } = adapters;
  const settingsTitle = t('common:action.openSettings');

  function refreshAccount() {
    onClose();
    session.refresh().catch(() => {});
  }

  return {
    allow: { title: t('scan:action.allow'), onPress: flow.requestPermissions },
    appSettings: { title: settingsTitle, onPress: () => systemSettings.openAppSettings() },
    locationSettings: {
      title: settingsTitle,
      onPress: () => systemSettings.openLocationSettings(),
    },
    securitySettings: {
      title: settingsTitle,
      onPress: () => systemSettings.openSecuritySettings(),
    },
    checkAgain: { title: t('scan:action.checkAgain'), onPress: flow.restart },
    scanAgain: { title: t('scan:action.scanAgain'), onPress: flow.restart },
    correction: {
      title: t('scan:action.correction'),
      onPress: () => openCorrection({ date, kind: 'add' }),
    },
    close: { title: t('common:action.close'), onPress: onClose },
    done: { title: t('common:action.done'), onPress: onClose },
    refreshAccount: { title: t('common:action.close'), onPress: refreshAccount },
  };
}

/** Returns the icon, texts and buttons that explain `failure` and lead on from it. */
export function useFailureView({ failure, flow, onClose }) {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormat();
  const { platform } = useRuntime().adapters.config;
  const orgName = useSession((session) => session.me?.orgName);
  const actionsByName = useActions({ flow, onClose });
  const { code, canAsk, siteName, excessM, previousRecord } = failure;
  const { icon, tone = 'error', actions } = FAILURES[code];

  return {
    icon,
    tone,
    title: t(`scan:failure.${code}.title`),
    message: t(`scan:failure.${code}.message`, {
      orgName,
      siteName,
      distance: excessM && formatDistance(excessM),
      time: previousRecord && formatTime(previousRecord.scannedAt),
    }),
    instructions:
      FAILURES_WITH_INSTRUCTIONS.includes(code) && t(`scan:instructions.${code}.${platform}`),
    actions: (canAsk ? ['allow', ...actions] : actions).map((name) => actionsByName[name]),
  };
}
