import { dateIn, shiftDate, startOfDate } from '#common/calendar.js';
import { HOUR_MS, REMINDER_HOUR } from '#common/limits.js';
import {
  ADMIN,
  CENTRAL_DRIVERS,
  contactOf,
  DIFFERING_APPLICANT,
  DRIVER,
  DRIVER_WITH_PORTRAIT,
  FLEET_CAR,
  legalNameOf,
  MATCHING_APPLICANT,
  OPERATOR,
  OTHER_PASSENGERS,
  OUTER_DRIVERS,
  PASSENGER,
  REVIEWER,
  VISITOR_DRIVER,
} from './cast.js';
import { DEMO_LOCATION, PLACES, ZONE } from './newport.js';
import { createPaperwork } from './paperwork.js';
import { PAST_RIDES, replayRide } from './pastRides.js';

const STORY_DAYS = 30;
const TODAY_SPAN_MS = 4 * HOUR_MS;
const INSURANCE_DAYS_LEFT = { [DRIVER]: 12, Marta: 26 };

const FLEET_CAR_DRIVER = 'Chloe';
const LAPSED_MEMBER = 'Liam';
const SUSPENDED_MEMBER = 'Zara';

const forEach = (items, work) => Promise.all(items.map(work));

async function equipDriver({ join, paperwork }, { name, vehicle, fares, home }, index) {
  const driver = await join(name, { mode: 'driver', extra: name !== DRIVER });
  const { id: vehicleId } = await driver.post('/vehicles', vehicle);
  await paperwork.verify(driver);
  await Promise.all([
    paperwork.addApproved(driver, 'licence', 700 + index * 41),
    paperwork.addApproved(driver, 'insurance', INSURANCE_DAYS_LEFT[name] ?? 120 + index * 13, {
      vehicleId,
      plate: vehicle.plate,
    }),
  ]);
  if (name === DRIVER_WITH_PORTRAIT) await driver.put('/me/portrait', { show: true });
  const location = home ?? DEMO_LOCATION;
  driver.offer = await driver.put('/me/offer', { online: true, vehicleId, ...fares, location });
}

async function openFleet({ join, paperwork, people }) {
  const [operator, lapsed] = await forEach([OPERATOR, LAPSED_MEMBER, SUSPENDED_MEMBER], (name) =>
    join(name, { extra: true }),
  );
  await forEach([operator, lapsed, people[SUSPENDED_MEMBER]], paperwork.verify);
  await paperwork.addApproved(lapsed, 'licence', -4);

  const { id } = await operator.post('/fleets', { name: 'Sample Cars Newport' });
  operator.fleetPath = `/fleets/${id}`;
  const { id: vehicleId, plate } = await operator.post('/vehicles', { ...FLEET_CAR, fleetId: id });
  await paperwork.addApproved({ ...operator, extra: false }, 'insurance', 240, {
    vehicleId,
    plate,
  });
  for (const name of [
    'Amira',
    FLEET_CAR_DRIVER,
    DRIVER,
    'Marta',
    LAPSED_MEMBER,
    SUSPENDED_MEMBER,
  ]) {
    const invite = await operator.post(`/fleets/${id}/invites`, { contact: contactOf(name) });
    await people[name].post('/fleet-invites/accept', { inviteCode: invite.inviteCode });
  }
  const driver = people[FLEET_CAR_DRIVER];
  driver.offer = await driver.put('/me/offer', {
    online: true,
    vehicleId,
    location: DEMO_LOCATION,
  });
}

async function openService(stage) {
  const { join, paperwork, people } = stage;
  await forEach([PASSENGER, ...OTHER_PASSENGERS], (name) => join(name));
  await forEach([...CENTRAL_DRIVERS, ...OUTER_DRIVERS, VISITOR_DRIVER], (driver, index) =>
    equipDriver(stage, driver, index),
  );
  const { vehicleId } = people[DRIVER].offer;
  await Promise.all([
    paperwork.addApproved(people[DRIVER], 'vehicle_registration', 210, {
      vehicleId,
      plate: VISITOR_DRIVER.vehicle.plate,
    }),
    paperwork.addApproved(people[DRIVER], 'background_check', 290),
  ]);
  for (const label of ['Home', 'Work', 'Gym']) {
    const { addressText, ...location } = PLACES[label.toLowerCase()];
    await people[PASSENGER].post('/saved-places', { label, location, addressText });
  }
}

