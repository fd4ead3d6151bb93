// Everyone in the demo is invented: their surname is Sample and their address is at example.com.
export const legalNameOf = (name) => `${name} Sample`;
export const contactOf = (name) => `${name.toLowerCase()}.sample@example.com`;

export const PASSENGER = 'Priya';
export const DRIVER = 'Daniel';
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

export const OTHER_PASSENGERS = ['Oliver', 'Mei', 'Hugo'];

const driver = (name, [colour, make, model, seats], [baseFare, farePerKm], [lat, lng] = []) => ({
  name,
  vehicle: { colour, make, model, seats, plate: `DEMO ${name.slice(0, 3)}` },
  fares: { baseFare, farePerKm },
  home: lat && { lat, lng },
});

/** The driver persona, whom the visitor drives. */
export const VISITOR_DRIVER = driver(DRIVER, ['Blue', 'Kia', 'Niro', 4], ['2.50', '1.37']);

export const CENTRAL_DRIVERS = [
  driver('Amira', ['White', 'Toyota', 'Prius', 4], ['2.50', '1.30'], [51.5172, -0.1195]),
  driver('Ben', ['Black', 'Mercedes-Benz', 'E-Class', 4], ['4.00', '1.99'], [51.5098, -0.1452]),
  driver('Chloe', ['Grey', 'Volkswagen', 'Touran', 6], ['3.50', '1.55'], [51.4985, -0.1105]),
  driver('Kofi', ['Silver', 'Skoda', 'Octavia', 4], ['2.00', '1.12'], [51.4942, -0.1418]),
  driver('Marta', ['Black', 'Ford', 'Tourneo', 8], ['5.00', '1.86'], [51.5155, -0.0935]),
  driver('Yusuf', ['Red', 'Nissan', 'Leaf', 3], ['2.20', '1.24'], [51.5112, -0.1322]),
];

/** A ring around the centre, so that a pickup in the outer boroughs finds somebody too. */
export const OUTER_DRIVERS = [
  driver('Elena', ['Blue', 'Hyundai', 'Ioniq', 4], ['2.50', '1.24'], [51.49, -0.39]),
  driver('Gareth', ['Grey', 'Ford', 'Galaxy', 6], ['3.00', '1.49'], [51.595, -0.385]),
  driver('Imani', ['White', 'Kia', 'Ceed', 4], ['2.20', '1.18'], [51.615, -0.21]),
  driver('Jakub', ['Black', 'Skoda', 'Superb', 4], ['2.80', '1.37'], [51.615, -0.02]),
  driver('Leila', ['Silver', 'Toyota', 'Corolla', 4], ['2.40', '1.24'], [51.56, 0.195]),
  driver('Nikhil', ['Green', 'MG', 'MG5', 4], ['2.00', '1.21'], [51.47, 0.085]),
  driver('Orla', ['Red', 'Vauxhall', 'Astra', 4], ['2.30', '1.18'], [51.355, 0.045]),
  driver('Tomas', ['White', 'Tesla', 'Model 3', 4], ['3.00', '1.55'], [51.36, -0.125]),
  driver('Wen', ['Blue', 'Honda', 'Civic', 4], ['2.40', '1.27'], [51.39, -0.28]),
];

export const ROAMING_DRIVERS = [...CENTRAL_DRIVERS, ...OUTER_DRIVERS];
