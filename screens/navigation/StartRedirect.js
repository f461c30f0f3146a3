import { Redirect } from 'expo-router';

import { useSession } from '../../hooks/runtime';

const START_PATHS = {
  signedOut: '/welcome',
  pending: '/pending',
  blocked: '/blocked',
  needsTransfer: '/transfer',
  deviceRevoked: '/phone-replaced',
  display: '/display',
};

function selectStartPath({ phase, canScan }) {
  if (phase === 'active') return canScan ? '/home' : '/admin/overview';
  return START_PATHS[phase];
}

export function StartRedirect() {
  return <Redirect href={useSession(selectStartPath)} />;
}
