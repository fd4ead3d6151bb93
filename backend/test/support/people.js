import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { estimateFare } from '#common/fare.js';
import { greatCircleKm, pointParam } from '#common/geo.js';
import { createClient, multipart } from './client.js';

export const REASON = 'Checked against the photos.';
export const PICKUP = { lat: 51.5074, lng: -0.1278, addressText: 'Trafalgar Square' };
export const DROPOFF = { lat: 51.5308, lng: -0.1238, addressText: "King's Cross" };

export const PHOTO = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

// A plate is online with one driver at a time.
const unusedPlate = () => `T${randomUUID().slice(0, 7).toUpperCase()}`;

/** Sets people up through the API, as a phone would. Each is a client with `id` and `contact`. */
export function createPeople(service) {
  const stranger = createClient(service);
  let firstAdmin;

  async function signIn(contact, timeZone = 'Europe/London') {
    await stranger.post('/auth/code', { contact });
    const { token, user } = await stranger.post('/auth/verify', {
      contact,
      code: service.lastCodeFor(contact),
      timeZone,
    });
    return { ...createClient(service, token), id: user.id, contact, timeZone };
  }

  async function passenger({
    contact = `${randomUUID()}@example.com`,
    displayName = 'Pat Sample',
    countryCode = 'GB',
    timeZone,
  } = {}) {
    const person = await signIn(contact, timeZone);
    await person.patch('/me', { displayName, countryCode });
    return person;
  }

  const admin = () =>
    (firstAdmin ??= passenger({ contact: 'admin@example.com', displayName: 'Ada Admin' }));

  async function staff(staffRole = 'reviewer', profile) {
    const person = await passenger({ displayName: 'Rae Reviewer', ...profile });
    await (
      await admin()
    ).put(`/users/${person.id}/role`, { staffRole, reason: 'Joined the review team.' });
    return person;
  }

  const decide = async (id, outcome = 'approved', reason = REASON) =>
    (await admin()).put(`/reviews/${id}/decide`, { outcome, reason });

  async function submitIdentity(person, fields) {
    const identity = { legalName: 'Dana Sample', dateOfBirth: '1985-03-12', countryCode: 'GB' };
    const submission = await person.post(
      '/verifications',
      multipart({ ...identity, idImage: PHOTO, selfie: PHOTO, ...fields }),
    );
    await service.runJob('partner');
    return submission;
  }

  const verify = async (person, fields) => decide((await submitIdentity(person, fields)).id);

  /** Adds a document that ends in `days`, and decides it unless `outcome` is null. */
  async function addDocument(
    person,
    { days = 365, outcome = 'approved', files = PHOTO, ...fields } = {},
  ) {
    const { id } = await person.post('/documents', {
      type: 'licence',
      issuer: 'Sample Authority',
      number: 'AB 123456',
      issueDate: service.dateIn(-100, person.timeZone),
      expiryDate: service.dateIn(days, person.timeZone),
      ...fields,
    });
    await person.post(`/documents/${id}/files`, multipart({ files }));
    if (outcome) await decide(id, outcome);
    return person.get(`/documents/${id}`);
  }

  const addVehicle = (person, fields) =>
    person.post('/vehicles', {
      make: 'Toyota',
      model: 'Prius',
      colour: 'Silver',
      plate: unusedPlate(),
      seats: 4,
      ...fields,
    });

  /** Verified, covered, with a vehicle and fares, and online at `location` unless `online` is false. */
  async function driver({
    legalName = 'Dana Sample',
    location = PICKUP,
    online = true,
    insuranceDays,
    vehicle,
    fares,
    ...profile
  } = {}) {
    const person = await passenger({ displayName: legalName, ...profile });
    await person.post('/me/modes', { mode: 'driver' });
    await verify(person, { legalName });
    person.licence = await addDocument(person);
    person.insurance = await addDocument(person, { type: 'insurance', days: insuranceDays });
    person.vehicle = await addVehicle(person, vehicle);
    person.offer = await person.put('/me/offer', {
      online,
      vehicleId: person.vehicle.id,
      baseFare: '2.00',
      farePerKm: '1.35',
      location,
      ...fares,
    });
    return person;
  }

  const offersFor = (person, pickup = PICKUP, dropoff = DROPOFF) =>
    person.get(`/offers?pickup=${pointParam(pickup)}&dropoff=${pointParam(dropoff)}`);

  /** The body of a booking at the driver's current fare. */
  async function bookingFor(chosen, { pickup = PICKUP, dropoff = DROPOFF, ...extras } = {}) {
    const offer = await chosen.get('/me/offer');
    const expectedFare = estimateFare(offer, greatCircleKm(pickup, dropoff));
    return { offerId: offer.id, pickup, dropoff, expectedFare, ...extras };
  }

  const STEPS_TO = {
    requested: [],
    accepted: ['accept'],
    arrived: ['accept', 'arrive'],
    in_progress: ['accept', 'arrive', 'start'],
    completed: ['accept', 'arrive', 'start', 'complete'],
  };

  /** Books a ride and drives it as far as `status`. Gives the passenger's copy. */
  async function ride(rider, chosen, status = 'requested', extras) {
    const { id } = await rider.post('/rides', await bookingFor(chosen, extras));
    let pinRequired;
    for (const step of STEPS_TO[status]) {
      // A driver who arrives away from the pickup needs a PIN that was not there at booking.
      const { pin } = step === 'start' && pinRequired ? await rider.get(`/rides/${id}`) : {};
      ({ pinRequired } = await chosen.put(`/rides/${id}/${step}`, { pin }));
    }
    return rider.get(`/rides/${id}`);
  }

  /** A verified operator with a `fleet`. */
  async function operator(profile) {
    const person = await passenger({ displayName: 'Olly Operator', ...profile });
    await verify(person, { legalName: 'Olly Operator' });
    person.fleet = await person.post('/fleets', { name: 'Sample Cars' });
    return person;
  }

  const invite = (owner, { contact }) =>
    owner.post(`/fleets/${owner.fleet.id}/invites`, { contact });

  async function join(owner, person) {
    const { inviteCode } = await invite(owner, person);
    return person.post('/fleet-invites/accept', { inviteCode });
  }

  const suspend = async (person, reason = 'Under investigation.') =>
    (await admin()).put(`/users/${person.id}/suspend`, { reason });

  return {
    operator,
    invite,
    join,
    suspend,
    stranger,
    signIn,
    passenger,
    admin,
    staff,
    decide,
    submitIdentity,
    verify,
    addDocument,
    addVehicle,
    driver,
    offersFor,
    bookingFor,
    ride,
  };
}
