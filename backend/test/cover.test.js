import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, OFFER_SILENCE_MS } from '#common/limits.js';
import { readRideRecords, revoker, REVOKED } from './support/cover.js';
import { listenAs } from './support/sockets.js';
import {
  assertHas,
  fieldOf,
  freshTrip,
  meet,
  pushesTo,
  refused,
  reread,
  step,
  useService,
} from './support/suite.js';

const { service, people } = await useService();
const admin = await people.admin();
const searcher = await people.passenger();
const revoke = revoker(admin);
const reason = 'Asked to hand the keys back.';

/** Verified and licensed, with no insurance or vehicle, and a `trip` of their own. */
async function licensed(profile) {
  const person = await people.passenger(profile);
  await people.verify(person);
  return { ...person, licence: await people.addDocument(person), trip: freshTrip() };
}

/** The same, with an any-car policy and a `vehicle` that has this plate. */
async function withPlate(plate, profile) {
  const person = await licensed(profile);
  await insure(person);
  return { ...person, vehicle: await people.addVehicle(person, { plate }) };
}

/** An operator, the fleet's car, and a licensed member. */
async function fleetWithCar(fields) {
  const [operator, member] = [await people.operator(), await licensed()];
  const car = await people.addVehicle(operator, { fleetId: operator.fleet.id, ...fields });
  await people.join(operator, member);
  return { operator, member, car };
}

const insure = (person, vehicle, fields) =>
  people.addDocument(person, { type: 'insurance', vehicleId: vehicle?.id, ...fields });

const drive = (person, vehicle = person.vehicle) =>
  person.call('PUT', '/me/offer', {
    online: true,
    vehicleId: vehicle?.id,
    baseFare: '2',
    farePerKm: '1',
    location: person.trip.pickup,
  });

const mayDrive = async (person, vehicle) =>
  assertHas(await drive(person, vehicle), { status: 200, error: undefined });
const park = (person) => person.put('/me/offer', { online: false });
const isOffered = async ({ trip }) =>
  (await people.offersFor(searcher, trip.pickup, trip.dropoff)).length > 0;
const told = (person, kind, field = 'title') => fieldOf(pushesTo(service, person, kind), field);
const rosterRow = async (operator) =>
  (await operator.get(`/fleets/${operator.fleet.id}/roster`))[0];
const expiringIn = async (operator) =>
  (await operator.get(`/fleets/${operator.fleet.id}/compliance`)).expiring;
const move = (operator, { id }, verb) =>
  operator.put(`/fleets/${operator.fleet.id}/members/${id}/${verb}`, { reason });
const scoreOf = async (person) => (await person.get('/me/trust-score')).score;

async function passDays(days) {
  service.clock.advance(days * DAY_MS);
  for (const job of ['expiry', 'reminders']) await service.runJob(job);
}

