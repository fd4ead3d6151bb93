// Random histories go through the API, beside an oracle that knows only whole days. The clock
// stands at noon UTC, when every zone used here has the same date.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDate } from '#common/calendar.js';
import { DAY_MS } from '#common/limits.js';
import { readRideRecords, revoker } from './support/cover.js';
import { REASON } from './support/people.js';
import { assertHas, freshTrip, step, useService } from './support/suite.js';

const REQUIRED = ['licence', 'insurance', 'vehicle_inspection'];
const ZONES = ['Europe/London', 'Europe/Helsinki', 'America/Los_Angeles'];
const RUNS = {
  seed: Number(process.env.COVER_SEED ?? 10),
  numRuns: Number(process.env.COVER_RUNS ?? 3),
};

const { service, people } = await useService({ env: { REQUIRED_DOCUMENTS: 'vehicle_inspection' } });
const admin = await people.admin();
const revoke = revoker(admin);
const start = service.clock.now();
const dateOf = (day) => shiftDate('2030-03-12', { days: day });

const countingOn = ({ papers, driver }, day, car, type) =>
  papers.filter((paper) => {
    if (paper.type !== type || paper.status !== 'valid') return false;
    if (day < paper.first || paper.last < day) return false;
    if (paper.forFleet) return car.owner === paper.holder;
    if (!paper.car) return paper.holder === driver;
    return paper.car === car && [driver, car.owner].includes(paper.holder);
  });

const missingOn = (world, day, car) =>
  REQUIRED.filter((type) => !countingOn(world, day, car, type).length);
const mayUse = (world, car) =>
  !car.removed && (car.owner === world.driver || world.membership === 'active');
const mayDrive = (world, car) =>
  world.verified && mayUse(world, car) && !missingOn(world, world.day, car).length;

function lastCoveredDate(world, car) {
  let day = world.day;
  while (!missingOn(world, day, car).length) day++;
  return day > world.day ? dateOf(day - 1) : null;
}

async function addCar(world, owner) {
  const { id } = await people.addVehicle(owner, { fleetId: owner.fleet?.id });
  world.cars.push({ id, owner });
}

async function addPaper(world, paper, outcome = 'approved') {
  const { holder, type, car, first, last } = paper;
  if (last < world.day || car?.removed || (car && holder !== car.owner && !mayUse(world, car)))
    return;
  const dates = { issueDate: dateOf(first), expiryDate: dateOf(last) };
  const names = paper.forFleet ? { fleetId: holder.fleet.id } : { vehicleId: car?.id };
  const { id } = await people.addDocument(holder, { type, ...names, ...dates, outcome });
  world.papers.push({ ...paper, id, status: outcome ? 'valid' : 'pending' });
}

function newPaper(world, pick, type, car) {
  const days = { first: world.day - 1, last: world.day + pick([1, 3, 6, 20]) };
  if (type === 'insurance' && car.owner === world.operator && pick([1, 0]))
    return { type, holder: world.operator, forFleet: true, ...days };
  const named = type === 'licence' || (type === 'insurance' && pick([1, 0, 0])) ? null : car;
  const holder = pick(named ? [car.owner, car.owner, world.driver] : [world.driver]);
  return { type, holder, car: named, ...days };
}

/** Runs `change` on an unexpired paper with this status, most often one for the car in use. */
const onPaper = (status, change) => (world, pick) => {
  const open = world.papers.filter((one) => one.status === status && one.last >= world.day);
  const forCar = open.filter(({ car, forFleet }) => forFleet || car === world.car);
  const paper = pick(pick([open, forCar, forCar])) ?? pick(open);
  return paper && change(paper, world, pick);
};

const moveMember = (from, verb, to) => async (world) => {
  const { operator, driver, membership } = world;
  if (membership !== from) return;
  await operator.put(`/fleets/${operator.fleet.id}/members/${driver.id}/${verb}`, {
    reason: REASON,
  });
  world.membership = to;
};

const EVENTS = {
  add(world, pick) {
    const paper = newPaper(world, pick, pick(REQUIRED), pick(world.cars));
    const holder =
      paper.car || paper.forFleet ? paper.holder : pick([world.driver, world.operator]);
    return addPaper(
      world,
      { ...paper, holder, first: world.day + pick([0, 1]) },
      pick([null, 'approved']),
    );
  },
  async mend(world, pick) {
    for (const type of missingOn(world, world.day, world.car))
      await addPaper(world, newPaper(world, pick, type, world.car));
  },
  decide: onPaper('pending', (paper, world, pick) => {
    paper.status = pick(['valid', 'valid', 'rejected']);
    return people.decide(paper.id, paper.status === 'valid' ? 'approved' : 'rejected');
  }),
  renew: onPaper('valid', (paper, world, pick) =>
    addPaper(world, { ...paper, first: paper.last + pick([0, 1, 1, 2]), last: paper.last + 5 }),
  ),
  revoke: onPaper('valid', async (paper) => {
    assertHas(await revoke(paper), { status: 200 });
    paper.status = 'rejected';
  }),
  archive: onPaper('valid', (paper) => {
    paper.status = 'archived';
    return paper.holder.put(`/documents/${paper.id}/archive`, { confirm: true });
  }),
  async revokeIdentity(world) {
    if (world.verified) await revoke(world.identity);
    world.verified = false;
  },
  async verifyAgain(world) {
    world.identity = await people.verify(world.driver);
    for (const paper of world.papers) {
      if (paper.holder === world.driver && paper.status === 'valid') paper.status = 'pending';
    }
    world.verified = true;
  },
  changeCar(world, pick) {
    const lent = world.cars.findLast(({ owner }) => owner === world.operator);
    Object.assign(world, { car: pick([...world.cars, lent]), online: false });
    return world.driver.put('/me/offer', { online: false });
  },
  async replaceCar(world, pick) {
    const car = pick(world.cars.filter(({ removed }) => !removed));
    await EVENTS.changeCar(world, pick);
    await car.owner.delete(`/vehicles/${car.id}`);
    car.removed = true;
    await addCar(world, car.owner);
  },
  async join(world) {
    if (world.membership) return;
    await people.join(world.operator, world.driver);
    world.membership = 'active';
  },
  suspend: moveMember('active', 'suspend', 'suspended'),
  reinstate: moveMember('suspended', 'reinstate', 'active'),
  remove: moveMember('active', 'remove', null),
  changeZone: (world, pick) =>
    pick([world.driver, world.operator]).patch('/me', { timeZone: pick(ZONES) }),
  async wait(world, pick) {
    const jobs = pick([[], ['standings'], ['expiry', 'reminders']]);
    for (let days = pick([1, 1, 2, 3]); days; days--) {
      world.day++;
      service.clock.advance(DAY_MS);
      world.online &&= mayDrive(world, world.car);
      for (const job of ['deadlines', ...jobs]) await service.runJob(job);
    }
    world.request = null;
    await world.driver.put('/me/position', world.trip.pickup);
  },
};