async function fillReviewQueue({ join, paperwork, people, dateIn: dayFromToday }) {
  for (const name of [MATCHING_APPLICANT, DIFFERING_APPLICANT]) {
    await paperwork.submitIdentity(await join(name, { mode: 'driver' }));
  }
  await paperwork.submitDocument(people[MATCHING_APPLICANT], 'licence', 1500);
  await paperwork.submitDocument(people[MATCHING_APPLICANT], 'insurance', 300, {
    use: 'Social, domestic and pleasure only. Excluding hire or reward.',
  });
  await paperwork.submitDocument({ ...people[LAPSED_MEMBER], extra: false }, 'licence', 3650, {
    issueDate: dayFromToday(-1),
  });
}

async function reportLostScarf({ people: { Mei: passenger } }) {
  const [ride] = await passenger.get('/rides?status=completed');
  await passenger.post(`/rides/${ride.id}/reports`, {
    kind: 'lost_item',
    text: 'I left a green scarf on the back seat.',
  });
}

const trust = (passenger, driver) => (stage) =>
  stage.people[passenger].put(`/trusted-drivers/${stage.people[driver].id}`);

/** What happens besides rides, by how many days ago. */
const SCENES = {
  [STORY_DAYS]: openService,
  29: openFleet,
  11: trust(PASSENGER, 'Amira'),
  7: trust('Oliver', DRIVER),
  6: ({ people }) => people.Hugo.post('/me/deletion-request'),
  5: ({ people: { [OPERATOR]: operator, [SUSPENDED_MEMBER]: member } }) =>
    operator.put(`${operator.fleetPath}/members/${member.id}/suspend`, {
      reason: 'Has not handed in a licence or insurance after two requests.',
    }),
  4: trust('Mei', DRIVER),
  3: ({ people }) =>
    forEach([PASSENGER, DRIVER, OPERATOR], (name) => people[name].put('/notifications/read')),
  2: ({ people: { [OPERATOR]: operator } }) =>
    operator.post(`${operator.fleetPath}/invites`, { contact: contactOf(PASSENGER) }),
  1: fillReviewQueue,
  0: reportLostScarf,
};

/** The stretch of a day in which things happen. Today's ends at the present. */
function hoursOf(daysAgo, midnight, present) {
  if (daysAgo === 0) return { from: Math.max(midnight, present - TODAY_SPAN_MS), to: present };
  const from = midnight + (REMINDER_HOUR + 1 + ((daysAgo * 1.37) % 7)) * HOUR_MS;
  return { from, to: from + 3 * HOUR_MS };
}

/**
 * Lives through the service's last month by way of its API, moving `clock` as it goes.
 * `signIn(name)` gives a phone. Returns everybody's phone by first name.
 */
export async function playStory({ clock, jobs, signIn, identities }) {
  const present = clock.now();
  const dayFromToday = (days) => shiftDate(dateIn(present, ZONE), { days });
  const midnightOf = (daysAgo) => startOfDate(dayFromToday(-daysAgo), ZONE).getTime();
  const people = {};

  async function join(name, { mode, extra } = {}) {
    const person = (people[name] = { ...(await signIn(name)), name, extra });
    await person.patch('/me', { displayName: legalNameOf(name), countryCode: 'GB' });
    if (mode) await person.post('/me/modes', { mode });
    return person;
  }

  clock.set(midnightOf(STORY_DAYS) + REMINDER_HOUR * HOUR_MS);
  const admin = await join(ADMIN);
  const reviewer = await join(REVIEWER);
  await admin.put(`/users/${reviewer.id}/role`, {
    staffRole: 'reviewer',
    reason: 'Joined the review team.',
  });
  const paperwork = createPaperwork({ dateIn: dayFromToday, jobs, reviewer, identities });

  for (let daysAgo = STORY_DAYS; daysAgo >= 0; daysAgo -= 1) {
    const { from, to } = hoursOf(daysAgo, midnightOf(daysAgo), present.getTime());
    clock.set(from);
    for (const job of ['expiry', 'reminders', 'standings']) await jobs.run(job);
    await SCENES[daysAgo]?.({ join, paperwork, people, dateIn: dayFromToday });

    const rides = PAST_RIDES.filter((ride) => ride.daysAgo === daysAgo);
    const slotMs = (to - from) / (rides.length + 1);
    for (const [index, ride] of rides.entries()) {
      clock.set(from + slotMs * (index + 0.5));
      await replayRide(ride, { people, clock, withinMs: slotMs });
    }
  }
  await people[DRIVER].put('/me/offer', { online: false });
  await people[PASSENGER].put('/notifications/read');
  await jobs.run('partner');
  await jobs.run('paperChecks');
  return people;
}
