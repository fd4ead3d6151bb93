import assert from 'node:assert/strict';
import { after, afterEach, beforeEach } from 'node:test';
import { KM_PER_DEGREE } from '#common/geo.js';
import { createPeople } from './people.js';
import { startService } from './service.js';

/**
 * One service for a whole test file. Its clock goes back to the start before each test, and a
 * test fails if the server logs an error that the test does not take with `takeErrors`.
 */
export async function useService(options) {
  const service = await startService(options);
  const start = service.clock.now();
  const takeErrors = () => service.loggedErrors.splice(0);
  beforeEach(() => void service.clock.set(start));
  afterEach(() => assert.deepEqual(takeErrors(), []));
  after(async () => {
    await service.stop();
    assert.deepEqual(takeErrors(), []);
  });
  return { service, people: createPeople(service), takeErrors };
}

/** Asserts that a call was refused with this status, and with a code (text) or message (pattern). */
export async function refused(call, status, cause) {
  const reply = await call;
  assert.equal(reply.status, status, `${reply.status}: ${JSON.stringify(reply.body)}`);
  if (cause instanceof RegExp) assert.match(reply.error.message, cause);
  else if (cause) assert.equal(reply.error.code, cause);
  return reply.error;
}

/** Asserts that `actual` has these fields, whatever else it has. */
export const assertHas = (actual, expected, message) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((name) => [name, actual?.[name]])),
    expected,
    message,
  );

export const fieldOf = (rows, name) => rows.map((row) => row[name]);

export const north = ({ lat, lng }, km) => ({ lat: lat + km / KM_PER_DEGREE, lng });

let tripsMade = 0;

/** A trip out of reach of every other, so that tests never see each other's drivers. */
export function freshTrip(km = 3) {
  const pickup = { lat: 45, lng: -120 + tripsMade++ };
  return {
    pickup: { ...pickup, addressText: 'Market Square' },
    dropoff: { ...north(pickup, km), addressText: 'North Station' },
  };
}

export const pushesTo = (service, person, kind) =>
  service.pushes.filter(({ userId, data }) => userId === person.id && data.kind === kind);

/** Every row of a list, read `limit` at a time. */
export async function readAll(person, path, limit = 100) {
  const rows = [];
  const first = `${path}${path.includes('?') ? '&' : '?'}limit=${limit}`;
  for (let address = first; address;) {
    const { data, body } = await person.call('GET', address);
    rows.push(...data);
    address = body.next && `${first}&cursor=${body.next}`;
  }
  return rows;
}

// Among many keyed hashes, a short word can turn up by chance.
const HASH = '(?<![A-Za-z0-9_-])[A-Za-z0-9_-]{43}(?![A-Za-z0-9_-])';

/** The tables that hold `text` anywhere, in any case. */
export async function tablesHolding(service, text) {
  // Events on their way to other servers pass through a table, which Socket.IO empties each minute.
  const tables = await service.sql(`
    select tablename from pg_tables
    where schemaname = 'public' and tablename <> 'socket_io_attachments'`);
  const searches = tables.map(
    ({ tablename }) => `
      select '${tablename}' as name from ${tablename} whole_row
      where strpos(lower(regexp_replace(whole_row::text, '${HASH}', '', 'g')), lower($1)) > 0
        or strpos(whole_row::text, encode(convert_to($1, 'utf8'), 'hex')) > 0`,
  );
  return fieldOf(await service.sql(searches.join(' union '), [text]), 'name');
}

/** A passenger, and a driver online at the pickup of a fresh trip, with a ride if `status` is given. */
export async function meet(people, status, { driver: profile, ...extras } = {}) {
  const trip = freshTrip();
  const driver = await people.driver({ location: trip.pickup, ...profile });
  const rider = await people.passenger();
  const ride = status && (await people.ride(rider, driver, status, { ...trip, ...extras }));
  return { trip, driver, rider, ride };
}

export const step = (person, ride, name, body) =>
  person.call('PUT', `/rides/${ride.id}/${name}`, body);

export const reread = (person, ride) => person.get(`/rides/${ride.id}`);
