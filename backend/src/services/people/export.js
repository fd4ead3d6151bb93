import {
  presentDocument,
  presentDocumentEvent,
  presentVerificationEvent,
} from '../../presenters/documents.js';
import { presentVehicle } from '../../presenters/drivers.js';
import { presentFleet, presentMembership } from '../../presenters/fleets.js';
import { presentMessage, presentRide } from '../../presenters/rides.js';
import { isAnyOf, pick } from '../../database/rows.js';
import { showMyOffer } from '../drivers/offer.js';
import { showMyTrustScore } from '../trust/records.js';
import { membershipsOf } from '../fleets/members.js';
import { openSubmission } from '../identity/submissions.js';
import { presentNotification } from '../notifications.js';
import { presentSavedPlace } from '../places/saved.js';
import { rideDetails } from '../rides/records.js';
import { showMe } from '../profile/profile.js';

/** Everything held about the caller. Images are named by key, and stream from /files. */
export async function exportMyData(unit) {
  const { db, user, now } = unit;
  const all = async (query, present) => (await query.execute()).map(present);
  const mine = (table, column, present) =>
    all(db.selectFrom(table).selectAll().where(column, '=', user.id), present);

  const documents = await mine('documents', 'ownerId', (row) =>
    presentDocument(row, now, user.timeZone),
  );
  const documentEvents = db
    .selectFrom('documentEvents')
    .selectAll()
    .where(
      isAnyOf(
        'documentId',
        documents.map(({ id }) => id),
      ),
    );

  return {
    exportedAt: now,
    user: await showMe(unit),
    verifications: await mine('verifications', 'userId', (row) => openSubmission(unit, row)),
    verificationEvents: await mine('verificationEvents', 'userId', presentVerificationEvent),
    documents,
    documentEvents: await all(documentEvents.orderBy('seq'), presentDocumentEvent),
    vehicles: await mine('vehicles', 'ownerId', presentVehicle),
    offer: await showMyOffer(unit),
    trustScore: await showMyTrustScore(unit),
    rides: await all(
      rideDetails(unit)
        .where((eb) => eb.or({ 'rides.passengerId': user.id, 'rides.driverId': user.id }))
        .orderBy('rides.seq'),
      (ride) => ({
        ...presentRide(ride, user.id),
        ...(ride.passengerId === user.id && { ratingComment: ride.ratingComment }),
      }),
    ),
    messages: await mine('rideMessages', 'senderId', presentMessage),
    savedPlaces: await mine('savedPlaces', 'userId', presentSavedPlace),
    driverMarks: await mine('driverMarks', 'passengerId', (row) =>
      pick(row, ['driverId', 'mark', 'createdAt']),
    ),
    fleets: await mine('fleets', 'operatorId', presentFleet),
    memberships: await all(membershipsOf(unit, user.id), presentMembership),
    notifications: await mine('notifications', 'userId', presentNotification),
    devices: await mine('devices', 'userId', (row) => pick(row, ['platform', 'createdAt'])),
    auditEntries: await mine('auditEntries', 'subjectId', (row) =>
      pick(row, ['action', 'targetType', 'targetId', 'reason', 'before', 'after', 'createdAt']),
    ),
  };
}