describe('cover for the car', () => {
  test('insurance that names one car does nothing for another, also once the first is removed', async () => {
    const driver = await licensed();
    const [a, b] = [await people.addVehicle(driver), await people.addVehicle(driver)];
    const policy = await insure(driver, a);
    await mayDrive(driver, a);
    assertHas(await refused(drive(driver, b), 403), { message: 'Insurance required' });
    assert.deepEqual(fieldOf((await driver.get('/me/cover')).documents, 'id'), [
      driver.licence.id,
      policy.id,
    ]);
    assertHas(await driver.get(`/me/cover?vehicleId=${b.id}`), { missing: ['insurance'] });
    await refused(searcher.call('GET', `/me/cover?vehicleId=${b.id}`), 403);

    await park(driver);
    await driver.delete(`/vehicles/${a.id}`);
    assertHas(await refused(drive(driver, b), 403), { message: 'Insurance required' });
    await driver.put('/me/offer', { online: false, vehicleId: b.id });
    assertHas((await searcher.get(`/drivers/${driver.id}`)).checks, { insurance: false });
  });

  test("a fleet's policy covers members in that car alone, and they see only its dates", async () => {
    const { operator, member, car } = await fleetWithCar();
    await insure(operator);
    await refused(drive(member, car), 403, /Insurance required/);
    const policy = await insure(operator, car);
    await mayDrive(member, car);
    assert.ok(await isOffered(member));
    assertHas(await rosterRow(operator), { compliance: 'compliant' });
    await refused(drive(member, await people.addVehicle(member)), 403, /Insurance required/);

    const { documents, holder } = await member.get(`/vehicles/${car.id}`);
    assertHas(documents[0], { id: policy.id, status: 'valid', numberMasked: undefined });
    assert.equal(holder, null);
    assertHas(await operator.get(`/documents/${policy.id}`), { endsCover: true });
    await operator.put(`/documents/${policy.id}/archive`, { confirm: true });
    assert.equal(await isOffered(member), false);
    assert.deepEqual(told(member, 'offer'), ['You are offline']);
  });

  test("a fleet's paper reminds its operator, and its lapse is told once and costs later members nothing", async () => {
    const { operator, member, car } = await fleetWithCar();
    await insure(operator);
    const policy = await insure(operator, car, { days: 15 });
    await passDays(1);
    assert.deepEqual(told(operator, 'document_reminder'), [
      `Insurance for ${car.plate} expires in 14 days`,
    ]);
    const [listed] = await expiringIn(operator);
    assert.deepEqual(
      [listed.id, listed.driverId, listed.vehicle.plate],
      [policy.id, null, car.plate],
    );
    assertHas(await rosterRow(operator), { compliance: 'expiring' });

    await passDays(15);
    await member.post('/documents', {
      type: 'insurance',
      issuer: 'A',
      number: '1',
      issueDate: service.dateIn(0),
      expiryDate: service.dateIn(99),
    });
    assertHas((await rosterRow(operator)).complianceCause, { problem: 'needs_photos' });
    assert.equal(
      told(operator, 'fleet').filter((title) => /no longer compliant/.test(title)).length,
      1,
    );

    const newcomer = await licensed();
    await people.join(operator, newcomer);
    assert.deepEqual([await scoreOf(member), await scoreOf(newcomer)], [55, 70]);
  });

  test('a private-hire badge is its own type, so a longer licence does not hide its expiry', async () => {
    const driver = await licensed();
    await people.addDocument(driver, { type: 'hire_licence', days: 8 });
    await passDays(1);
    assert.deepEqual(told(driver, 'document_reminder'), ['Private-hire licence expires in 7 days']);
  });

  test('two unrelated "Other" papers both count, and one from the same issuer renews', async () => {
    const { operator, member } = await fleetWithCar();
    const add = (issuer, days) => people.addDocument(member, { type: 'other', issuer, days });
    const papers = [await add('Croix-Rouge française', 10), await add('Airport permits', 20)];
    assert.deepEqual(fieldOf(await expiringIn(operator), 'id'), fieldOf(papers, 'id'));
    await add('croix rouge francaise', 365);
    assert.deepEqual(fieldOf(await expiringIn(operator), 'id'), [papers[1].id]);
  });

  test("a renewal for the driver's only car ends the notices; with a second car they name it", async () => {
    const [single, double] = [await licensed(), await licensed()];
    for (const driver of [single, double]) {
      await insure(driver, null, { days: 8 });
      await insure(driver, await people.addVehicle(driver), { issueDate: service.dateIn(9) });
    }
    const { plate } = await people.addVehicle(double);
    await passDays(1);
    await passDays(8);
    assert.deepEqual(
      [told(single, 'document_reminder'), told(single, 'document_expired')],
      [[], []],
    );
    assert.ok(
      told(double, 'document_reminder', 'body')[0].includes(`. ${plate} will then be without it.`),
    );
  });

  test("a removed car's papers raise no reminder, notice or fault, and still name it", async () => {
    const { operator, member } = await fleetWithCar();
    await insure(member);
    const sold = await people.addVehicle(member);
    await people.addDocument(member, { type: 'vehicle_inspection', vehicleId: sold.id, days: 8 });
    await member.delete(`/vehicles/${sold.id}`);
    await passDays(1);
    assert.deepEqual(await expiringIn(operator), []);
    await passDays(8);
    assert.deepEqual(
      [told(member, 'document_reminder'), told(member, 'document_expired')],
      [[], []],
    );
    assertHas(await rosterRow(operator), { compliance: 'compliant' });
    assertHas((await member.get('/documents'))[0].vehicle, { plate: sold.plate, removed: true });
  });

  test('after a visit further east, a renewal with consecutive dates leaves no gap', async () => {
    const driver = await licensed();
    await insure(driver, null, { days: 0 });
    for (const timeZone of ['Europe/Paris', 'Europe/London'])
      await driver.patch('/me', { timeZone });
    await insure(driver, null, { issueDate: service.dateIn(1) });
    await mayDrive(driver, await people.addVehicle(driver));
    service.clock.set('2030-03-12T23:30:00Z');
    await passDays(0);
    await driver.put('/me/position', driver.trip.pickup);
    assert.ok(await isOffered(driver));
    assert.deepEqual([told(driver, 'offer'), told(driver, 'document_expired')], [[], []]);
  });

  test('field case: a registration with no expiry date is accepted, and never ends', async () => {
    const person = await people.passenger();
    const { id } = await people.addDocument(person, {
      type: 'vehicle_registration',
      expiryDate: null,
    });
    await person.patch('/me', { timeZone: 'Europe/Paris' });
    await passDays(60);
    assertHas(await person.get(`/documents/${id}`), {
      status: 'valid',
      expiryDate: null,
      daysLeft: null,
      endsAt: null,
      renewed: false,
    });
    assert.deepEqual(told(person, 'document_reminder'), []);
  });

  test('a registration that names no car does not renew one that names a car', async () => {
    const person = await people.passenger();
    const add = (fields) => people.addDocument(person, { type: 'vehicle_registration', ...fields });
    await add();
    const named = await add({ vehicleId: (await people.addVehicle(person)).id, days: 8 });
    assertHas(named, { renewed: false });
  });

  test('the vehicle cannot change during a ride, and a request does not follow a change', async () => {
    const { driver, rider, ride, trip } = await meet(people, 'requested');
    const second = await people.addVehicle(driver);
    await mayDrive({ ...driver, trip }, second);
    await refused(step(driver, ride, 'accept'), 409);
    await people.ride(rider, driver, 'accepted', trip);
    await refused(drive({ ...driver, trip }), 409, 'vehicle_locked');
  });
});