// With every event as likely as the next, most of a history would be spent uncovered.
const WEIGHTS = {
  mend: 6,
  wait: 3,
  renew: 3,
  join: 3,
  revoke: 2,
  archive: 2,
  reinstate: 2,
  changeCar: 2,
  verifyAgain: 0,
};

const seen = new Set();
const expectedRecords = new Map();

/** Accepting, searching and booking come before going online, which would repair stale cover. */
async function checkAgainstOracle(world, pick) {
  const { driver, rider, trip, car, request } = world;
  const allowed = mayDrive(world, car);
  world.online &&= allowed;

  if (request) {
    assert.equal(
      (await step(driver, request, 'accept')).status,
      world.online ? 200 : 409,
      'accept',
    );
    seen.add(`accepted ${world.online} in ${car.owner === driver ? 'own' : 'fleet'} car`);
    const policies = countingOn(world, world.day, car, 'insurance');
    if (world.online && policies.every(({ forFleet }) => forFleet)) seen.add('fleet-wide policy');
  }
  if (request && world.online) {
    expectedRecords.set(
      request.id,
      REQUIRED.map((type) => countingOn(world, world.day, car, type)),
    );
    await step(driver, request, 'cancel', { reason: 'vehicle_problem' });
  }
  const offers = await people.offersFor(rider, trip.pickup, trip.dropoff);
  assert.equal(offers.length, Number(world.online), `search, where mayDrive is ${allowed}`);
  if (!world.online) {
    assertHas((await rider.call('POST', '/rides', world.booking)).error, {
      code: 'offer_unavailable',
    });
    const offer = { online: true, vehicleId: car.id, location: trip.pickup };
    const { status } = await driver.call('PUT', '/me/offer', offer);
    assert.equal(status, allowed ? 200 : car.removed ? 404 : 403, 'going online');
    world.online = allowed;
    // The refusals needed no job, but setting a lapsed driver offline does.
    await service.runJob('standings');
  }
  world.request = world.online && (await rider.post('/rides', world.booking));

  const asked = pick(world.cars.filter((one) => mayUse(world, one)));
  assertHas(await driver.get(`/me/cover?vehicleId=${asked.id}`), {
    missing: missingOn(world, world.day, asked),
    coveredUntil: lastCoveredDate(world, asked),
  });
}

let worldsMade = 0;

/** Histories start in the fleet's car and in the driver's own by turns. */
async function newWorld() {
  service.clock.set(start);
  const [driver, rider, operator] = [
    await people.passenger(),
    await people.passenger(),
    await people.operator(),
  ];
  const world = {
    driver,
    rider,
    operator,
    trip: freshTrip(),
    day: 0,
    cars: [],
    papers: [],
    verified: true,
    online: false,
  };
  world.identity = await people.verify(driver);
  for (const owner of [operator, driver, driver]) await addCar(world, owner);
  await EVENTS.join(world);
  await driver.put('/me/offer', { online: false, baseFare: '2', farePerKm: '1' });
  const car = world.cars[worldsMade++ % 2];
  return { ...world, car, booking: await people.bookingFor(driver, world.trip) };
}

test('nobody uncovered is offered, booked or accepted, and nobody covered is refused', async () => {
  const names = Object.keys(EVENTS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));
  const histories = fc.array(fc.constantFrom(...names), {
    minLength: 40,
    maxLength: 40,
  });
  const dice = fc.infiniteStream(fc.noBias(fc.nat()));
  const property = fc.asyncProperty(fc.noBias(histories), dice, async (history, rolls) => {
    const pick = (options) => options[rolls.next().value % options.length];
    const world = await newWorld();
    for (const name of ['mend', ...history]) {
      await EVENTS[world.verified ? name : pick([name, 'verifyAgain'])](world, pick);
      await checkAgainstOracle(world, pick);
    }
  });
  await fc.assert(property, { ...RUNS, endOnFailure: true });
  assert.equal(
    seen.size,
    5,
    `both outcomes in both kinds of car, and a fleet's policy: ${[...seen]}`,
  );

  const records = await readRideRecords(admin, dateOf(0), dateOf(365));
  for (const [rideId, candidates] of expectedRecords) {
    candidates.forEach((papers, index) => {
      const recorded = records.get(rideId)[`document_${index + 1}_id`];
      assert.ok(
        papers.some(({ id }) => id === recorded),
        `${REQUIRED[index]} of ride ${rideId}`,
      );
    });
  }
});
