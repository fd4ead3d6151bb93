import { rideRecordsQuery } from '#common/schemas/documents.js';
import { plateQuery } from '#common/schemas/driving.js';
import { pageQuery, reasonSchema } from '#common/schemas/fields.js';
import {
  auditQuery,
  contactMoveSchema,
  decisionSchema,
  reportsQuery,
  roleSchema,
  usersQuery,
} from '#common/schemas/staff.js';
import {
  changeRole,
  reinstateUser,
  showAccount,
  suspendUser,
} from '../services/staff/administration.js';
import { listDeletionRequests } from '../services/accounts/deletion.js';
import { findUsers, listComments, listRidesOfUser, showUser } from '../services/staff/directory.js';
import { eraseUser } from '../services/accounts/erasure.js';
import { showReportStatus } from '../services/rides/reporting.js';
import { listAuditEntries } from '../services/staff/auditLog.js';
import { closeReport, listReports, showReport } from '../services/staff/reports.js';
import { moveContact } from '../services/staff/contactMove.js';
import { decide, revoke, showVerdict } from '../services/staff/decisions.js';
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

const ACCOUNT_CHANGE = { access: 'admin', body: reasonSchema, onRepeat: showAccount };

export const staffRoutes = [
  get('/reviews', STAFF_LIST, listReviews),
  get('/reviews/:id', { access: 'staff' }, showReview),
  put(
    '/reviews/:id/decide',
    { access: 'staff', body: decisionSchema, onRepeat: showVerdict },
    decide,
  ),
  put(
    '/reviews/:id/revoke',
    { access: 'staff', body: reasonSchema, onRepeat: showVerdict },
    revoke,
  ),
  get('/me/decisions', STAFF_LIST, listMyDecisions),
  get('/reports', { access: 'staff', query: reportsQuery }, listReports),
  get('/reports/:id', { access: 'staff' }, showReport),
  put(
    '/reports/:id/close',
    { access: 'staff', body: reasonSchema, onRepeat: showReportStatus },
    closeReport,
  ),
  get('/deletion-requests', STAFF_LIST, listDeletionRequests),
  get('/users', { access: 'admin', query: usersQuery }, findUsers),
  get('/users/:id', { access: 'staff' }, showUser),
  get('/users/:id/verifications', STAFF_LIST, listSubmissionsOf),
  get('/users/:id/documents', STAFF_LIST, listDocumentsOf),
  get('/users/:id/vehicles', STAFF_LIST, listVehiclesOf),
  get('/users/:id/comments', STAFF_LIST, listComments),
  get('/users/:id/rides', { access: 'admin', query: pageQuery }, listRidesOfUser),
  put('/users/:id/role', { ...ACCOUNT_CHANGE, body: roleSchema }, changeRole),
  put('/users/:id/contact', { ...ACCOUNT_CHANGE, body: contactMoveSchema }, moveContact),
  put('/users/:id/suspend', ACCOUNT_CHANGE, suspendUser),
  put('/users/:id/reinstate', ACCOUNT_CHANGE, reinstateUser),
  put('/users/:id/erase', ACCOUNT_CHANGE, eraseUser),
  get('/audit-entries', { access: 'admin', query: auditQuery }, listAuditEntries),
  get('/plates', { access: 'admin', query: plateQuery }, findPlate),
  get(
    '/ride-records',
    { access: 'admin', query: rideRecordsQuery, ...CSV_EXPORT },
    exportRideRecords,
  ),
];
