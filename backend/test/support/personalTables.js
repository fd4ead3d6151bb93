const deleted = (exportedAs) => ({ exportedAs });
const blanked = (exportedAs) => ({ exportedAs, keepsBareId: true });

/**
 * For each table with personal data: the part of the export that shows it or what it is derived
 * from, and whether erasure deletes a person's rows or leaves them under a bare id.
 */
export const PERSONAL_TABLES = {
  audit_entries: blanked('auditEntries'),
  deletion_requests: deleted('user'),
  devices: deleted('devices'),
  document_events: blanked('documentEvents'),
  documents: blanked('documents'),
  driver_marks: deleted('driverMarks'),
  files: deleted('documents'),
  fleet_members: deleted('invitesReceived'),
  fleets: blanked('fleets'),
  item_checks: deleted('checks'),
  item_hashes: deleted('checks'),
  notifications: blanked('notifications'),
  operator_reasons: deleted('auditEntries'),
  outbox: deleted('notifications'),
  passenger_blocks: deleted('blockedPassengers'),
  photo_patches: deleted('checks'),
  plate_holds: deleted('offer'),
  portraits: deleted('portrait'),
  reminder_times: deleted('documents'),
  reminders_sent: blanked('reminders'),
  request_keys: deleted('sessions'),
  review_items: deleted('documents'),
  ride_covers: blanked('rides'),
  ride_events: blanked('rides'),
  ride_messages: deleted('messages'),
  ride_offers: deleted('offer'),
  ride_reports: blanked('reports'),
  rides: blanked('rides'),
  saved_places: deleted('savedPlaces'),
  sessions: deleted('sessions'),
  sign_in_codes: deleted('user'),
  standings: deleted('offer'),
  trust_scores: blanked('summary'),
  users: blanked('user'),
  vehicles: blanked('vehicles'),
  verification_events: blanked('verificationEvents'),
  verifications: blanked('verifications'),
};

/** Maps, bookkeeping, and counters and relayed events that expire by themselves. */
export const SHARED_TABLES = [
  'imported_places',
  'key_fingerprints',
  'map_shapes',
  'migrations',
  'place_words',
  'rate_limits',
  'socket_io_attachments',
];
