import { once } from 'node:events';

import express from 'express';

import { matchesRoute } from '../standIns/route.js';
import { FAULT_HANDLERS } from './faults.js';
import { createRoutes, STUB_SITE } from './routes.js';

/** Starts an in-memory stand-in for the API on loopback, which can be told to misbehave. */
export async function startStubServer({ port = 0, getTime = Date.now } = {}) {
  const users = new Map();
  const records = new Map();
  const requests = [];
  const faults = new Set();

  /** Applies `fault` to the next `count` requests of `route`, such as `POST /records`, or of any. */
  function addFault({ count = Infinity, ...fault }) {
    if (!Object.hasOwn(FAULT_HANDLERS, fault.kind)) {
      const kinds = Object.keys(FAULT_HANDLERS).join(', ');
      throw new Error(`fault kind must be one of ${kinds}, is "${fault.kind}"`);
    }
    faults.add({ ...fault, remainingCount: count });
  }

  function applyFault(request, response, next) {
    const { method, path, body } = request;
    requests.push({ method, path, body });
    response.set('X-Server-Time', String(getTime()));
    const fault = [...faults].find(({ route }) => !route || matchesRoute(route, request));
    if (!fault) return next();
    fault.remainingCount -= 1;
    if (fault.remainingCount === 0) faults.delete(fault);
    return FAULT_HANDLERS[fault.kind](fault, request, response, next);
  }

  const clearFaults = () => faults.clear();
  const server = express()
    .use(express.json())
    .post('/stub/faults', ({ body }, response) => response.status(204).send(addFault(body)))
    .delete('/stub/faults', (_request, response) => response.status(204).send(clearFaults()))
    .use(applyFault, createRoutes({ users, records, getTime }))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    site: STUB_SITE,
    users,
    records,
    requests,
    addFault,
    clearFaults,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