describe('plates', () => {
  test('field case: one owner cannot hold a plate twice, and a plate needs a letter or digit', async () => {
    const person = await people.passenger();
    const add = (plate) =>
      person.call('POST', '/vehicles', { make: 'A', model: 'B', colour: 'C', seats: 4, plate });
    const { data } = await add('LM19 WOZ');
    for (const typed of ['lm19-woz', 'ＬＭ１９·ＷＯＺ', 'LM١٩ – WOZ', 'LМ19 WОZ'])
      assert.ok((await refused(add(typed), 409, 'plate_repeated')).fields.plate);
    await refused(add('-'), 400, /letter or digit/);
    await person.delete(`/vehicles/${data.id}`);
    for (const plate of ['LM19 WOZ', 'TÖL A 1', 'TL A 1'])
      assertHas(await add(plate), { status: 201 });
  });

  test('field case: one driver at a time in a plate, and it passes to the next shift', async () => {
    const [day, night] = [await withPlate('KX21 TRV'), await withPlate('kx21trv')];
    await mayDrive(day);
    await refused(drive(night), 409, 'plate_in_use');
    await night.put('/me/offer', { online: false, vehicleId: night.vehicle.id });
    await assert.rejects(
      service.sql('update ride_offers set online = true where driver_id = $1', [night.id]),
      /plate_holds/,
    );
    await mayDrive(await withPlate('KX21 TRV', { countryCode: 'IE' }));

    const ride = await people.ride(await people.passenger(), day, 'in_progress', day.trip);
    await park(day);
    service.clock.advance(OFFER_SILENCE_MS);
    await refused(drive(night), 409, 'plate_in_use');
    await step(day, ride, 'complete');
    await mayDrive(night);

    service.clock.advance(OFFER_SILENCE_MS - 1);
    await refused(drive(day), 409, 'plate_in_use');
    service.clock.advance(1);
    await mayDrive(day);
    assert.match(told(night, 'offer', 'body')[0], /Another driver/);
  });

  test('a change of country does not free a plate during a ride', async () => {
    const { driver, trip } = await meet(people, 'in_progress');
    await driver.patch('/me', { countryCode: 'IE' });
    await mayDrive({ ...driver, trip });
    await refused(drive(await withPlate(driver.vehicle.plate)), 409, 'plate_in_use');
  });

  test('of drivers who go online in one plate at the same moment, one succeeds', async () => {
    const drivers = [await withPlate('RA11 CED'), await withPlate('ra11ced')];
    const replies = await Promise.all(drivers.map((driver) => drive(driver)));
    assert.deepEqual(fieldOf(replies, 'status').sort(), [200, 409]);
  });

  test('a record that an approved paper names takes the plate from one that is only typed', async () => {
    const [squatter, real] = [await withPlate('RE41 CAR'), await withPlate('RE41 CAR')];
    await people.addDocument(squatter, { vehicleId: squatter.vehicle.id });
    await mayDrive(squatter);
    const { id } = await insure(real, real.vehicle, { outcome: null });
    await refused(drive(real), 409, 'plate_in_use');
    await people.decide(id);
    const ride = await people.ride(
      await people.passenger(),
      squatter,
      'in_progress',
      squatter.trip,
    );
    await refused(drive(real), 409, 'plate_in_use');
    await step(squatter, ride, 'complete');

    await mayDrive(real);
    assert.deepEqual(
      [await isOffered(squatter), told(squatter, 'offer')],
      [false, ['You are offline']],
    );
    await refused(drive(squatter), 409, 'plate_in_use');
  });

  test("an admin finds who holds a plate and sets them offline, as an operator can for the fleet's car", async () => {
    const { operator, member, car } = await fleetWithCar({ plate: 'HO11 DER' });
    const stranger = await withPlate('ho11der');
    const setOffline = (by, { id }, driver) =>
      by.call('PUT', `/vehicles/${id}/set-offline`, { reason, driverId: driver.id });
    await mayDrive(stranger);
    assert.deepEqual(fieldOf(await admin.get('/plates?q=ho-11-der'), 'holder'), [
      null,
      { driverId: stranger.id, name: 'Dana S.', onRide: false },
    ]);
    await refused(setOffline(operator, stranger.vehicle, stranger), 403);
    await setOffline(operator, car, stranger);
    assert.ok(await isOffered(stranger), 'typing a plate gives an operator no say over it');
    await setOffline(admin, stranger.vehicle, stranger);
    assert.deepEqual(
      [await isOffered(stranger), told(stranger, 'offer', 'body')],
      [false, [reason]],
    );

    await insure(operator, car);
    await mayDrive(member, car);
    assertHas((await operator.get(`/vehicles/${car.id}`)).holder, { driverId: member.id });
    await setOffline(operator, car, stranger);
    assert.ok(await isOffered(member), 'a late repeat leaves the next shift alone');
    await setOffline(operator, car, member);
    assert.equal(await isOffered(member), false);
    assertHas((await admin.get(`/audit-entries?targetId=${member.id}`))[0], {
      action: 'set_offline',
      actorId: operator.id,
      reason,
    });
  });

  for (const [verb, plate] of [
    ['suspend', 'SU55 PEN'],
    ['remove', 'RE55 MOV'],
  ]) {
    test(`after a fleet's "${verb}", the driver reads why, and its plate is barred under any record`, async () => {
      const { operator, member, car } = await fleetWithCar({ plate });
      await insure(operator, car);
      await mayDrive(member, car);
      await move(operator, member, verb);
      const why = new RegExp(`^Sample Cars has ${verb}e?d you: ${reason}`);
      const { barredBy, checklist } = await member.get('/me/offer');
      assertHas(barredBy, { fleetName: 'Sample Cars', reason });
      assert.match(checklist.find(({ item }) => item === 'vehicle').message, why);
      await refused(drive(member), 403, why);

      await insure(member);
      const own = await people.addVehicle(member, { plate: plate.toLowerCase() });
      await refused(drive(member, own), 403, why);
      await member.call('DELETE', `/me/fleets/${operator.fleet.id}`);
      await refused(drive(member, own), 403, why);
      await people.addDocument(member, { type: 'vehicle_registration', vehicleId: own.id });
      await mayDrive(member, own);
    });
  }

  test('a removal reaches a plate that the fleet adds afterwards', async () => {
    const [operator, driver] = [await people.operator(), await withPlate('LA73 TER')];
    await people.join(operator, driver);
    await move(operator, driver, 'remove');
    await mayDrive(driver);
    await people.addVehicle(operator, { fleetId: operator.fleet.id, plate: 'LA73 TER' });
    assert.equal(await isOffered(driver), false);
  });

  test("a suspension stops a member who is online in their own record of the fleet's plate", async () => {
    const { operator, member, car } = await fleetWithCar();
    await insure(member);
    await mayDrive(member, await people.addVehicle(member, { plate: car.plate }));
    await move(operator, member, 'suspend');
    assert.equal(await isOffered(member), false);
  });
});

