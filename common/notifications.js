/** What a user can mute. A muted topic still reaches the inbox. */
export const TOPICS = {
  rides: { title: 'Ride updates', subtitle: 'Requests, arrivals, cancellations and reports' },
  messages: { title: 'Ride messages', subtitle: 'From your driver or passenger' },
  reminders: { title: 'Expiry reminders', subtitle: 'Before and when a document expires' },
  reviews: { title: 'Review decisions', subtitle: 'On your identity and documents' },
  account: { title: 'Account and fleet', subtitle: 'Suspensions, roles and being set offline' },
};

const RIDE = { topic: 'rides', refreshes: [], opens: ({ rideId }) => ['Ride', { rideId }] };
const ACCOUNT = { topic: 'account', refreshes: ['/me', '/documents', '/vehicles', '/fleets'] };
const PAPER = { ...ACCOUNT, opens: ({ documentId }) => ['Document', { documentId }] };

/**
 * Every kind of notification.
 * - topic: which of the TOPICS mutes it, or null if nothing can
 * - icon, tone: its look in the inbox
 * - refreshes: the API paths that it puts out of date. A ride's own events carry its changes
 * - opens: gives, from its `data`, the `[screen, params]` that a tap leads to
 * - evidentOn: the screen that shows this news by itself, and so needs no toast
 */
export const NOTIFICATION_KINDS = {
  ride_request: { ...RIDE, icon: 'car-clock' },
  ride_update: { ...RIDE, icon: 'car', evidentOn: 'Ride' },
  ride_message: {
    ...RIDE,
    topic: 'messages',
    icon: 'message-text-outline',
    opens: ({ rideId }) => ['Messages', { rideId }],
    evidentOn: 'Messages',
  },
  ride_check: {
    ...RIDE,
    topic: null,
    icon: 'shield-alert-outline',
    tone: 'bad',
    opens: ({ rideId }) => ['Ride', { rideId, safety: true }],
    evidentOn: 'Ride',
  },
  report_closed: { ...RIDE, icon: 'flag-checkered', refreshes: ['/rides'] },
  document_reminder: { ...PAPER, topic: 'reminders', icon: 'calendar-clock', tone: 'warning' },
  document_expired: { ...PAPER, topic: 'reminders', icon: 'calendar-remove', tone: 'bad' },
  document_decision: { ...PAPER, topic: 'reviews', icon: 'file-document-outline' },
  identity_decision: {
    ...ACCOUNT,
    topic: 'reviews',
    icon: 'card-account-details-outline',
    opens: () => ['Identity'],
  },
  account: { ...ACCOUNT, icon: 'bell-outline' },
  offer: { ...ACCOUNT, icon: 'steering', refreshes: ['/me/offer', '/vehicles'] },
  // Only a notice to a member names the fleet. The others are for its operator.
  fleet: {
    ...ACCOUNT,
    icon: 'account-group-outline',
    opens: ({ fleetId }) => [fleetId ? 'MyFleets' : 'Roster'],
  },
};

/** Android's notification channels. A request's sound is a file that is built into the app. */
export const PUSH_CHANNELS = {
  general: { id: 'default', name: 'Rides and documents' },
  request: { id: 'ride_requests', name: 'Ride requests', sound: 'ride_request.wav' },
};
