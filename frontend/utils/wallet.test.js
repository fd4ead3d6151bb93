import { ALWAYS_REQUIRED, periodOf } from '@ride/common/documents.js';
import { adviseOnRenewal, asLent, summariseVehicle, walletAt } from './wallet';

const ZONE = 'Europe/London';
const JUNE_20 = '2030-06-20T12:00:00Z';

function paper(issueDate, expiryDate, changes) {
  const dates = { issueDate, expiryDate };
  const fields = { type: 'insurance', status: 'valid', hasPhotos: true, ownerId: 'me' };
  // As it comes back from the cache, with instants as text.
  return JSON.parse(JSON.stringify({ ...fields, ...dates, ...periodOf(dates, ZONE), ...changes }));
}

const car = (plate, changes) => ({ id: plate, plate, ownerId: 'me', documents: [], ...changes });

const opened = (instant, documents, vehicles = []) =>
  walletAt({
    holderId: 'me',
    zone: ZONE,
    now: new Date(instant),
    requiredTypes: ALWAYS_REQUIRED,
    documents,
    vehicles,
  });

const CURRENT = paper('2029-06-27', '2030-06-26');
const LICENCE = paper('2025-01-01', '2035-01-01', { type: 'licence' });
const renewal = (issueDate, changes) => paper(issueDate, '2031-06-26', changes);

test.each([
  ['2030-05-26T12:00:00Z', 'valid'],
  ['2030-05-27T12:00:00Z', 'expiring'],
  ['2030-06-26T22:59:59Z', 'expiring'],
  ['2030-06-26T23:00:00Z', 'expired'],
])('a wallet cached long ago is still true at %s: %s', (instant, state) => {
  expect(opened(instant, [CURRENT]).documents[0].state).toBe(state);
});

test.each([
  [renewal('2030-06-27'), 'valid', ''],
  [renewal('2030-06-28'), 'expiring', 'The renewal leaves a gap on 27 June 2030.'],
  [
    renewal('2030-06-27', { status: 'pending' }),
    'expiring',
    'Its renewal is still waiting for review.',
  ],
  [
    renewal('2030-06-27', { status: 'pending', hasPhotos: false }),
    'expiring',
    'Its renewal still needs its photos.',
  ],
  [
    renewal('2030-06-27', { vehicleId: 'A1' }),
    'expiring',
    'Still needed for B2.\nAdd the renewal now, so that it is approved in time.',
  ],
])('only a seamless approved renewal for every car ends the warning: %#', (next, state, advice) => {
  const wallet = opened(JUNE_20, [CURRENT, next], [car('A1'), car('B2')]);
  const [current] = wallet.documents;
  expect([current.state, adviseOnRenewal(wallet, current)]).toEqual([state, advice]);
});

test('each car has cover of its own, and says whose paper it waits for', () => {
  const waiting = renewal('2030-01-01', { ownerId: 'fleet', vehicleId: 'C3', status: 'pending' });
  const wallet = opened(
    JUNE_20,
    [LICENCE, { ...CURRENT, vehicleId: 'A1' }],
    [car('A1'), car('B2'), car('C3', { ownerId: 'fleet', documents: [waiting] })],
  );
  const words = wallet.vehicles
    .map((vehicle) => summariseVehicle(wallet, vehicle))
    .map(({ label, shortfalls }) => shortfalls[0]?.sentence ?? label);
  expect(words).toEqual([
    'Covered until 26 June 2030',
    'Insurance required.',
    'The fleet’s insurance is waiting for review.',
  ]);
});

test('an operator’s own any-car policy does not cover the cars that they lend', () => {
  const wallet = opened(JUNE_20, [CURRENT], [car('A1', { fleetId: 'fleet' })]);
  const [vehicle] = wallet.vehicles;
  const { shortfalls } = summariseVehicle(asLent(wallet, vehicle), vehicle);
  expect(shortfalls.map(({ type }) => type)).toEqual(['insurance']);
});