describe('correction', () => {
  const identityOf = async (person) => (await admin.get(`/users/${person.id}/verifications`))[0];
  const statusesOf = async (person) =>
    fieldOf(await admin.get(`/users/${person.id}/documents`), 'status');

  test('a revoked licence stops counting at once, and the driver reads why', async () => {
    const { driver, rider, ride } = await meet(people, 'accepted');
    await refused(
      admin.call('PUT', `/reviews/${driver.licence.id}/revoke`, { reason: 'bad' }),
      400,
    );
    assertHas((await revoke(driver.licence)).data, { status: 'rejected' });
    assertHas(await driver.get('/me/offer'), { online: false, eligible: false });
    assertHas(await reread(rider, ride), { status: 'cancelled' });
    const { events } = await driver.get(`/documents/${driver.licence.id}`);
    assertHas(events.at(-1), {
      fromStatus: 'valid',
      toStatus: 'rejected',
      revoked: true,
      reason: REVOKED,
    });
    assertHas(pushesTo(service, driver, 'document_decision').at(-1), {
      title: 'Licence revoked',
      body: REVOKED,
    });
    assertHas((await admin.get(`/audit-entries?targetId=${driver.licence.id}`))[0], {
      action: 'revoke',
      before: { status: 'valid' },
      after: { status: 'rejected' },
    });
    assertHas((await admin.get('/me/decisions'))[0], { id: driver.licence.id, action: 'revoke' });
    await refused(revoke(driver.licence), 409, 'not_revocable');
  });

  test("only an approval is revoked, never one's own, and an ended paper keeps its status", async () => {
    const person = await people.passenger();
    for (const outcome of [null, 'rejected'])
      await refused(revoke(await people.addDocument(person, { outcome })), 409, 'not_revocable');
    await refused(revoke(await people.submitIdentity(person)), 409, 'not_revocable');
    const reviewer = await people.staff();
    await refused(revoker(reviewer)(await people.addDocument(reviewer)), 403, 'own_record');

    const ended = {
      expired: await people.addDocument(person, { days: 0 }),
      archived: await people.addDocument(person),
    };
    await person.put(`/documents/${ended.archived.id}/archive`, { confirm: true });
    await passDays(1);
    for (const [status, document] of Object.entries(ended)) {
      await revoke(document);
      assertHas(await person.get(`/documents/${document.id}`), {
        status,
        revokedAt: service.clock.now().toISOString(),
      });
    }
  });

  test('field case: an approved driver submits again, and keeps driving meanwhile', async () => {
    const met = await meet(people);
    const { driver } = met;
    const first = await identityOf(driver);
    const { id } = await people.submitIdentity(driver, { legalName: 'Dana Wed' });
    const { status, submission } = await driver.get('/me/verification');
    assert.deepEqual([status, submission.status], ['approved', 'in_review']);
    await people.decide(id, 'rejected', 'The photo is blurred.');
    const afterRejection = await driver.get('/me/verification');
    assertHas(afterRejection.submission, { status: 'rejected', reason: 'The photo is blurred.' });
    assertHas(await driver.get('/me'), { verificationStatus: 'approved', publicName: 'Dana S.' });

    await people.verify(driver, { legalName: 'Dana Wed' });
    await revoke(first);
    assertHas(await driver.get('/me'), { verificationStatus: 'approved', publicName: 'Dana W.' });
    assert.ok(await isOffered(met));
  });

  test('revoking an earlier identity leaves a new submission in review', async () => {
    const person = await people.passenger();
    const earlier = await people.verify(person);
    await revoke(await people.verify(person));
    await people.submitIdentity(person);
    await revoke(earlier);
    assertHas(await person.get('/me/verification'), { status: 'in_review' });
  });

  test('revoking the latest identity revives none, and the next approval sends the papers back', async () => {
    const { driver, rider, ride, trip } = await meet(people, 'in_progress');
    await people.verify(driver);
    await revoke(await identityOf(driver));
    assertHas(await driver.get('/me/verification'), { status: 'rejected', reason: REVOKED });
    assertHas(await reread(rider, ride), {
      status: 'in_progress',
      checks: { identity: false, licence: true, insurance: true },
    });
    await step(driver, ride, 'complete');
    assert.equal(await isOffered({ trip }), false);
    await refused(drive({ ...driver, trip }), 403, /Identity verification required/);

    await people.verify(driver);
    assert.deepEqual(await statusesOf(driver), ['pending', 'pending']);
    await refused(drive({ ...driver, trip }), 403, /Licence required/);
    await people.decide(driver.licence.id);
    await people.decide(driver.insurance.id, 'rejected');
    assert.deepEqual(
      (await driver.get('/documents')).map(({ revokedAt }) => Boolean(revokedAt)),
      [true, false],
    );
  });

  test('papers approved under a name that was never verified go back to review', async () => {
    const person = await people.passenger();
    const claim = await people.submitIdentity(person, { legalName: 'Ines Duarte' });
    await people.decide(claim.id, 'rejected');
    await people.addDocument(person);
    await people.verify(person, { legalName: 'Bob Other' });
    assert.deepEqual(await statusesOf(person), ['pending']);
  });

  test('an approval with another birth date sends the papers back too', async () => {
    const met = await meet(people);
    await people.verify(met.driver, { dateOfBirth: '1970-01-01' });
    assert.deepEqual(
      [await statusesOf(met.driver), await isOffered(met)],
      [['pending', 'pending'], false],
    );
    assert.deepEqual(fieldOf(await admin.get(`/users/${met.driver.id}/vehicles`), 'id'), [
      met.driver.vehicle.id,
    ]);
  });

  // Requests truly overlap only on PostgreSQL. A head start each way gives both orders.
  const RACES = {
    'going online': async ({ member, car }) => (await park(member)) && (() => drive(member, car)),
    booking: async ({ member, rider }) => {
      const booking = await people.bookingFor(member, member.trip);
      return () => rider.call('POST', '/rides', booking);
    },
    accepting: async ({ member, rider }) => {
      const ride = await people.ride(rider, member, 'requested', member.trip);
      return () => step(member, ride, 'accept');
    },
  };

  async function after(queries, call) {
    for (let turn = 0; turn < queries; turn++) await service.sql('select 1');
    return call();
  }

  for (const [name, prepare] of Object.entries(RACES)) {
    test(`${name} against a revocation leaves nobody driving uncovered`, async () => {
      const { operator, member, car } = await fleetWithCar();
      const rider = await people.passenger();
      await revoke(member.licence);
      for (const [turn, lead] of [-4, 0, 3, 12].entries()) {
        const papers = [await people.addDocument(member), await insure(operator, car)];
        const [raced, other] = turn % 2 ? papers : papers.reverse();
        await mayDrive(member, car);
        const act = await prepare({ member, car, rider });
        const [acted, revoked] = await Promise.all([
          after(lead, act),
          after(-lead, () => revoke(raced)),
        ]);
        assert.deepEqual([acted.status < 500, revoked.status], [true, 200]);
        assert.deepEqual(
          [await isOffered(member), await rider.get('/rides?live=true')],
          [false, []],
        );
        await revoke(other);
      }
    });
  }
});

