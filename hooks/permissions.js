import { useQuery } from '@tanstack/react-query';

import { useAppState, useRuntime } from './runtime';

const REQUESTABLE_STATUSES = ['undetermined', 'denied'];

async function readLocationStatus(location) {
  const { status, isPrecise } = await location.getPermission();
  if (status !== 'granted') return status;
  if (!isPrecise) return 'approximate';
  return (await location.hasServicesEnabled()) ? 'granted' : 'servicesOff';
}

async function readStatuses({ camera, location, screenLock, notifications }) {
  return {
    camera: await camera.getPermission(),
    location: await readLocationStatus(location),
    screenLock: (await screenLock.isConfigured()) ? 'configured' : 'notConfigured',
    notifications: await notifications.getPermission(),
  };
}

function startPermissionChange(adapters, name, status) {
  const { systemSettings } = adapters;
  if (name === 'screenLock') return systemSettings.openSecuritySettings();
  if (status === 'servicesOff') return systemSettings.openLocationSettings();
  if (REQUESTABLE_STATUSES.includes(status)) return adapters[name].requestPermission();
  return systemSettings.openAppSettings();
}

/**
 * Returns the `statuses` of camera, location, screenLock and notifications (undefined until read),
 * and `changePermission(name)`, which shows the system prompt or else opens the system settings.
 * They are read again whenever the app becomes active, so a change in the settings shows on return.
 */
export function usePermissions() {
  const { adapters } = useRuntime();
  const { data: statuses, refetch } = useQuery({
    queryKey: ['permissions'],
    queryFn: () => readStatuses(adapters),
    staleTime: 0,
    enabled: useAppState() === 'active',
  });

  async function changePermission(name) {
    await startPermissionChange(adapters, name, statuses[name]);
    await refetch();
  }

  return { statuses, changePermission };
}
