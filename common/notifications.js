import { DAY_MS, MINUTE_MS } from './limits.js';

export const SERVICE_NAME = 'Driver Verification Ride';

const topic = (title, subtitle, icon) => ({ title, subtitle, icon });

/** What a user can mute. A muted topic still reaches the inbox. */
export const TOPICS = {
  rides: topic('Ride updates', 'Requests, arrivals, cancellations and reports', 'car-outline'),
  messages: topic('Ride messages', 'From your driver or passenger', 'message-text-outline'),
  reminders: topic('Expiry reminders', 'Before and when a document expires', 'calendar-clock'),
  reviews: topic('Review decisions', 'On your identity and documents', 'gavel'),
  account: topic('Account and fleet', 'Suspensions, roles and fleet news', 'account-group-outline'),
  staff: topic('Staff work', 'Once a day, what has waited over a day', 'clipboard-check'),
};

const YEAR_MS = 365 * DAY_MS;

const RIDE = {
  topic: 'rides',
  keptMs: 30 * DAY_MS,
  refreshes: [],
  opens: ({ rideId }) => ['Ride', { rideId }],
};
const ACCOUNT = {
  topic: 'account',
  keptMs: YEAR_MS,
  refreshes: ['/me', '/documents', '/vehicles', '/fleets'],
};
const PAPER = { ...ACCOUNT, opens: ({ documentId }) => ['Document', { documentId }] };
const FLEET = { ...ACCOUNT, icon: 'account-group-outline' };
const STAFF = { topic: null, keptMs: YEAR_MS, refreshes: ['/waiting', '/reviews', '/reports'] };

/**
 * Every kind of notification.
 * - topic: which of the TOPICS mutes it, or null if nothing can
 * - keptMs: how long it stays in the inbox
 * - subject: what a mail or text says of it. With none, it is only pushed
 * - urgent: it goes ahead of a backlog, and is texted even beside a push or past the day's limit
 * - quietForMs: after one is sent to a person, further ones only reach their inbox for this long
 * - icon, tone: its look in the inbox
 * - refreshes: the API paths that it puts out of date. A ride's own events carry its changes
 * - opens: gives, from its `data`, the `[screen, params]` that a tap leads to
 * - evidentOn: the screen that shows this news by itself, and so needs no toast
 * - followsRide: the app announces it from the ride itself, on any screen, so it needs none either
 */
export const NOTIFICATION_KINDS = {
  ride_request: { ...RIDE, urgent: true, icon: 'car-clock', followsRide: true },
  ride_update: { ...RIDE, icon: 'car', followsRide: true },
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
    urgent: true,
    icon: 'shield-alert-outline',
    tone: 'bad',
    opens: ({ rideId }) => ['Ride', { rideId, safety: true }],
  },
  report_closed: {
    ...RIDE,
    keptMs: YEAR_MS,
    subject: 'Your report has an answer',
    icon: 'flag-checkered',
    refreshes: ['/rides'],
    opens: ({ rideId }) => ['Answers', { rideId }],
  },
  document_reminder: {
    ...PAPER,
    topic: 'reminders',
    subject: 'A document expires soon',
    icon: 'calendar-clock',
    tone: 'warning',
  },
  document_expired: {
    ...PAPER,
    topic: 'reminders',
    subject: 'A document has expired',
    icon: 'calendar-remove',
    tone: 'bad',
  },
  document_decision: {
    ...PAPER,
    topic: 'reviews',
    subject: 'There is a decision on your documents',
    icon: 'file-document-outline',
  },
  identity_decision: {
    ...ACCOUNT,
    topic: 'reviews',
    subject: 'There is a decision on your identity',
    icon: 'card-account-details-outline',
    opens: () => ['Identity'],
  },
  account: { ...ACCOUNT, icon: 'bell-outline', refreshes: ['/me'] },
  offer: { ...ACCOUNT, icon: 'steering', refreshes: ['/me/offer', '/vehicles'] },
  // Only a notice to a member names the fleet. The others are for its operator.
  fleet: { ...FLEET, opens: ({ fleetId }) => [fleetId ? 'MyFleets' : 'Roster'] },
  fleet_cover: {
    ...FLEET,
    subject: 'Your cover in a fleet car has changed',
    opens: () => ['Drive'],
  },
  fleet_invite: { ...FLEET, opens: ({ inviteCode }) => ['JoinFleet', { code: inviteCode }] },
  safety_report: {
    ...STAFF,
    subject: 'A safety report needs attention now',
    urgent: true,
    quietForMs: 5 * MINUTE_MS,
    icon: 'shield-alert-outline',
    tone: 'bad',
    opens: ({ reportId }) => ['Report', { reportId }],
  },
  review_warning: {
    ...STAFF,
    subject: 'A document that you approved needs another look',
    icon: 'file-alert-outline',
    tone: 'warning',
    opens: ({ reviewId }) => ['Review', { reviewId }],
  },
  work_waiting: {
    ...STAFF,
    topic: 'staff',
    subject: 'Work has been waiting for over a day',
    icon: 'clipboard-check',
    opens: ({ tab = 'Queue' }) => [tab],
  },
};

/** Android's notification channels. A request's sound is a file that is built into the app. */
export const PUSH_CHANNELS = {
  general: { id: 'default', name: 'Rides and documents' },
  request: { id: 'ride_request_alarms', name: 'Ride requests', sound: 'ride_request.wav' },
};
