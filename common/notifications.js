/** What a user can silence. A silenced topic still reaches the inbox. */
export const PUSH_TOPICS = {
  rides: { label: 'Ride updates', kinds: ['ride_request', 'ride_update', 'report_closed'] },
  messages: { label: 'Ride messages', kinds: ['ride_message'] },
  reminders: { label: 'Expiry reminders', kinds: ['document_reminder', 'document_expired'] },
  reviews: { label: 'Review decisions', kinds: ['identity_decision', 'document_decision'] },
  account: { label: 'Account and fleet', kinds: ['account', 'offer', 'fleet'] },
};

export const wantsPush = (mutedTopics, kind) =>
  !mutedTopics.some((topic) => PUSH_TOPICS[topic].kinds.includes(kind));

/** Android's notification channels. A request's sound is a file that is built into the app. */
export const PUSH_CHANNELS = {
  general: { id: 'default', name: 'Rides and documents' },
  request: { id: 'ride_requests', name: 'Ride requests', sound: 'ride_request.wav' },
};
