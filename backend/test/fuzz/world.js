import { pointParam } from '#common/geo.js';
import { PHOTO, REASON } from '../support/people.js';
import { freshTrip } from '../support/suite.js';

/**
 * People in every role, and records in many states.
 * - things: by the word before an id in a path, lists of `[id, ...the people it concerns]`
 * - plausible: by field name, values that the API should take
 */
export async function buildWorld(service, people) {
  const trip = freshTrip();
  const newDriver = (extras) => people.driver({ location: trip.pickup, ...extras });
  const [driver, steadyDriver] = [await newDriver({ insuranceDays: 3 }), await newDriver()];
  const rider = await people.passenger();
  const [admin, reviewer] = [await people.staff('admin'), await people.staff()];
  const [applicant, suspended, leaver] = await Promise.all([1, 2, 3].map(() => people.passenger()));
  const operator = await people.operator();

  await people.join(operator, driver);
  await people.suspend(suspended);
  await people.addDocument(leaver);
  await leaver.post('/me/deletion-request');
  const done = await people.ride(rider, driver, 'completed', trip);
  const asked = await people.ride(rider, driver, 'requested', { ...trip, requirePin: true });
  const report = await rider.post(`/rides/${done.id}/reports`, { kind: 'other', text: REASON });
  const booking = await people.bookingFor(steadyDriver, trip);
  const pending = await people.addDocument(driver, { outcome: null });
  const identity = await people.submitIdentity(applicant);
  const invite = await people.invite(operator, rider);
  const fleetCar = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  const home = await rider.post('/saved-places', { label: 'Home', location: trip.pickup });
  await people.stranger.post('/auth/code', { contact: rider.contact });

  const roles = { driver, rider, operator, admin, reviewer, applicant, suspended, leaver };
  const drivers = [[driver.id, rider]];
  const things = {
    rides: [
      [done.id, rider],
      [asked.id, rider, driver, driver],
    ],
    documents: [pending, driver.licence, driver.insurance].map(({ id }) => [id, driver]),
    files: [[pending.fileKeys[0], driver, reviewer]],
    reviews: [pending, identity, driver.licence].map(({ id }) => [id, reviewer]),
    vehicles: [
      [driver.vehicle.id, driver],
      [fleetCar.id, operator],
    ],
    fleets: [[operator.fleet.id, operator, operator, driver]],
    invites: [[invite.id]],
    members: [[driver.id]],
    users: [driver, applicant, operator, suspended, leaver].map(({ id }) => [id, admin]),
    'saved-places': [[home.id, rider]],
    drivers,
    'trusted-drivers': drivers,
    'blocked-drivers': drivers,
    'blocked-passengers': [[rider.id, driver]],
    tiles: ['15', '0', '-1', '1e3', '9'.repeat(400)].map((number) => [number]),
    reports: [[report.id, reviewer]],
  };

  const idsOf = (kind) => things[kind].map(([id]) => id);
  const each = (names, values) => Object.fromEntries(names.split(' ').map((one) => [one, values]));
  const plausible = {
    ...each('displayName legalName name label issuer make model colour', ['Zoë Żółć', 'A']),
    ...each('number plate token addressText note text comment', ['AB 12', '🚕 “quoted” 100%']),
    ...each('confirm online requirePin live show asMessage', [true, false]),
    ...each('actorId targetId subjectId driverId userId', idsOf('users')),
    ...each('idImage selfie files', [PHOTO]),
    ...each('baseFare farePerKm', ['1,50', '0', '100']),
    ...each('lat lng', [45, 0, -90]),
    ...each('seats rating position', [1, 5]),
    contact: [rider.contact, '+44 7400 123456'],
    countryCode: ['GB', 'us', 'PL'],
    code: [service.lastCodeFor(rider.contact)],
    timeZone: ['UTC', 'Pacific/Kiritimati', 'America/Adak'],
    mutedTopics: [[], ['rides']],
    tags: [[], ['late'], ['friendly']],
    dateOfBirth: ['1900-01-01', '2000-02-29'],
    from: [service.dateIn(0), '1900-01-01'],
    to: [service.dateIn(0), '2999-12-31'],
    issueDate: ['1900-01-01', service.dateIn(0)],
    expiryDate: [service.dateIn(1), '2999-12-31'],
    readFromPhoto: [['number', 'expiryDate'], []],
    vehicleId: idsOf('vehicles'),
    fleetId: idsOf('fleets'),
    clientId: [home.id, done.id],
    replacedById: idsOf('documents'),
    offerId: [booking.offerId, driver.offer.id],
    expectedFare: [booking.expectedFare],
    location: [trip.pickup, { lat: 90, lng: -180 }],
    pickup: [trip.pickup],
    dropoff: [trip.dropoff],
    near: [pointParam(trip.pickup), '51.5,0', '-90,180'],
    pin: [asked.pin],
    reason: [REASON, 'plans_changed', 'no_show'],
    inviteCode: [invite.inviteCode],
    q: ['london', 'sample', 'SW1A 1', driver.id],
    radiusKm: [0.5, 50_000],
    cursor: ['1', '999999999999999'],
    limit: [1, 100],
  };

  /** Random steps soon end any ride, so a driver who is sent nothing else keeps making more. */
  async function stageRide(status) {
    for (const { id, status: was } of await steadyDriver.get('/rides?live=true')) {
      const ending = { requested: 'decline', in_progress: 'complete' }[was] ?? 'cancel';
      await steadyDriver.put(`/rides/${id}/${ending}`, { reason: 'other' });
    }
    // A new one each time, as a passenger may drop only a few requests.
    const passenger = await people.passenger();
    const { id } = await people.ride(passenger, steadyDriver, status, trip);
    return [id, passenger, steadyDriver, steadyDriver];
  }

  return { roles: { ...roles, stranger: people.stranger }, things, plausible, trip, stageRide };
}
