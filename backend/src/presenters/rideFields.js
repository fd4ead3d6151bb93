const BOTH = ['passenger', 'driver'];
const EVERYONE = [...BOTH, 'staffOnReport', 'admin'];

/** Every column of `rides`: who is shown it as stored, and whose erasure blanks it. */
const RIDE_FIELDS = [
  { names: ['id', 'status', 'fareEstimate', 'currency', 'createdAt'], shownTo: EVERYONE },
  { names: ['pickup', 'dropoff'], shownTo: EVERYONE, erasedWith: ['passenger'] },
  { names: ['note', 'endNote'], shownTo: [...BOTH, 'staffOnReport'], erasedWith: BOTH },
  { names: ['passengerId', 'driverId', 'deadlineAt', 'updatedAt'], shownTo: BOTH },
  { names: ['arrivalDoubted', 'pinAdded'], shownTo: BOTH },
  { names: ['pin', 'safetyCheckAt', 'rating', 'ratingTags'], shownTo: ['passenger'] },
  { names: ['ratingComment'], shownTo: ['passenger'], erasedWith: BOTH },
  { names: ['followToken'], erasedWith: BOTH },
  { names: ['seq', 'vehicleId', 'countryCode', 'distanceKm', 'trustedAtBooking'] },
  { names: ['wrongPins', 'completedAt'] },
];

export const RIDE_COLUMNS = RIDE_FIELDS.flatMap(({ names }) => names);

/** The names of the fields that are 'shownTo' or 'erasedWith' someone. */
export const rideFields = (rule, who) =>
  RIDE_FIELDS.flatMap((row) => (row[rule]?.includes(who) ? row.names : []));

export const SHOWN_TO = Object.fromEntries(
  EVERYONE.map((who) => [who, rideFields('shownTo', who)]),
);

/** What the erasure of the person in this role leaves of a ride's fields. */
export const blanksFor = (role) =>
  Object.fromEntries(rideFields('erasedWith', role).map((name) => [name, null]));
