import { averageRating } from '#common/trustScore.js';
import { pick } from '../database/rows.js';

/** A driver as passengers see them. */
export const presentDriver = (row) => ({
  id: row.driverId,
  displayName: row.publicName,
  verified: row.verified,
  covered: row.covered,
  trustScore: row.score,
  ratingAverage: averageRating(row),
  ratingCount: row.ratingCount,
});

/** A vehicle without its plate. */
export const presentVehicleLook = ({ make, model, colour, seats }) => ({
  make,
  model,
  colour,
  seats,
});

export const presentVehicle = (vehicle) => ({
  ...pick(vehicle, ['id', 'ownerId', 'fleetId', 'plate']),
  ...presentVehicleLook(vehicle),
  fleetName: vehicle.fleetName ?? null,
});
