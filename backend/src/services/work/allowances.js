// What one caller may use. Routes list these as their `limits`, and limits.js enforces them.
import { isStaff } from '#common/accounts.js';
import {
  CHANGES_PER_DAY,
  CODES_PER_ADDRESS_WINDOW_MS,
  CODES_PER_CONTACT,
  CODES_PER_CONTACT_AND_ADDRESS,
  DAY_MS,
  DOCUMENTS_PER_DAY,
  DOCUMENTS_PER_DAY_PER_FLEET_VEHICLE,
  DROPPED_REQUESTS_IN_ALL,
  DROPPED_REQUESTS_PER_DRIVER,
  EXPORTS_PER_HOUR,
  HOUR_MS,
  IDENTITY_SUBMISSIONS_PER_DAY,
  INVITE_GUESSES,
  INVITES_PER_OPERATOR,
  MAX_FLEET_VEHICLES,
  MAX_FLEETS,
  MAX_OWN_VEHICLES,
  MESSAGES_PER_MINUTE,
  MINUTE_MS,
  PHOTO_MB_PER_DAY,
} from '#common/limits.js';
import { countRows, exists, ownRows } from '../../database/rows.js';

const byAccount = ({ user }) => user.id;

// In this order, so that one network cannot use up a contact's whole hourly allowance.
export const SIGN_IN_CODES = [
  {
    what: 'codes from this network',
    count: ({ settings }) => settings.signInsPerIp,
    windowMs: CODES_PER_ADDRESS_WINDOW_MS,
    attemptsBy: ({ network }) => network,
  },
  {
    what: 'codes',
    ...CODES_PER_CONTACT_AND_ADDRESS,
    attemptsBy: ({ network }, { contact }) => `${contact} ${network}`,
  },
  { what: 'codes', ...CODES_PER_CONTACT, attemptsBy: (unit, { contact }) => contact },
];

const ownFleets = (unit) => ownRows(unit, 'fleets', 'operatorId');

const verifiedOperatorsFleets = (unit) =>
  ownFleets(unit)
    .innerJoin('users', 'users.id', 'operatorId')
    .where('verificationStatus', '=', 'approved');

export const CHANGES = [
  {
    what: 'changes',
    count: ({ settings }) => settings.changesPerMinute,
    windowMs: MINUTE_MS,
    attemptsBy: byAccount,
  },
  {
    what: 'changes',
    count: CHANGES_PER_DAY,
    windowMs: DAY_MS,
    attemptsBy: byAccount,
    excuses: (unit) => isStaff(unit.user) || exists(verifiedOperatorsFleets(unit)),
  },
];

export const heldVehicles = (unit) =>
  ownRows(unit, 'vehicles', 'ownerId').where('retiredAt', 'is', null);

export const VEHICLES = [
  {
    what: 'vehicles',
    count: MAX_OWN_VEHICLES,
    when: ({ fleetId }) => !fleetId,
    rows: (unit) => heldVehicles(unit).where('fleetId', 'is', null),
  },
  {
    what: 'vehicles in this fleet',
    count: MAX_FLEET_VEHICLES,
    when: ({ fleetId }) => Boolean(fleetId),
    rows: (unit, { fleetId }) => heldVehicles(unit).where('fleetId', '=', fleetId),
  },
];

async function documentsPerDay(unit) {
  const fleetIds = verifiedOperatorsFleets(unit).select('fleets.id');
  const fleetVehicles = heldVehicles(unit).where('fleetId', 'in', fleetIds);
  return DOCUMENTS_PER_DAY + DOCUMENTS_PER_DAY_PER_FLEET_VEHICLE * (await countRows(fleetVehicles));
}

export const NEW_DOCUMENTS = {
  what: 'new documents',
  count: documentsPerDay,
  windowMs: DAY_MS,
  rows: (unit) => ownRows(unit, 'documents', 'ownerId'),
};

export const UPLOADS = [
  { what: 'uploads', count: documentsPerDay, windowMs: DAY_MS, attemptsBy: byAccount },
  {
    what: 'megabytes of photos',
    count: async (unit) => (PHOTO_MB_PER_DAY * (await documentsPerDay(unit))) / DOCUMENTS_PER_DAY,
    windowMs: DAY_MS,
    rows: (unit) => ownRows(unit, 'files', 'ownerId').where('loose', '=', false),
    sizedBy: 'megabytes',
    adds: (input) =>
      Object.values(input)
        .flat()
        .reduce((sum, image) => sum + (image?.megabytes ?? 0), 0),
  },
];

export const READINGS = {
  what: 'readings',
  count: documentsPerDay,
  windowMs: DAY_MS,
  attemptsBy: byAccount,
};

export const IDENTITY_SUBMISSIONS = {
  what: 'identity submissions',
  count: IDENTITY_SUBMISSIONS_PER_DAY,
  windowMs: DAY_MS,
  rows: (unit) => ownRows(unit, 'verifications', 'userId'),
};

const cancelledByPassenger = (eb) =>
  eb.exists(
    eb
      .selectFrom('rideEvents')
      .select('seq')
      .whereRef('rideId', '=', 'rides.id')
      .where((event) => event.and({ step: 'cancel', actor: 'passenger' })),
  );

const droppedRequests = (unit) =>
  ownRows(unit, 'rides', 'passengerId')
    .where('status', 'in', ['cancelled', 'declined'])
    .where((eb) => eb('status', '=', 'declined').or(cancelledByPassenger(eb)));

export const RIDE_REQUESTS = [
  {
    what: 'cancelled or declined requests',
    ...DROPPED_REQUESTS_IN_ALL,
    rows: droppedRequests,
    datedBy: 'updatedAt',
  },
  {
    what: 'cancelled or declined requests to this driver',
    ...DROPPED_REQUESTS_PER_DRIVER,
    rows: (unit, { offerId }) =>
      droppedRequests(unit).where(
        'driverId',
        '=',
        unit.db.selectFrom('rideOffers').select('driverId').where('id', '=', offerId),
      ),
    datedBy: 'updatedAt',
  },
];

export const MESSAGES = {
  what: 'messages',
  count: MESSAGES_PER_MINUTE,
  windowMs: MINUTE_MS,
  rows: (unit) => ownRows(unit, 'rideMessages', 'senderId'),
};

export const EXPORTS = {
  what: 'exports',
  count: EXPORTS_PER_HOUR,
  windowMs: HOUR_MS,
  attemptsBy: byAccount,
};

export const FLEETS = { what: 'fleets', count: MAX_FLEETS, rows: ownFleets };

export const INVITES = { what: 'invites', ...INVITES_PER_OPERATOR, attemptsBy: byAccount };

export const INVITE_CODES = {
  what: 'invite codes tried',
  ...INVITE_GUESSES,
  attemptsBy: byAccount,
};

export const INVITE_PREVIEWS = { ...INVITE_CODES, what: 'invite codes looked up' };
