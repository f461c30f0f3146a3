import { createStore } from 'zustand/vanilla';

const BLOCKED_STATUSES = ['rejected', 'disabled', 'deleted'];

export const SIGNED_OUT_STATE = {
  phase: 'signedOut',
  me: null,
  canScan: false,
  isAdmin: false,
  isExpired: false,
  reauthenticationRequestCount: 0,
  isAdministratorOnly: false,
  display: null,
};

export function createSessionStore() {
  return createStore(() => ({ ...SIGNED_OUT_STATE, phase: 'loading' }));
}

function getPhase(me, { isBound, isAdministratorOnly }) {
  if (BLOCKED_STATUSES.includes(me.status)) return 'blocked';
  if (me.status === 'pending') return 'pending';
  if (me.deviceState === 'revoked') return 'deviceRevoked';
  return isBound || (isAdministratorOnly && me.role === 'admin') ? 'active' : 'needsTransfer';
}

/** A phone that the server calls bound but that has lost its key cannot sign, so it needs a transfer. */
export function deriveUserState({ me, hasDeviceKey, isAdministratorOnly }) {
  const isBound = me.deviceState === 'bound' && hasDeviceKey;
  const phase = getPhase(me, { isBound, isAdministratorOnly });
  return {
    phase,
    me,
    canScan: phase === 'active' && isBound,
    isAdmin: me.role === 'admin',
    isAdministratorOnly: isAdministratorOnly && !isBound,
    display: null,
  };
}
