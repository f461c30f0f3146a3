import { selectUnsentCount } from '../stores/queue.js';
import { ApiError } from './apiError.js';

const ignoreError = () => {};

/** What a user can do to the session. Each action changes the phase, and the routes follow it. */
export function createSessionActions({ api, sessionState, deviceKeys, queue, displayCodes }) {
  const { store, setUser } = sessionState;

  async function requestSession({ email, password }) {
    const installationId = await deviceKeys.getInstallationId();
    return api.call('login', { body: { email, password, installationId } });
  }

  /** The token is forgotten either way, so the request is neither awaited nor retried. */
  function endServerSession(token) {
    if (token) api.call('logout', { token }).catch(ignoreError);
  }

  async function bindFirstDevice(me, token) {
    if (me.status !== 'active' || me.deviceState !== 'none') return me;
    try {
      return await deviceKeys.registerKey(me.email, (device) =>
        api.call('registerFirstDevice', { body: device, token }),
      );
    } catch (error) {
      if (error.code !== 'transfer_required') throw error;
      return api.call('getMe', { token });
    }
  }

  async function requireEmptyQueue() {
    await queue.flush();
    const unsentCount = selectUnsentCount(queue.store.getState());
    if (unsentCount === 0) return;
    const message = `${unsentCount} records are not uploaded`;
    throw new ApiError({ code: 'unsent_records', message, unsentCount });
  }

  async function refresh() {
    if (!sessionState.hasUserToken()) return;
    const revision = sessionState.createRevision();
    const token = sessionState.getToken();
    const me = await api.call('getMe');
    const { isAdministratorOnly } = store.getState();
    await setUser(isAdministratorOnly ? me : await bindFirstDevice(me, token), { revision });
  }

  return {
    refresh,

    async register(fields) {
      const { token, me } = await deviceKeys.registerKey(fields.email, (device) =>
        api.call('register', { body: { ...fields, device } }),
      );
      await setUser(me, { token });
    },

    async signIn(credentials) {
      const { token, me } = await requestSession(credentials);
      await setUser(await bindFirstDevice(me, token), { token });
    },

    /** Brings back the password dialog of an expired session after the user has dismissed it. */
    requestReauthentication() {
      store.setState((state) => ({
        reauthenticationRequestCount: state.reauthenticationRequestCount + 1,
      }));
    },

    /** Starts a new session for the same user. On a replaced phone, that leads to Transfer device. */
    async reauthenticate({ password }) {
      const { token, me } = await requestSession({ email: store.getState().me.email, password });
      await setUser(me, { token });
    },

    /**
     * An expired session cannot upload, so a user who has forgotten the password could never leave.
     * Only then does `keepUnsentRecords` apply: the records stay on disk for their next sign-in.
     */
    async signOut({ keepUnsentRecords = false } = {}) {
      if (!(keepUnsentRecords && store.getState().isExpired)) await requireEmptyQueue();
      endServerSession(sessionState.getToken());
      await sessionState.clear();
    },

    async transferDevice({ code }) {
      const me = await deviceKeys.registerKey(store.getState().me.email, (device) =>
        api.call('transferDevice', { body: { code, device } }),
      );
      await setUser(me);
    },

    continueAsAdministrator: () => setUser(store.getState().me, { isAdministratorOnly: true }),

    async returnToTransfer() {
      await setUser(await bindFirstDevice(store.getState().me), { isAdministratorOnly: false });
    },

    async enterDisplay({ siteId, ...body }) {
      await requireEmptyQueue();
      const { token, display, codes } = await api.call('startDisplay', {
        params: { id: siteId },
        body,
      });
      await displayCodes.replace(codes);
      await sessionState.setDisplay({ token, display: { ...display, orgId: codes.orgId } });
    },

    async leaveDisplay(credentials) {
      const { display } = store.getState();
      const { token, me } = await requestSession(credentials);
      if (me.role !== 'admin' || me.status !== 'active' || me.orgId !== display.orgId) {
        endServerSession(token);
        const message = `user ${me.id} is not an active administrator of ${display.orgId}`;
        throw new ApiError({ code: 'administrator_required', message });
      }
      // Otherwise Overview would report this device as a display that has stopped responding.
      await api.call('revokeDisplay', { params: { id: display.id }, token }).catch(ignoreError);
      await displayCodes.clear();
      await setUser(me, { token, isAdministratorOnly: true });
    },
  };
}
