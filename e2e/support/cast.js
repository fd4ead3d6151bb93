import { DROPOFF, PICKUP } from '../../backend/test/support/people.js';

// Long enough, with and without spaces, to push any layout that cannot wrap off a small phone.
export const LONG = {
  passenger: 'Alexandrina Featherstonehaugh-Cholmondeley Sample',
  driver: 'Maximiliano-Bartholomew Wolfeschlegelsteinhausen',
  contact: 'alexandrina.featherstonehaugh.cholmondeley@departments.example.com',
  fleet: 'Llanfairpwllgwyngyllgogerychwyrndrobwll Executive Cars and Couriers',
  issuer: 'Kraftfahrzeughaftpflichtversicherungsgesellschaft of Northern Europe',
  address: 'Flat 14b, Great Northern Railway Company Goods Warehouse, Pancras Road, London',
  words: 'I am by the second entrance, under the clock, with two large suitcases and a cello.',
};

const CAR = { make: 'Mercedes-Benz', model: 'E-Class All-Terrain Estate', colour: 'Midnight blue' };
const TRIP = { pickup: PICKUP, dropoff: { ...DROPOFF, addressText: LONG.address } };

async function addPapers(people, service, driver) {
  const vehicleId = driver.vehicle.id;
  await people.addDocument(driver, {
    type: 'vehicle_registration',
    issuer: LONG.issuer,
    vehicleId,
  });
  await people.addDocument(driver, { type: 'background_check', outcome: 'rejected' });
  return driver.post('/documents', {
    type: 'other',
    issuer: LONG.issuer,
    number: '12345678',
    issueDate: service.dateIn(-1),
    expiryDate: service.dateIn(90),
  });
}

async function shareRide(people, passenger, driver) {
  const ride = await people.ride(passenger, driver, 'in_progress', { ...TRIP, note: LONG.words });
  await passenger.post(`/rides/${ride.id}/messages`, { text: LONG.words });
  await driver.post(`/rides/${ride.id}/messages`, { text: 'On my way' });
  await driver.put(`/rides/${ride.id}/complete`, {});
  const rating = { rating: 5, tags: ['safe_driving', 'clean_car'], comment: LONG.words };
  await passenger.post(`/rides/${ride.id}/rating`, rating);
  await passenger.put(`/trusted-drivers/${driver.id}`);
  return ride;
}

/** One person in each role, with something to show on every screen, and `params` for its link. */
export async function assembleCast({ people, service }) {
  const admin = await people.admin();
  const passenger = await people.passenger({ displayName: LONG.passenger, contact: LONG.contact });
  await passenger.post('/saved-places', {
    label: 'Grandmother’s flat in the old warehouse',
    location: { lat: DROPOFF.lat, lng: DROPOFF.lng },
    addressText: LONG.address,
  });

  const driver = await people.driver({ legalName: LONG.driver, insuranceDays: 12, vehicle: CAR });
  await driver.post('/me/modes', { mode: 'owner_driver' });
  const unfinished = await addPapers(people, service, driver);
  const ride = await shareRide(people, passenger, driver);
  const report = await passenger.post(`/rides/${ride.id}/reports`, {
    kind: 'lost_item',
    text: LONG.words,
  });
  const blocked = await people.driver({ legalName: 'Blake Sample' });
  await passenger.put(`/blocked-drivers/${blocked.id}`);

  const operator = await people.passenger({ displayName: 'Olly Operator' });
  await operator.post('/me/modes', { mode: 'fleet_operator' });
  await people.verify(operator);
  operator.fleet = await operator.post('/fleets', { name: LONG.fleet });
  await people.addVehicle(operator, {
    ...CAR,
    plate: 'FL33 TAA',
    fleetId: operator.fleet.id,
  });
  await people.join(operator, driver);
  const { inviteCode } = await people.invite(operator, passenger);

  const applicant = await people.passenger({ displayName: LONG.passenger });
  const review = await people.submitIdentity(applicant, { legalName: LONG.passenger });
  const leaver = await people.passenger({ displayName: 'Lee Leaver' });
  await leaver.post('/me/deletion-request');

  const params = {
    rideId: ride.id,
    driverId: driver.id,
    userId: driver.id,
    documentId: unfinished.id,
    vehicleId: driver.vehicle.id,
    reviewId: review.id,
    reportId: report.id,
    code: inviteCode,
  };
  return { admin, passenger, driver, operator, params };
}
