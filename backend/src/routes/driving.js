import {
  offerSchema,
  positionSchema,
  vehicleSchema,
  vehiclesQuery,
} from '#common/schemas/driving.js';
import { offersQuery } from '#common/schemas/rides.js';
import { VEHICLES } from '../services/accounts/allowances.js';
import { saveOffer, showMyOffer } from '../services/drivers/offer.js';
import { searchOffers } from '../services/offers/search.js';
import { reportPosition } from '../services/offers/position.js';
import { showDriver } from '../services/drivers/profile.js';
import { showDriverSummary } from '../services/drivers/summary.js';
import { showMyTrustScore } from '../services/drivers/trustScore.js';
import { addVehicle, listVehicles, retireVehicle } from '../services/drivers/vehicles.js';
import { get, post, put, remove } from './route.js';

export const drivingRoutes = [
  get('/offers', { query: offersQuery }, searchOffers),
  put(
    '/me/position',
    { access: 'activeOrOnRide', body: positionSchema, transaction: false },
    reportPosition,
  ),
  get('/me/offer', {}, showMyOffer),
  put('/me/offer', { body: offerSchema }, saveOffer),
  get('/me/driver-summary', {}, showDriverSummary),
  get('/me/trust-score', {}, showMyTrustScore),
  get('/drivers/:id', {}, showDriver),
  get('/vehicles', { query: vehiclesQuery }, listVehicles),
  post('/vehicles', { body: vehicleSchema, creates: true, limits: [VEHICLES] }, addVehicle),
  remove('/vehicles/:id', {}, retireVehicle),
];
