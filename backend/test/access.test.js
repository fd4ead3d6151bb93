import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiRoutes } from '../src/routes/index.js';
import { multipart } from './support/client.js';
import { operations } from './support/contract.js';
import { DROPOFF, PHOTO, PICKUP, REASON } from './support/people.js';
import { useService } from './support/suite.js';

const { service, people } = await useService();

// Every id in a path belongs to the owner, who is none of the callers.
const owner = await people.operator();
const driver = await people.driver();
await people.join(owner, driver);
const document = await people.addDocument(owner, { outcome: null });
const place = { label: 'Home', location: PICKUP };
const ids = {
  vehicles: (await people.addVehicle(owner)).id,
  rides: (await people.ride(owner, driver, 'accepted')).id,
  'saved-places': (await owner.post('/saved-places', place)).id,
  invites: (await people.invite(owner, { contact: 'new@example.com' })).id,
  documents: document.id,
  reviews: document.id,
  files: document.fileKeys[0],
  fleets: owner.fleet.id,
  users: owner.id,
};
ids.reports = (await owner.post(`/rides/${ids.rides}/reports`, { kind: 'other', text: 'Late' })).id;
const addressOf = (path) =>
  path.replace(/([\w-]+)\/:\w+/g, (match, kind) => `${kind}/${ids[kind] ?? driver.id}`);

const reason = { reason: REASON };
const contact = { contact: 'someone@example.com' };
const identity = { legalName: 'A B', dateOfBirth: '1990-01-01', countryCode: 'GB' };
const dates = { issueDate: '2030-01-01', expiryDate: '2031-01-01' };

// What a stranger, another user, a suspended user and a reviewer get. 200 stands for any success.
const PUBLIC = [200, 200, 200, 200];
const READ = [401, 200, 200, 200];
const WRITE = [401, 200, 403, 200];
const OWNER = [401, 403, 403, 403];
const STAFF = [401, 403, 403, 200];
const ADMIN = OWNER;
const writeRefusedWith = (status) => [401, status, 403, status];

const each = (expected, ...routes) => routes.map((route) => [route, expected]);
const STEPS = ['accept', 'decline', 'arrive', 'start', 'complete', 'cancel'];

