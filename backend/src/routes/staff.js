import { pageQuery, reasonSchema } from '#common/schemas/fields.js';
import { auditQuery, decisionSchema, roleSchema, usersQuery } from '#common/schemas/staff.js';
import { changeRole, reinstateUser, suspendUser } from '../services/staff/administration.js';
import { listDeletionRequests } from '../services/accounts/deletion.js';
import { findUsers, listComments, listRidesOfUser, showUser } from '../services/staff/directory.js';
import { eraseUser } from '../services/accounts/erasure.js';
import { listAuditEntries } from '../services/staff/auditLog.js';
import { closeReport, listOpenReports, showReport } from '../services/staff/reports.js';
import { decide } from '../services/staff/decisions.js';
import { listReviews, showReview } from '../services/staff/reviewQueue.js';
import { get, put } from './route.js';

export const staffRoutes = [
  get('/reviews', { access: 'staff', query: pageQuery }, listReviews),
  get('/reviews/:id', { access: 'staff' }, showReview),
  put('/reviews/:id/decide', { access: 'staff', body: decisionSchema }, decide),
  get('/reports', { access: 'staff', query: pageQuery }, listOpenReports),
  get('/reports/:id', { access: 'staff' }, showReport),
  put('/reports/:id/close', { access: 'staff', body: reasonSchema }, closeReport),
  get('/deletion-requests', { access: 'staff', query: pageQuery }, listDeletionRequests),
  get('/users', { access: 'admin', query: usersQuery }, findUsers),
  get('/users/:id', { access: 'staff' }, showUser),
  get('/users/:id/comments', { access: 'staff', query: pageQuery }, listComments),
  get('/users/:id/rides', { access: 'admin', query: pageQuery }, listRidesOfUser),
  put('/users/:id/role', { access: 'admin', body: roleSchema }, changeRole),
  put('/users/:id/suspend', { access: 'admin', body: reasonSchema }, suspendUser),
  put('/users/:id/reinstate', { access: 'admin', body: reasonSchema }, reinstateUser),
  put('/users/:id/erase', { access: 'admin', body: reasonSchema }, eraseUser),
  get('/audit-entries', { access: 'admin', query: auditQuery }, listAuditEntries),
];
