import {
  presentDocument,
  presentDocumentEvent,
  presentVerificationEvent,
} from '../../presenters/documents.js';
import { presentVehicle } from '../../presenters/drivers.js';
import { presentFleet, presentMember, presentMembership } from '../../presenters/fleets.js';
import { presentReport } from '../../presenters/reports.js';
import { presentMessage, presentRide } from '../../presenters/rides.js';
import { inBatches } from '../../database/paging.js';
import { findRow, ownRows, pick } from '../../database/rows.js';
import { checksOf } from '../verification/checkQueue.js';
import { openSubmission } from '../cover/identities.js';
import { showMyOffer } from '../driving/goingOnline.js';
import { showDriverSummary } from '../driving/summary.js';
import { showMyTrustScore } from '../driving/trustBreakdown.js';
import { membershipsOf, rosterRows } from '../fleets/members.js';
import { inboxOf, presentNotification } from '../notices/inbox.js';
import { presentSavedPlace } from '../places/saved.js';
import { readPortrait } from '../verification/portrait.js';
import { showMe } from './profile.js';
import { rideDetails } from '../rides/records.js';
import { auditEntries, presentAuditEntry } from '../staff/auditLog.js';

const only =
  (...fields) =>
  (row) =>
    pick(row, fields);

const ofOwnDocuments = (unit, table) =>
  unit.db
    .selectFrom(table)
    .selectAll()
    .where('documentId', 'in', ownRows(unit, 'documents', 'ownerId').select('id'));

/** The parts that are small enough to hold at once. */
const readOverview = async (unit) => ({
  exportedAt: unit.now,
  user: await showMe(unit),
  portrait: (await readPortrait(unit, unit.user.id))?.toString('base64') ?? null,
  offer: await showMyOffer(unit),
  trustScore: await showMyTrustScore(unit),
  summary: await showDriverSummary(unit),
  checks: await checksOf(unit, unit.user.id),
  reminders: await ofOwnDocuments(unit, 'remindersSent').execute(),
  sessions: await ownRows(unit, 'sessions', 'userId').select('expiresAt').execute(),
  devices: await ownRows(unit, 'devices', 'userId').select(['platform', 'createdAt']).execute(),
});

/** The parts that grow with use: for each, its presenter and then its queries. */
function listsOf(unit, { id, contact, timeZone }) {
  const { now } = unit;
  const mine = (table, column) => ownRows(unit, table, column).selectAll();
  const fleetIds = ownRows(unit, 'fleets', 'operatorId').select('id');

  return {
    verifications: [(row) => openSubmission(unit, row), mine('verifications', 'userId')],
    verificationEvents: [presentVerificationEvent, mine('verificationEvents', 'userId')],
    documents: [(row) => presentDocument(row, now, timeZone), mine('documents', 'ownerId')],
    documentEvents: [presentDocumentEvent, ofOwnDocuments(unit, 'documentEvents')],
    vehicles: [presentVehicle, mine('vehicles', 'ownerId')],
    rides: [
      (ride) => presentRide(ride, id, now),
      rideDetails(unit).where('rides.passengerId', '=', id),
      rideDetails(unit).where('rides.driverId', '=', id),
    ],
    messages: [presentMessage, mine('rideMessages', 'senderId')],
    reports: [presentReport, mine('rideReports', 'reporterId')],
    savedPlaces: [presentSavedPlace, mine('savedPlaces', 'userId')],
    driverMarks: [only('driverId', 'mark', 'createdAt'), mine('driverMarks', 'passengerId')],
    blockedPassengers: [only('passengerId', 'createdAt'), mine('passengerBlocks', 'driverId')],
    fleets: [presentFleet, mine('fleets', 'operatorId')],
    memberships: [presentMembership, membershipsOf(unit, id)],
    invitesSent: [presentMember, rosterRows(unit).where('fleetId', 'in', fleetIds)],
    invitesReceived: [presentMembership, rosterRows(unit).where('contact', '=', contact)],
    notifications: [presentNotification, inboxOf(unit)],
    auditEntries: [
      presentAuditEntry,
      auditEntries(unit).where('subjectId', '=', id),
      auditEntries(unit)
        .where('actorId', '=', id)
        .where('subjectId', 'is distinct from', id)
        .where('targetType', 'in', ['fleet_invite', 'fleet_member']),
    ],
  };
}

async function* jsonItems({ db }, [present, ...queries]) {
  let comma = '';
  for (const query of queries) {
    for await (const rows of inBatches(db.selectFrom(query.as('listed')).selectAll())) {
      yield comma + rows.map((row) => JSON.stringify(present(row))).join(',');
      comma = ',';
    }
  }
}

/** Everything held about the caller, as JSON in pieces. Photos are named by their keys in /files. */
export async function* streamMyData(unit) {
  const user = await findRow(unit.db, 'users', unit.user.id);
  const overview = JSON.stringify({ data: await readOverview(unit) });
  yield overview.slice(0, -'}}'.length);
  for (const [name, list] of Object.entries(listsOf(unit, user))) {
    yield `,"${name}":[`;
    yield* jsonItems(unit, list);
    yield ']';
  }
  yield '}}';
}
