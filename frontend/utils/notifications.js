// A fleet notice names its fleet when it is for a member; otherwise it is for the operator.
const SCREENS_BY_KIND = { identity_decision: 'Identity', fleet: 'Roster' };

/** The `[screen, params]` that a notification is about, or null if it is only news. */
export function destinationOf({ kind, data }) {
  if (data?.rideId) return [kind === 'ride_message' ? 'Messages' : 'Ride', { rideId: data.rideId }];
  if (data?.documentId) return ['Document', { documentId: data.documentId }];
  if (data?.fleetId) return ['MyFleets'];
  return SCREENS_BY_KIND[kind] ? [SCREENS_BY_KIND[kind]] : null;
}
