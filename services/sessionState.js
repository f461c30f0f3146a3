import { createSessionStore, deriveUserState, SIGNED_OUT_STATE } from '../stores/session.js';
import { createStoredValue } from './storedValue.js';

const isProfile = ({ me }) => Boolean(me.id && me.orgId && me.status && me.settings.maxShiftHours);

/**
 * The current session in memory and on disk: the token in secure storage, the profile beside the
 * other caches. `onUserChange(me | null)` is awaited before any screen sees another user.
 */
export function createSessionState({ storage, secureStorage, deviceKeys, onUserChange }) {
  const store = createSessionStore();
  const storedCredentials = createStoredValue(secureStorage, 'credentials', {
    isValid: ({ token }) => typeof token === 'string',
  });
  const storedProfile = createStoredValue(storage, 'profile', { isValid: isProfile });
  /** `{ token, userId }` of a user, or `{ token, display }` of a display. */
  let credentials = null;
  let isTokenRejected = false;
  let hasLoadFailed = false;
  let lastRevision = 0;
  let appliedRevision = 0;

  /** A request takes a revision as it starts, so that a late response cannot undo a newer change. */
  function createRevision() {
    lastRevision += 1;
    return lastRevision;
  }

  function setCredentials(newCredentials) {
    credentials = newCredentials;
    isTokenRejected = false;
    hasLoadFailed = false;
    return credentials ? storedCredentials.tryWrite(credentials) : storedCredentials.tryRemove();
  }

  /** `token` starts a new session; without it, `me` updates the current one. */
  async function setUser(me, options = {}) {
    const {
      token,
      isAdministratorOnly = store.getState().isAdministratorOnly,
      revision = createRevision(),
    } = options;
    if (revision < appliedRevision) return;
    appliedRevision = revision;
    if (token) await setCredentials({ token, userId: me.id });
    const hasDeviceKey = await deviceKeys.hasKey(me.activePublicKey);
    if (revision === appliedRevision && me.id !== store.getState().me?.id) await onUserChange(me);
    if (revision !== appliedRevision) return;

    const userState = deriveUserState({ me, hasDeviceKey, isAdministratorOnly });
    const isExpired = !credentials || isTokenRejected;
    store.setState({ ...userState, isExpired });
    await storedProfile.tryWrite({ me, isAdministratorOnly: userState.isAdministratorOnly });
  }

  async function replaceUser(newCredentials, state) {
    appliedRevision = createRevision();
    const writes = [storedProfile.tryRemove(), setCredentials(newCredentials)];
    store.setState({ ...SIGNED_OUT_STATE, ...state });
    await Promise.all([...writes, onUserChange(null)]);
  }

  /** Restores the session with no request. A profile without its token asks for the password. */
  async function load() {
    hasLoadFailed = false;
    const [savedCredentials, profile] = await Promise.all([
      storedCredentials.readOrThrow().catch(() => {
        hasLoadFailed = true;
        return null;
      }),
      storedProfile.read(),
    ]);
    credentials = savedCredentials;
    if (credentials?.display) {
      store.setState({ phase: 'display', display: credentials.display });
    } else if (profile && (!credentials || credentials.userId === profile.me.id)) {
      await setUser(profile.me, { isAdministratorOnly: profile.isAdministratorOnly });
    } else {
      store.setState(SIGNED_OUT_STATE);
    }
  }

  return {
    store,
    createRevision,
    load,
    setUser,
    getToken: () => credentials?.token ?? null,
    hasUserToken: () => Boolean(credentials?.userId),
    clear: () => replaceUser(null),
    setDisplay: ({ token, display }) =>
      replaceUser({ token, display }, { phase: 'display', display }),

    /** iOS can launch the app while the phone is locked, when secure storage cannot be read. */
    async retryFailedLoad() {
      if (hasLoadFailed) await load();
    },

    /** Applies what an API response says about `token`, unless the session has changed since. */
    handleResponse({ token, renewedToken, error }) {
      if (!token || token !== credentials?.token) return;
      if (error?.status === 401) {
        isTokenRejected = true;
        if (store.getState().phase !== 'signedOut') store.setState({ isExpired: true });
      } else if (renewedToken && !isTokenRejected) {
        setCredentials({ ...credentials, token: renewedToken });
      }
    },
  };
}
