import { AxiosError, AxiosHeaders, getAdapter } from 'axios';

import { matchesRoute } from './route.js';

function throwNetworkError(config) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function settleResponse(config, { status = 200, data, headers }) {
  const response = {
    status,
    data,
    config,
    headers: new AxiosHeaders(headers),
  };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const message = `Request failed with status code ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** The phone's network as an axios adapter: it fails while offline, and can intercept single routes. */
export function createNetwork({ connectivity, clock }) {
  // Node's adapter would send even loopback requests through the shell's HTTP_PROXY.
  const sendToServer = (config) => getAdapter(['http', 'xhr'])({ ...config, proxy: false });
  const requests = [];
  const interceptors = new Set();

  function addInterceptor(route, respond) {
    const interceptor = { route, respond };
    interceptors.add(interceptor);
    return () => {
      interceptors.delete(interceptor);
    };
  }

  return {
    async httpAdapter(config) {
      if (!connectivity.isOnline()) throwNetworkError(config);
      const request = {
        method: config.method.toUpperCase(),
        path: config.url.replace(/^https?:\/\/[^/]+/, '').split('?')[0],
        params: config.params,
        data: config.data,
      };
      requests.push(request);
      const interceptor = [...interceptors].findLast(({ route }) => matchesRoute(route, request));
      return interceptor ? interceptor.respond(config) : sendToServer(config);
    },

    requests,
    failRequests: (route) => addInterceptor(route, throwNetworkError),
    /** Answers as the API does, unless `response.headers` replaces the API's headers. */
    replaceResponses: (route, response) =>
      addInterceptor(route, (config) =>
        settleResponse(config, { headers: { 'x-server-time': String(clock.now()) }, ...response }),
      ),
    /** Holds the route's requests. The returned function sends them on to the server. */
    holdRequests(route) {
      let release;
      const released = new Promise((resolve) => {
        release = resolve;
      });
      const remove = addInterceptor(route, (config) => released.then(() => sendToServer(config)));
      return () => {
        remove();
        release();
      };
    },
  };
}
