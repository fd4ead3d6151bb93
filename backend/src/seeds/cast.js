// Everyone in the demo is invented: their surname is Sample and their address is at example.com.
export const legalNameOf = (name) => `${name} Sample`;
export const contactOf = (name) => `${name.toLowerCase()}.sample@example.com`;

export const PASSENGER = 'Priya';
export const DRIVER = 'Daniel';
export const DRIVER_WITH_PORTRAIT = 'Amira';
export const REVIEWER = 'Rosa';
export const OPERATOR = 'Frances';
export const ADMIN = 'Adam';
export const MATCHING_APPLICANT = 'Sofia';
export const DIFFERING_APPLICANT = 'Victor';

export const PERSONAS = [
  { id: 'passenger', name: PASSENGER, label: 'Passenger', hint: 'Book a ride and rate it' },
  { id: 'driver', name: DRIVER, label: 'Driver', hint: 'Go online and take a request' },
  { id: 'reviewer', name: REVIEWER, label: 'Reviewer', hint: 'Decide identities and documents' },
  { id: 'fleet_operator', name: OPERATOR, label: 'Fleet operator', hint: 'Check on a roster' },
  { id: 'admin', name: ADMIN, label: 'Admin', hint: 'Manage users and read the audit log' },
];

export const OTHER_PASSENGERS = ['Oliver', 'Mei', 'Hugo', 'Rex'];

const driver = (name, [colour, make, model, seats], [baseFare, farePerKm], [lat, lng] = []) => ({
  name,
  vehicle: { colour, make, model, seats, plate: `DEMO ${name.slice(0, 3).toUpperCase()}` },
  fares: { baseFare, farePerKm },
  home: lat && { lat, lng },
});

/** The driver persona, whom the visitor drives. */
export const VISITOR_DRIVER = driver(DRIVER, ['Blue', 'Kia', 'Niro', 4], ['2.50', '1.37']);

export const CENTRAL_DRIVERS = [
  driver('Amira', ['White', 'Toyota', 'Prius', 4], ['2.50', '1.30'], [51.5792, -2.9905]),
  driver('Ben', ['Black', 'Mercedes-Benz', 'E-Class', 4], ['4.00', '1.99'], [51.5872, -3.0085]),
  driver('Chloe', ['Grey', 'Volkswagen', 'Touran', 6], ['3.50', '1.55'], [51.5738, -3.0005]),
  driver('Kofi', ['Silver', 'Skoda', 'Octavia', 4], ['2.00', '1.12'], [51.5885, -2.979]),
  driver('Marta', ['Black', 'Ford', 'Tourneo', 8], ['5.00', '1.86'], [51.5795, -2.9715]),
  driver('Yusuf', ['Red', 'Nissan', 'Leaf', 3], ['2.20', '1.24'], [51.5832, -2.9995]),
];

/** Out of the centre, so that a pickup in the towns on either side finds somebody too. */
export const OUTER_DRIVERS = [
  driver('Elena', ['Blue', 'Hyundai', 'Ioniq', 4], ['2.50', '1.24'], [51.5, -3.14]),
  driver('Gareth', ['Grey', 'Ford', 'Galaxy', 6], ['3.00', '1.49'], [51.6, -2.77]),
];

export const FLEET_CAR = {
  colour: 'Grey',
  make: 'Ford',
  model: 'S-Max',
  seats: 6,
  plate: 'DEMO FLT',
};

export const ROAMING_DRIVERS = [...CENTRAL_DRIVERS, ...OUTER_DRIVERS];
