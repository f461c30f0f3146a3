import { Router } from 'express';

const ORG_ID = 'stuborg00001';
const DEVICE_ID = 'stubdevice01';

export const STUB_SITE = {
  id: 'stubsite0001',
  orgId: ORG_ID,
  name: 'Stub site',
  lat: 52.520008,
  lng: 13.404954,
  radiusM: 100,
  rotationSec: 30,
  timeZone: 'UTC',
};

export function formatError(code, fields) {
  return { error: { code, message: `stub server: ${code}`, ...fields } };
}

function createUser(email, index) {
  return {
    id: `stubuser${String(index).padStart(4, '0')}`,
    orgId: ORG_ID,
    orgName: 'Stub organisation',
    fullName: 'Stub User',
    email,
    employeeNo: String(index),
    role: 'employee',
    status: 'active',
    language: 'en',
    deviceState: 'none',
    settings: {
      weekStart: 'monday',
      maxShiftHours: 13,
      weeklyOvertimeMinutes: 2400,
      retentionMonths: 48,
    },
  };
}

function bindDevice(user, { publicKey }) {
  const device = { deviceState: 'bound', activeDeviceId: DEVICE_ID, activePublicKey: publicKey };
  return Object.assign(user, device);
}

function acceptUpload({ id, userId, siteId, type, scannedAt, accuracyM }, receivedAt) {
  return {
    id,
    userId,
    siteId,
    siteName: STUB_SITE.name,
    type,
    claimedType: type,
    scannedAt,
    workDate: scannedAt.slice(0, 10),
    serverStatus: 'accepted',
    reason: null,
    isManual: false,
    isVoided: false,
    isLongShift: false,
    longShiftApproved: false,
    accuracyM,
    receivedAt: new Date(receivedAt).toISOString(),
  };
}

/**
 * The main routes, with no business rule: any password signs in, the token is the e-mail address,
 * and every record is accepted as sent. `users` is keyed by e-mail address and `records` by id.
 */
export function createRoutes({ users, records, getTime }) {
  const router = Router();

  function findOrCreateUser(email) {
    if (!users.has(email)) users.set(email, createUser(email, users.size + 1));
    return users.get(email);
  }

  router.post('/auth/register', ({ body }, response) => {
    const me = bindDevice(findOrCreateUser(body.email), body.device);
    Object.assign(me, { fullName: body.fullName, employeeNo: body.employeeNo });
    response.status(201).json({ token: body.email, me });
  });
  router.post('/auth/login', ({ body }, response) => {
    response.json({ token: body.email, me: findOrCreateUser(body.email) });
  });

  router.use((request, response, next) => {
    request.user = users.get(request.get('Authorization')?.replace('Bearer ', ''));
    if (request.user) next();
    else response.status(401).json(formatError('unauthenticated'));
  });

  router.post('/auth/logout', (_request, response) => response.status(204).end());
  router.get('/me', ({ user }, response) => response.json(user));
  router.put(['/me/push-token', '/me/language'], (_request, response) =>
    response.status(204).end(),
  );
  router.post('/devices', ({ user, body }, response) => response.json(bindDevice(user, body)));
  router.post('/devices/transfer', ({ user, body }, response) =>
    response.json(bindDevice(user, body.device)),
  );
  router.get('/sites', (_request, response) => response.json({ items: [STUB_SITE] }));
  router.get(`/sites/${STUB_SITE.id}`, (_request, response) => response.json(STUB_SITE));
  router.post('/records', ({ body }, response) => {
    if (!records.has(body.id)) records.set(body.id, acceptUpload(body, getTime()));
    response.json(records.get(body.id));
  });
  router.get('/records', ({ user, query }, response) => {
    const items = [...records.values()].filter(
      ({ userId, workDate }) =>
        userId === user.id && workDate >= query.from && workDate <= query.to,
    );
    response.json({ items });
  });

  router.use((_request, response) => response.status(404).json(formatError('not_found')));
  return router;
}
