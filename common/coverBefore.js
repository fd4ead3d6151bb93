import { isVerified } from './accounts.js';
import { REQUIRED_TYPES } from './documents.js';

const ofType = (documents, type) => documents.filter((document) => document.type === type);

/** The last of the approved documents that run on unbroken from `instant`, or null. */
export function lastInRun(documents, instant) {
  const approved = documents
    .filter((document) => document.status === 'valid')
    .sort((one, other) => one.startsAt - other.startsAt);
  let last = null;
  for (const document of approved) {
    const reached = last?.endsAt ?? instant;
    if (document.startsAt <= reached && document.endsAt > reached) last = document;
  }
  return last;
}

/** Whether licence and insurance both hold at `now`, and the document whose end ends that. */
export function coverAt(documents, now) {
  const runs = REQUIRED_TYPES.map((type) => lastInRun(ofType(documents, type), now));
  const missing = REQUIRED_TYPES.filter((type, index) => !runs[index]);
  const limit = missing.length ? null : runs.sort((one, other) => one.endsAt - other.endsAt)[0];
  return { covered: Boolean(limit), missing, limit };
}

const everCounted = ({ approvedAt, archivedAt, startsAt }, now) =>
  Boolean(approvedAt) && startsAt <= (archivedAt ?? now);

/** Required types that were covered once and are not now. */
export const lapsedTypes = (documents, now) =>
  coverAt(documents, now).missing.filter((type) =>
    ofType(documents, type).some((document) => everCounted(document, now)),
  );

/** Documents that can stand in for one another: the same type, for the same vehicle. */
export const seriesOf = (document, documents) =>
  ofType(documents, document.type).filter((other) => other.vehicleId === document.vehicleId);

/** Whether an approved renewal takes over from this document with no gap. */
export function isRenewed(document, documents) {
  // "Other" covers unrelated papers, so only one from the same issuer renews it.
  const renewals = seriesOf(document, documents).filter(
    (other) => document.type !== 'other' || other.issuer === document.issuer,
  );
  return Boolean(lastInRun(renewals, document.endsAt));
}

/** What going online needs, in the order that it is asked for. */
export function onlineChecklist({ user, cover, hasVehicle }) {
  return [
    { item: 'identity', met: isVerified(user), message: 'Identity verification required' },
    { item: 'licence', met: !cover.missing.includes('licence'), message: 'Licence required' },
    { item: 'insurance', met: !cover.missing.includes('insurance'), message: 'Insurance required' },
    { item: 'vehicle', met: hasVehicle, message: 'Vehicle required' },
  ];
}
