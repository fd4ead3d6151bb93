import { rideRecordsQuery } from '#common/schemas/documents.js';
import { plateQuery } from '#common/schemas/driving.js';
import { pageQuery, reasonSchema } from '#common/schemas/fields.js';
import { auditQuery, decisionSchema, roleSchema, usersQuery } from '#common/schemas/staff.js';
import { changeRole, reinstateUser, suspendUser } from '../services/staff/administration.js';
import { listDeletionRequests } from '../services/accounts/deletion.js';
import { findUsers, listComments, listRidesOfUser, showUser } from '../services/staff/directory.js';
import { eraseUser } from '../services/accounts/erasure.js';
import { listAuditEntries } from '../services/staff/auditLog.js';
import { closeReport, listOpenReports, showReport } from '../services/staff/reports.js';
import { decide, revoke } from '../services/staff/decisions.js';
import { listReviews, showReview } from '../services/staff/reviewQueue.js';
import { listMyDecisions } from '../services/staff/pastDecisions.js';
import { exportRideRecords } from '../services/staff/rideRecords.js';
import { findPlate } from '../services/driving/plates.js';
import { listVehiclesOf } from '../services/driving/vehicles.js';
import { listSubmissionsOf } from '../services/verification/identitySubmissions.js';
import { listDocumentsOf } from '../services/verification/wallet.js';
import { EXPORT, get, put, streamAs } from './route.js';

const STAFF_LIST = { access: 'staff', query: pageQuery };
const CSV_EXPORT = { ...EXPORT, send: streamAs('text/csv', 'ride-records.csv') };

export const staffRoutes = [
  get('/reviews', STAFF_LIST, listReviews),
  get('/reviews/:id', { access: 'staff' }, showReview),
  put('/reviews/:id/decide', { access: 'staff', body: decisionSchema }, decide),
  put('/reviews/:id/revoke', { access: 'staff', body: reasonSchema }, revoke),
  get('/me/decisions', STAFF_LIST, listMyDecisions),
  get('/reports', STAFF_LIST, listOpenReports),
  get('/reports/:id', { access: 'staff' }, showReport),
  put('/reports/:id/close', { access: 'staff', body: reasonSchema }, closeReport),
  get('/deletion-requests', STAFF_LIST, listDeletionRequests),
  get('/users', { access: 'admin', query: usersQuery }, findUsers),
  get('/users/:id', { access: 'staff' }, showUser),
  get('/users/:id/verifications', STAFF_LIST, listSubmissionsOf),
  get('/users/:id/documents', STAFF_LIST, listDocumentsOf),
  get('/users/:id/vehicles', STAFF_LIST, listVehiclesOf),
  get('/users/:id/comments', STAFF_LIST, listComments),
  get('/users/:id/rides', { access: 'admin', query: pageQuery }, listRidesOfUser),
  put('/users/:id/role', { access: 'admin', body: roleSchema }, changeRole),
  put('/users/:id/suspend', { access: 'admin', body: reasonSchema }, suspendUser),
  put('/users/:id/reinstate', { access: 'admin', body: reasonSchema }, reinstateUser),
  put('/users/:id/erase', { access: 'admin', body: reasonSchema }, eraseUser),
  get('/audit-entries', { access: 'admin', query: auditQuery }, listAuditEntries),
  get('/plates', { access: 'admin', query: plateQuery }, findPlate),
  get(
    '/ride-records',
    { access: 'admin', query: rideRecordsQuery, ...CSV_EXPORT },
    exportRideRecords,
  ),
];