const TABLE = [
  ...each(PUBLIC, 'GET /health', 'GET /config'),
  ['GET /tiles/:z/:x/:y.png', [404, 404, 404, 404]],
  ['POST /auth/code', PUBLIC, contact],
  ['POST /auth/verify', [401, 401, 401, 401], { ...contact, code: 'wrong' }],
  ...each(READ, 'GET /me', 'GET /me/export', 'GET /notifications', 'GET /notifications/unread'),
  ['PATCH /me', WRITE, { displayName: 'Sam', timeZone: 'UTC', mutedTopics: ['rides'] }],
  ['POST /me/modes', WRITE, { mode: 'driver' }],
  ['POST /devices', WRITE, { token: 'phone', platform: 'ios' }],
  ['PUT /notifications/read', READ],
  ['POST /verifications', WRITE, multipart({ ...identity, idImage: PHOTO, selfie: PHOTO })],
  ...each(READ, 'GET /me/verification', 'GET /me/cover', 'GET /documents'),
  ['POST /document-readings', WRITE, multipart({ type: 'licence', files: PHOTO })],
  ['POST /documents', WRITE, { type: 'other', issuer: 'A', number: '1', ...dates }],
  ...each(STAFF, 'GET /documents/:id', 'GET /files/:key'),
  ['POST /documents/:id/files', OWNER, multipart({ files: PHOTO })],
  ['PUT /documents/:id/archive', OWNER, { confirm: true }],
  ...each(READ, 'GET /vehicles', 'GET /me/offer', 'GET /me/driver-summary', 'GET /me/trust-score'),
  ['POST /vehicles', WRITE, { make: 'A', model: 'B', colour: 'C', plate: 'D', seats: 4 }],
  ...each(OWNER, 'GET /vehicles/:id', 'DELETE /vehicles/:id'),
  ['PATCH /vehicles/:id', OWNER, { colour: 'Red' }],
  ['PUT /vehicles/:id/set-offline', OWNER, reason],
  ['PUT /documents/:id', OWNER, { type: 'other', issuer: 'A', number: '1', ...dates }],
  ['PUT /me/offer', WRITE, { online: false, baseFare: '1', farePerKm: '1', location: PICKUP }],
  ['PUT /me/position', WRITE, { lat: 1, lng: 1 }],
  ...each(READ, 'GET /places', 'GET /places/coverage', 'GET /places/recent', 'GET /saved-places'),
  ['POST /saved-places', WRITE, place],
  ['PATCH /saved-places/:id', OWNER, place],
  ['DELETE /saved-places/:id', OWNER],
  ...each(READ, 'GET /offers?pickup=1,1&dropoff=2,2', 'GET /drivers/:id', 'GET /rides'),
  [
    'POST /rides',
    writeRefusedWith(409),
    { offerId: driver.offer.id, pickup: PICKUP, dropoff: DROPOFF, expectedFare: '1' },
  ],
  ...each(OWNER, 'GET /rides/:id', 'GET /rides/:id/messages'),
  ...each(OWNER, ...STEPS.map((name) => `PUT /rides/:id/${name}`)),
  ['POST /rides/:id/messages', OWNER, { text: 'Hello' }],
  ['POST /rides/:id/rating', OWNER, { rating: 1, tags: ['late'] }],
  ...each(READ, 'GET /trusted-drivers', 'GET /blocked-drivers', 'GET /fleets', 'GET /me/fleets'),
  ['PUT /trusted-drivers/:driverId', writeRefusedWith(409)],
  ...each(WRITE, 'PUT /blocked-drivers/:driverId', 'DELETE /blocked-drivers/:driverId'),
  ['DELETE /trusted-drivers/:driverId', WRITE],
  ...each(OWNER, 'GET /rides/:id/reports', 'GET /rides/:id/portrait'),
  ['POST /rides/:id/reports', OWNER, { kind: 'fare', text: 'Charged twice' }],
  ...each(OWNER, 'POST /rides/:id/follow-link', 'DELETE /rides/:id/follow-link'),
  ['GET /followed-ride?token=guessed', [404, 404, 404, 404]],
  ['PUT /me/portrait', WRITE, { show: false }],
  ['GET /blocked-passengers', READ],
  ['PUT /blocked-passengers/:passengerId', writeRefusedWith(404)],
  ['DELETE /blocked-passengers/:passengerId', WRITE],
  ['POST /fleets', writeRefusedWith(403), { name: 'Cabs' }],
  ['PATCH /fleets/:id', OWNER, { name: 'Cabs' }],
  ['POST /fleets/:id/invites', OWNER, contact],
  ['POST /fleet-invites/accept', writeRefusedWith(404), { inviteCode: 'WRONG' }],
  ...each(OWNER, 'GET /fleets/:id/roster', 'GET /fleets/:id/compliance'),
  ['DELETE /fleets/:id/invites/:inviteId', OWNER],
  ['PUT /fleets/:id/members/:driverId/suspend', OWNER, reason],
  ['PUT /fleets/:id/members/:driverId/reinstate', OWNER, reason],
  ['PUT /fleets/:id/members/:driverId/remove', OWNER, reason],
  ...each(
    [401, 404, 404, 404],
    'GET /fleet-invites/preview?inviteCode=WRONG',
    'DELETE /me/fleets/:id',
  ),
  ...each(STAFF, 'GET /reviews', 'GET /reviews/:id', 'GET /deletion-requests', 'GET /waiting'),
  ...each(STAFF, 'GET /users/:id', 'GET /users/:id/comments'),
  ['PUT /reviews/:id/decide', STAFF, { outcome: 'approved', ...reason }],
  ['PUT /reviews/:id/revoke', STAFF, reason],
  ...each(STAFF, 'GET /me/decisions', 'GET /users/:id/verifications'),
  ...each(STAFF, 'GET /users/:id/documents', 'GET /users/:id/vehicles'),
  ...each(ADMIN, 'GET /plates?q=AB12', 'GET /ride-records?from=2030-01-01&to=2030-12-31'),
  ...each(STAFF, 'GET /reports', 'GET /reports/:id'),
  ['PUT /reports/:id/close', STAFF, reason],
  ...each(ADMIN, 'GET /users', 'GET /users/:id/rides', 'GET /audit-entries'),
  ['PUT /users/:id/role', ADMIN, { staffRole: 'admin', ...reason }],
  ['PUT /users/:id/contact', ADMIN, { ...contact, ...reason }],
  ['PUT /users/:id/suspend', ADMIN, reason],
  ['PUT /users/:id/reinstate', ADMIN, reason],
  ['PUT /users/:id/erase', ADMIN, reason],
  // Last, because they end what the callers can do.
  ...each(READ, 'POST /me/deletion-request', 'POST /auth/sign-out-others', 'POST /auth/sign-out'),
];

const served = apiRoutes.map(({ method, path }) => `${method.toUpperCase()} ${path}`).sort();

test('every route is in the table', () => {
  assert.deepEqual(TABLE.map(([route]) => route.split('?')[0]).sort(), served);
});

test('every route is in openapi.yaml, and nothing else is but the demo', () => {
  const listed = operations.map(
    ({ method, path }) => `${method} ${path.replace(/{(\w+)}/g, ':$1')}`,
  );
  assert.deepEqual(listed.sort(), [...served, 'POST /demo/sign-in'].sort());
});

test('every route answers a stranger, another user, a suspended user and staff as the table says', async () => {
  const suspended = await people.staff('admin');
  await people.suspend(suspended);
  const callers = [people.stranger, await people.passenger(), suspended, await people.staff()];
  for (const [route, expected, body] of TABLE) {
    const [method, path] = route.split(' ');
    const statuses = [];
    for (const caller of callers) {
      const { status } = await caller.call(method, addressOf(path), body);
      statuses.push(status < 300 ? 200 : status);
    }
    assert.deepEqual(statuses, expected, `${route} gave ${statuses}`);
  }
});

test('a token whose session has ended gets 401 from every route, and moves no car', async () => {
  const driver = await people.driver();
  await service.sql('delete from sessions where user_id = $1', [driver.id]);
  for (const [route, expected, body] of TABLE.filter(([, [stranger]]) => stranger === 401)) {
    const [method, path] = route.split(' ');
    assert.equal((await driver.call(method, addressOf(path), body)).status, expected[0], route);
  }
  const cars = await service.sql('select lat from ride_offers where driver_id = $1', [driver.id]);
  assert.deepEqual(cars, [{ lat: PICKUP.lat }]);
});
