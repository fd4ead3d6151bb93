import { PICKUP } from '../backend/test/support/people.js';
import { assembleCast, LONG } from './support/cast.js';
import { expect, test } from './support/fixtures.js';
import { addressOf, registeredScreens } from './support/registry.js';

const SMALL_PHONE = { width: 320, height: 640 };
const DRIVER_NAME = 'Maximiliano-Bartholomew W.';

// Who opens each screen, and the words that show that its data has arrived.
const VISITS = {
  passenger: {
    Home: 'Available,',
    TripSearch: 'Flat 14b',
    Pin: 'Flat 14b',
    Offers: 'for every driver and car here',
    Driver: 'Identity approved',
    Ride: 'Your rating',
    RideReport: 'What is it about?',
    Answers: LONG.words,
    Messages: LONG.words,
    Rides: DRIVER_NAME,
    Trusted: 'Available,',
    Blocked: 'Blake S.',
    SavedPlaces: LONG.address,
    AddPlace: 'Set on the map',
    Account: LONG.contact,
    Inbox: 'Ride completed',
    Profile: LONG.contact,
    NotificationChoices: 'Expiry reminders',
    Privacy: 'OpenStreetMap',
    MyData: 'Request deletion',
    VerifyIdentity: 'Step 1 of 3',
    JoinFleet: 'What the fleet will see',
  },
  driver: {
    Drive: 'Passengers nearby can book you',
    Wallet: LONG.issuer,
    Document: 'Needs photos',
    AddDocument: 'Photos (0 of 4)',
    AddPhotos: LONG.issuer,
    Identity: LONG.driver,
    Vehicles: LONG.fleet,
    Vehicle: LONG.issuer,
    AddVehicle: 'Passenger seats',
    Fares: '£7.64',
    TrustScore: 'Baseline',
    BlockedPassengers: 'No blocked passengers',
    MyFleets: LONG.fleet,
  },
  operator: {
    Roster: LONG.contact,
    Compliance: '12 days left',
    FleetVehicles: 'FL33 TAA',
    CreateFleet: 'Fleet name',
    RenameFleet: 'Fleet name',
    InviteDriver: LONG.fleet,
  },
  admin: {
    Queue: LONG.passenger,
    Review: 'What they typed',
    Reports: LONG.words,
    Report: 'On my way',
    Users: 'Lee Leaver',
    User: LONG.words,
    UserReports: LONG.words,
    UserRides: LONG.address,
    Plates: 'Who holds a plate?',
    RideRecords: 'Both days are included',
    Deletions: 'Lee Leaver',
    Audit: 'Deletion request',
  },
};

const MODES = { driver: 'owner_driver', operator: 'fleet_operator' };

test.use({ ownService: {} });

test('every registered screen has a visit planned', () => {
  const planned = Object.values(VISITS).flatMap(Object.keys);
  expect(planned.sort(), 'Add each new screen to VISITS').toEqual(
    registeredScreens()
      .map(({ name }) => name)
      .sort(),
  );
});

for (const [role, visits] of Object.entries(VISITS)) {
  test(`each ${role} screen opens from its link, passes axe and fits a small phone`, async ({
    openPhone,
    world,
  }) => {
    test.setTimeout(240_000);
    const { params, ...cast } = await assembleCast(world);
    const options = { mode: MODES[role], location: PICKUP, viewport: SMALL_PHONE };
    const phone = await openPhone(cast[role], options);
    if (role === 'passenger') await phone.press(/^Flat 14b/).then(() => phone.sees(visits.Offers));
    for (const screen of registeredScreens().filter(({ name }) => name in visits)) {
      await test.step(screen.name, async () => {
        // A driver who falls silent is no longer offered.
        await cast.driver.put('/me/position', PICKUP);
        await phone.goto(addressOf(screen, params));
        await phone.sees(visits[screen.name]);
        await phone.expectAccessible();
        await phone.expectNoOverflow();
        await expect(phone.getByText('?', { exact: true }), 'A missing icon').toHaveCount(0);
      });
    }
  });
}
