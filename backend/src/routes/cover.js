import { rideRecordsQuery } from '#common/schemas/documents.js';
import { plateQuery, setOfflineSchema } from '#common/schemas/driving.js';
import { pageQuery, reasonSchema } from '#common/schemas/fields.js';
import { listDocumentsOf } from '../services/verification/wallet.js';
import { findPlate, setHolderOffline } from '../services/driving/plates.js';
import { listVehiclesOf, showVehicle } from '../services/driving/vehicles.js';
import { listSubmissionsOf } from '../services/verification/identitySubmissions.js';
import { revoke } from '../services/staff/decisions.js';
import { listMyDecisions } from '../services/staff/pastDecisions.js';
import { exportRideRecords } from '../services/staff/rideRecords.js';
import { EXPORT, get, put, streamAs } from './route.js';

const STAFF_LIST = { access: 'staff', query: pageQuery };

/** Looking into a person's cover, correcting it, and proving it afterwards. */
export const coverRoutes = [
  get('/users/:id/documents', STAFF_LIST, listDocumentsOf),
  get('/users/:id/vehicles', STAFF_LIST, listVehiclesOf),
  get('/users/:id/verifications', STAFF_LIST, listSubmissionsOf),
  get('/me/decisions', STAFF_LIST, listMyDecisions),
  put('/reviews/:id/revoke', { access: 'staff', body: reasonSchema }, revoke),
  get('/plates', { access: 'admin', query: plateQuery }, findPlate),
  get('/vehicles/:id', {}, showVehicle),
  put('/vehicles/:id/set-offline', { body: setOfflineSchema }, setHolderOffline),
  get(
    '/ride-records',
    {
      access: 'admin',
      query: rideRecordsQuery,
      ...EXPORT,
      send: streamAs('text/csv', 'ride-records.csv'),
    },
    exportRideRecords,
  ),
];