describe('proof', () => {
  test("the records show who was covered by what, and the passenger's claim follows a revocation", async (t) => {
    const { operator, member, car } = await fleetWithCar({ plate: '=1+1' });
    await people.verify(member, { legalName: 'Łukasz Żółć' });
    const policy = await insure(operator, car);
    await mayDrive(member, car);
    const rider = await people.passenger();
    const pickup = { ...member.trip.pickup, addressText: '@SUM(1), "Café";=2' };
    const ride = await people.ride(rider, member, 'in_progress', { ...member.trip, pickup });
    assert.deepEqual(ride.checks, { identity: true, licence: true, insurance: true });

    service.clock.advance(60_000);
    const { heard } = await listenAs(t, service, rider.token);
    await revoke(policy);
    assertHas((await heard('ride:changed')).checks, { licence: true, insurance: false });
    await step(member, ride, 'complete');
    await people.verify(member, { legalName: 'Luke Later' });
    assertHas((await readRideRecords(admin, '2030-03-12', '2030-03-12')).get(ride.id), {
      accepted_at_utc: '2030-03-12 12:00:00',
      ended_at_utc: '2030-03-12 12:01:00',
      status: 'completed',
      verified_name: 'Łukasz Żółć',
      plate: "'=1+1",
      pickup: `'${pickup.addressText}`,
      fare: ride.fareEstimate,
      cover: 'recorded',
      document_1_id: member.licence.id,
      document_1_revoked_at_utc: '',
      document_2_type: 'insurance',
      document_2_id: policy.id,
      document_2_number: '••••3456',
      document_2_expiry: policy.expiryDate,
      document_2_approved_at_utc: '2030-03-12 12:00:00',
      document_2_revoked_at_utc: '2030-03-12 12:01:00',
    });
    assertHas((await admin.get('/audit-entries?action=ride_records_export'))[0], {
      actorId: admin.id,
      after: { from: '2030-03-12', to: '2030-03-12' },
    });
    await assert.rejects(service.sql(`update ride_covers set document_ids = '{}'`), /not allowed/);

    await member.post('/me/deletion-request');
    await admin.put(`/users/${member.id}/erase`, { reason });
    assertHas((await readRideRecords(admin, '2030-03-12', '2030-03-12')).get(ride.id), {
      verified_name: '',
      plate: '',
      document_1_id: member.licence.id,
      document_1_number: '',
    });
  });

  test("a period is in the admin's zone, spans batches, and says when cover was not recorded", async () => {
    const { ride } = await meet(people, 'completed');
    await service.sql(
      `with copies as (
        insert into rides overriding user value
        select (jsonb_populate_record(rides, jsonb_build_object('id', gen_random_uuid(),
          'created_at', timestamptz '2029-07-01 22:59:59.999999Z' + n / 600 * interval '1 microsecond'))).*
        from rides, generate_series(1, 600) n where id = $1 returning id, created_at)
      insert into ride_events (ride_id, step, status, actor, created_at)
      select id, 'accept', 'accepted', 'driver', created_at from copies`,
      [ride.id],
    );
    assert.equal((await readRideRecords(admin, '2029-07-01', '2029-07-01')).size, 599);
    const nextDay = await readRideRecords(admin, '2029-07-02', '2029-12-31');
    assert.deepEqual(fieldOf([...nextDay.values()], 'cover'), ['not recorded']);
  });

  test('a bad or reversed date is refused by name', async () => {
    for (const [query, field, cause] of [
      ['from=2030-02-30&to=2030-03-01', 'from', /"from" date must be a real date/],
      ['from=2030-03-01', 'to', /"to" date is required/],
      ['from=2030-03-02&to=2030-03-01', 'to', /cannot be before/],
    ]) {
      const { fields } = await refused(admin.call('GET', `/ride-records?${query}`), 400, cause);
      assert.deepEqual(Object.keys(fields), [field]);
    }
  });
});

// Requests overlap only on PostgreSQL.
test('two drivers swap fleet cars at the same moment with no deadlock', async (t) => {
  const { operator, member, car } = await fleetWithCar();
  const colleague = await licensed();
  await people.join(operator, colleague);
  const cars = [car, await people.addVehicle(operator, { fleetId: operator.fleet.id })];
  for (const one of cars) await insure(operator, one);
  const retries = t.mock.method(service.parts.logger, 'warn');

  for (let shift = 0; shift < 4; shift++) {
    await Promise.all([member, colleague].map((driver, at) => mayDrive(driver, cars[at])));
    for (const driver of [member, colleague]) await park(driver);
    cars.reverse();
  }
  assert.equal(retries.mock.callCount(), 0);
});
