import { Stack } from 'expo-router';

import { useLanguageSync } from '../../hooks/account';
import { useSession } from '../../hooks/runtime';
import { SessionExpiredSheet } from '../auth/SessionExpiredSheet';

/** Mounts only the routes of the session's phase, so no link or back gesture reaches another. */
export function RootLayout() {
  const phase = useSession((session) => session.phase);
  const canScan = useSession((session) => session.canScan);
  const isAdmin = useSession((session) => session.isAdmin);
  const isUserSessionExpired = useSession((session) => session.isExpired && session.me !== null);
  const isActive = phase === 'active';
  useLanguageSync();

  const routeGuards = {
    '(auth)': phase === 'signedOut',
    pending: phase === 'pending',
    blocked: phase === 'blocked',
    transfer: phase === 'needsTransfer',
    'phone-replaced': phase === 'deviceRevoked',
    display: phase === 'display',
    '(employee)': isActive && canScan,
    admin: isActive && isAdmin,
    '+not-found': phase !== 'display',
  };

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        {/* First, because the stack falls back to its first route when a guard removes the rest. */}
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        {Object.entries(routeGuards).map(([name, guard]) => (
          <Stack.Protected key={name} guard={guard}>
            <Stack.Screen name={name} options={{ animation: 'fade', gestureEnabled: false }} />
          </Stack.Protected>
        ))}
        <Stack.Protected guard={isActive}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
      </Stack>
      {isUserSessionExpired && <SessionExpiredSheet />}
    </>
  );
}
