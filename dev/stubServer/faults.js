import { formatError } from './routes.js';

function sendPage(response, status, title) {
  response.removeHeader('X-Server-Time');
  response.status(status).type('html').send(`<!doctype html><title>${title}</title>`);
}

/** Express handlers by the `kind` of a fault. `next` passes the request on to its route. */
export const FAULT_HANDLERS = {
  delay({ delayMs }, _request, response, next) {
    const timer = setTimeout(next, delayMs);
    response.on('close', () => clearTimeout(timer));
  },
  dropRequest: (_fault, request) => request.socket.destroy(),
  /** The route runs and stores its data, but the client never learns of it. */
  dropResponse(_fault, request, response, next) {
    response.json = () => request.socket.destroy();
    next();
  },
  refuse({ status, code = 'internal', retryAfterSec }, _request, response) {
    if (retryAfterSec) response.set('Retry-After', String(retryAfterSec));
    response.status(status).json(formatError(code, { retryAfterSec }));
  },
  wifiLoginPage: (_fault, _request, response) => sendPage(response, 200, 'Sign in to Wi-Fi'),
  proxyErrorPage: ({ status = 502 }, _request, response) =>
    sendPage(response, status, 'Proxy error'),
};
