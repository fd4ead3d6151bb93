import { accountRoutes } from './account.js';
import { drivingRoutes } from './driving.js';
import { fleetRoutes } from './fleets.js';
import { followingRoutes } from './following.js';
import { placeRoutes } from './places.js';
import { rideRoutes } from './rides.js';
import { staffRoutes } from './staff.js';
import { walletRoutes } from './wallet.js';

// Express tries routes in order, so the busiest come first.
export const apiRoutes = [
  ...drivingRoutes,
  ...rideRoutes,
  ...followingRoutes,
  ...placeRoutes,
  ...accountRoutes,
  ...walletRoutes,
  ...fleetRoutes,
  ...staffRoutes,
];
