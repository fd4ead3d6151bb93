import { endOf } from '#common/documents.js';
import { averageRating } from '#common/trustScore.js';
import { pick } from '../database/rows.js';

/** A driver as passengers see them. */
export const presentDriver = (row, { verified, covered } = row) => ({
  id: row.driverId,
  displayName: row.publicName,
  verified,
  covered,
  trustScore: row.score,
  ratingAverage: averageRating(row),
  ratingCount: row.ratingCount,
  ridesCompleted: row.ridesCompleted,
});

/** Each required type with the paper that counts, if any, from a row that has `coverColumns`. */
export const papersCovering = ({ coverRuns, coverJudgedAt }) =>
  Object.entries(coverRuns).map(([type, run]) => [
    type,
    run.find((paper) => endOf(paper) > coverJudgedAt),
  ]);

/** What was checked for the vehicle, as yes or no: never a number, a date or an image. */
export const presentChecks = (row) => ({
  identity: row.verificationStatus === 'approved',
  ...Object.fromEntries(papersCovering(row).map(([type, paper]) => [type, Boolean(paper)])),
});

/** A vehicle without its plate. */
export const presentVehicleLook = ({ make, model, colour, seats }) => ({
  make,
  model,
  colour,
  seats,
});

/** A vehicle as a document names it, or null. */
export const presentNamedVehicle = (vehicle) =>
  vehicle
    ? {
        ...pick(vehicle, ['id', 'plate']),
        ...presentVehicleLook(vehicle),
        removed: Boolean(vehicle.retiredAt),
      }
    : null;

export const presentVehicle = (vehicle) => ({
  ...presentNamedVehicle(vehicle),
  ...pick(vehicle, ['ownerId', 'fleetId']),
  fleetName: vehicle.fleetName ?? null,
});
