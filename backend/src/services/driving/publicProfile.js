import { coverIn, findVehicle } from '#common/wallet.js';
import { presentChecks, presentDriver, presentVehicleLook } from '../../presenters/drivers.js';
import { readWallet } from '../cover/papers.js';
import { getVisibleDriver } from '../rides/visibleDrivers.js';

export async function showDriver(unit, { id }) {
  const driver = await getVisibleDriver(unit, id);
  const wallet = await readWallet(unit, { id }, driver.vehicleId);
  const { covered, runs, vehicle } = coverIn(wallet, findVehicle(wallet, driver.vehicleId));
  return {
    ...presentDriver({ ...driver, covered }),
    checks: presentChecks({ ...driver, coverRuns: runs, coverJudgedAt: unit.now }),
    vehicle: vehicle && presentVehicleLook(vehicle),
    ridesTogether: driver.ridesTogether,
    trusted: driver.mark === 'trusted',
    blocked: driver.mark === 'blocked',
    memberSince: driver.createdAt,
  };
}
