import { roundKm } from '#common/geo.js';
import { isMatched } from '#common/rideSteps.js';
import { pick } from '../database/rows.js';
import { presentVehicleLook } from './drivers.js';
import { driverPositionOf, presentEvents, presentTrip, roleIn, trueNamesOf } from './rides.js';

export const presentReport = (report) => ({
  ...pick(report, ['id', 'rideId', 'kind', 'text', 'receipt', 'reason', 'createdAt', 'closedAt']),
  status: report.closedAt ? 'closed' : 'open',
});

export function presentReportToStaff(report, ride) {
  const role = roleIn(ride, report.reporterId);
  return {
    ...presentReport(report),
    reporter: { id: report.reporterId, displayName: trueNamesOf(ride)[role], role },
  };
}

/** A row of `rideDetails` as the staff on a report see it: no PIN, rating or block. */
export function presentReportedRide(ride) {
  const names = trueNamesOf(ride);
  return {
    ...presentTrip(ride, 'staffOnReport'),
    distanceKm: roundKm(ride.distanceKm),
    vehicle: { ...presentVehicleLook(ride), plate: ride.plate },
    passenger: { id: ride.passengerId, displayName: names.passenger },
    driver: { id: ride.driverId, displayName: names.driver },
    events: presentEvents(ride),
    driverPosition: isMatched(ride) ? driverPositionOf(ride) : null,
  };
}
