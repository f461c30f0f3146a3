import { matchesRoute } from '../../dev/standIns/route.js';

const INTERNAL_ERROR = { error: { code: 'internal', message: 'failed by the scenario' } };

/** Lets a scenario hold, fail or replace responses, and counts the requests that are in flight. */
export async function interceptApi(page, server) {
  const interceptors = [];
  const pendingRequests = new Set();

  function addInterceptor(route, respond) {
    const interceptor = { route, respond };
    interceptors.push(interceptor);
    return () => interceptors.splice(interceptors.indexOf(interceptor), 1);
  }

  /** `body` may be a function of the server's real response body. */
  function replace(route, body, { status = 200 } = {}) {
    return addInterceptor(route, async (interception) => {
      const json =
        typeof body === 'function' ? await body(await (await interception.fetch()).json()) : body;
      const headers = {
        'X-Server-Time': String(server.getTime()),
        'Access-Control-Expose-Headers': '*',
      };
      await interception.fulfill({ status, headers, json });
    });
  }

  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  await page.route(`${server.apiUrl}/**`, async (interception, request) => {
    pendingRequests.add(request);
    const target = { method: request.method(), path: new URL(request.url()).pathname };
    const interceptor = interceptors.findLast(({ route }) => matchesRoute(route, target));
    try {
      await (interceptor ? interceptor.respond(interception, request) : interception.continue());
    } catch (error) {
      // The page closes with its routes in place: removing them would release the held requests.
      if (!page.isClosed()) console.error(`${target.method} ${target.path}: ${error.message}`);
    }
  });

  return {
    replace,
    fail: (route) => replace(route, INTERNAL_ERROR, { status: 500 }),
    hold: (route) => addInterceptor(route, (_, request) => pendingRequests.delete(request)),
    isIdle: () => pendingRequests.size === 0,
  };
}
