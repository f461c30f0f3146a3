// Stand-ins for the adapters that only have an effect on the phone. Each records what it was asked to do.
import { createPermission } from './permission.js';

export function createAppearance() {
  const appliedThemes = [];
  return { apply: async (theme) => void appliedThemes.push(theme), appliedThemes };
}

export function createHaptics() {
  const vibrations = [];
  return {
    notifySuccess: async () => void vibrations.push('success'),
    notifyError: async () => void vibrations.push('error'),
    notifySelection: async () => void vibrations.push('selection'),
    vibrations,
  };
}

export function createNotifications() {
  const shown = [];
  const scheduled = new Map();
  return {
    ...createPermission(),
    show: async (notification) => void shown.push(notification),
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    shown,
    scheduled,
  };
}

export function createSharing() {
  const sharedTexts = [];
  const copiedTexts = [];
  return {
    shareText: async (text) => void sharedTexts.push(text),
    copyText: async (text) => void copiedTexts.push(text),
    sharedTexts,
    copiedTexts,
  };
}

export function createSystemSettings() {
  const openedPages = [];
  return {
    openAppSettings: async () => void openedPages.push('app'),
    openLocationSettings: async () => void openedPages.push('location'),
    openSecuritySettings: async () => void openedPages.push('security'),
    openedPages,
  };
}

function createFlag() {
  let value = false;
  return {
    get: () => value,
    set: async () => void (value = true),
    clear: async () => void (value = false),
  };
}

export function createKeepAwake() {
  const flag = createFlag();
  return { activate: flag.set, deactivate: flag.clear, isActive: flag.get };
}

export function createOrientation() {
  const flag = createFlag();
  return { allowRotation: flag.set, lockPortrait: flag.clear, isRotationAllowed: flag.get };
}

export function createSplash() {
  const flag = createFlag();
  return { hide: flag.set, isHidden: flag.get };
}
