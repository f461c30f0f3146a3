import { create as createAxios, isCancel } from 'axios';

import { ApiError, createOfflineError } from './apiError.js';
import { OPERATIONS } from './generated/operations.js';

const REQUEST_TIMEOUT_MS = 15_000;
const MAXIMUM_PAGE_SIZE = 500;

/**
 * @typedef {keyof import('./generated/api').operations} OperationId
 * @typedef {object} CallOptions
 * @property {Record<string, string>} [params] Path parameters.
 * @property {Record<string, unknown>} [query] Undefined, null and empty values are left out.
 * @property {object | FormData} [body]
 * @property {string} [token] Replaces the session's token for this call.
 * @property {AbortSignal} [signal]
 * @property {number} [timeoutMs]
 * @property {(event: import('axios').AxiosProgressEvent) => void} [onUploadProgress]
 */

function getOperation(operationId) {
  const operation = OPERATIONS[operationId];
  if (!operation) throw new Error(`operationId "${operationId}" is not in the API contract`);
  return operation;
}

/** A Wi-Fi login page or a proxy can answer with any status, but not with the API's header and body. */
function isApiResponse({ status, headers, data }) {
  if (!/^\d+$/.test(headers['x-server-time'])) return false;
  if (status >= 300) return typeof data?.error?.code === 'string';
  return status === 204 || (typeof data === 'object' && data !== null);
}

/**
 * The only code that sends HTTP requests. `onResponse({ token, renewedToken, error })` is called for
 * each response of the API, and `onUnreachable()` for each request that gets none.
 */
export function createApiClient({
  baseUrl,
  httpAdapter,
  clock,
  getToken,
  onResponse = () => {},
  onUnreachable = () => {},
}) {
  const http = createAxios({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  function buildRequest(operationId, { params = {}, query = {}, token = getToken() }) {
    const { method, path, access } = getOperation(operationId);
    const sentToken = access === 'public' ? null : token;
    return {
      sentToken,
      config: {
        method,
        url: path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name])),
        params: Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')),
        headers: sentToken ? { Authorization: `Bearer ${sentToken}` } : {},
      },
    };
  }

  async function sendRequest(config) {
    const sentAtMs = clock.getPhoneTime();
    const response = await http.request(config).catch((error) => {
      if (isCancel(error)) throw error;
      return null;
    });
    if (!response || !isApiResponse(response)) {
      onUnreachable();
      throw createOfflineError(`${config.method} ${config.url} got no response from the API`);
    }
    const serverTimeMs = Number(response.headers['x-server-time']);
    clock.synchronise({ serverTimeMs, sentAtMs, receivedAtMs: clock.getPhoneTime() });
    return response;
  }

  /**
   * Resolves to the response body, or rejects with an ApiError.
   * @param {OperationId} operationId
   * @param {CallOptions} [options]
   */
  async function call(operationId, options = {}) {
    const { config, sentToken } = buildRequest(operationId, options);
    const { body, signal, timeoutMs, onUploadProgress } = options;
    const { status, headers, data } = await sendRequest({
      ...config,
      data: body,
      timeout: timeoutMs,
      signal,
      onUploadProgress,
    });
    const error = status >= 300 ? new ApiError(data.error, status) : null;
    onResponse({ token: sentToken, renewedToken: headers['x-session-token'], error });
    if (error) throw error;
    return data;
  }

  return {
    call,

    /** Resolves to the items of every page of a list operation. */
    async listAll(operationId, options = {}) {
      const items = [];
      let cursor;
      do {
        const query = { ...options.query, cursor, limit: MAXIMUM_PAGE_SIZE };
        const page = await call(operationId, { ...options, query });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },

    /** Returns the URL and headers of a request, for a download that streams to a file. */
    describeRequest(operationId, options = {}) {
      const { config } = buildRequest(operationId, options);
      return { url: http.getUri(config), headers: config.headers };
    },
  };
}
