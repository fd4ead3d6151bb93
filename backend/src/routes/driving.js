import {
  offerSchema,
  positionSchema,
  setOfflineSchema,
  vehicleChangeSchema,
  vehicleSchema,
  vehiclesQuery,
} from '#common/schemas/driving.js';
import { offersQuery } from '#common/schemas/rides.js';
import { VEHICLES } from '../services/work/allowances.js';
import { saveOffer, showMyOffer } from '../services/driving/goingOnline.js';
import { setHolderOffline } from '../services/driving/plates.js';
import { searchOffers } from '../services/rides/offerSearch.js';
import { reportPosition } from '../services/rides/positions.js';
import { showDriver } from '../services/driving/publicProfile.js';
import { showDriverSummary } from '../services/driving/summary.js';
import { showMyTrustScore } from '../services/driving/trustBreakdown.js';
import {
  addVehicle,
  correctVehicle,
  listVehicles,
  showVehicle,
} from '../services/driving/vehicles.js';
import { removeVehicle } from '../services/verification/documentChanges.js';
import { get, HOT, patch, post, put, remove } from './route.js';

const OFFER = { body: offerSchema, isChange: ({ online }) => online, onRepeat: showMyOffer };

export const drivingRoutes = [
  get('/offers', { ...HOT, query: offersQuery }, searchOffers),
  put(
    '/me/position',
    { ...HOT, body: positionSchema, transaction: false, takesKey: false },
    reportPosition,
  ),
  get('/me/offer', HOT, showMyOffer),
  put('/me/offer', OFFER, saveOffer),
  get('/me/driver-summary', {}, showDriverSummary),
  get('/me/trust-score', {}, showMyTrustScore),
  get('/drivers/:id', {}, showDriver),
  get('/vehicles', { query: vehiclesQuery }, listVehicles),
  post(
    '/vehicles',
    { body: vehicleSchema, creates: true, limits: [VEHICLES], onRepeat: showVehicle },
    addVehicle,
  ),
  get('/vehicles/:id', {}, showVehicle),
  put('/vehicles/:id/set-offline', { body: setOfflineSchema }, setHolderOffline),
  patch('/vehicles/:id', { body: vehicleChangeSchema, onRepeat: showVehicle }, correctVehicle),
  remove('/vehicles/:id', {}, removeVehicle),
];
