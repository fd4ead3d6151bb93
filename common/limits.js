export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Input
export const MAX_JSON_KB = 100;
export const MAX_IMAGE_MB = 10;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MB * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 60;
export const MAX_DOCUMENT_IMAGES = 4;
export const MAX_TEXT_LENGTH = 500;
export const MIN_REASON_LENGTH = 10;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_SAVED_PLACES = 100;
export const MAX_PAGE_SIZE = 100;
export const DEFAULT_PAGE_SIZE = 50;

// Accounts
export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_TRIES = 5;
export const CODES_PER_CONTACT_AND_ADDRESS = { count: 5, windowMs: 15 * MINUTE_MS };
export const CODES_PER_CONTACT = { count: 20, windowMs: HOUR_MS };
export const CODES_PER_ADDRESS_WINDOW_MS = 15 * MINUTE_MS;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;
export const MIN_AGE = 18;
export const DELETION_DUE_MONTHS = 1;

// Documents
export const REMINDER_THRESHOLDS = [30, 14, 7, 1];
export const REMINDER_HOUR = 8;
export const EXPIRING_DAYS = 30;

// Offers
export const OFFER_RADIUS_KM = 10;
export const MAX_OFFERS = 20;
export const OFFERS_COMPARED = 500;
export const MAX_SEATS = 16;
export const OFFER_SILENCE_MS = 120 * SECOND_MS;
export const OFFLINE_SILENCE_MS = 30 * MINUTE_MS;
export const LOCATION_TIMEOUT_MS = 8 * SECOND_MS;

// Rides
export const MIN_TRIP_KM = 0.02;
export const LONG_TRIP_KM = 100;
export const MAX_TRIP_KM = 500;
export const ANSWER_WINDOW_MS = 60 * SECOND_MS;
export const STALLED_RIDE_MS = 2 * HOUR_MS;
export const LONGEST_RIDE_MS = 12 * HOUR_MS;
export const PIN_DIGITS = 4;
export const PIN_TRIES = 5;
export const NO_SHOW_WAIT_MS = 5 * MINUTE_MS;
export const NO_SHOW_RADIUS_KM = 0.3;
export const POSITION_GOOD_FOR_MS = 120 * SECOND_MS;
export const ARRIVAL_RADIUS_KM = 0.5;
export const OFF_ITS_WAY = { timesTheTrip: 1.5, plusKm: 3 };
export const FAR_FROM_DROPOFF_KM = 1;
export const FOLLOW_LINK_AFTER_END_MS = HOUR_MS;
export const REPORT_WINDOW_MS = 30 * DAY_MS;
export const LOST_ITEM_MESSAGES_MS = 24 * HOUR_MS;

// Fleets
export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const INVITE_GUESSES = { count: 10, windowMs: 15 * MINUTE_MS };
export const INVITES_PER_OPERATOR = { count: 200, windowMs: HOUR_MS };
export const OPERATOR_WARNING_DAYS = 14;

// Notices
export const TEXTED_NOTICES = { what: 'notices by text', count: 10, windowMs: DAY_MS };
export const OVERDUE_WORK_MS = DAY_MS;
export const URGENT_RENEWAL_DAYS = 3;

// What one account may use
export const REQUESTS_AT_ONCE = { running: 20, waiting: 100 };
export const REQUEST_WAIT_MS = 5 * SECOND_MS;
export const PLACE_SEARCHES_AT_ONCE = 2;
export const CHANGES_PER_MINUTE = 120;
export const CHANGES_PER_DAY = 2000;
export const PHOTO_MB_PER_DAY = 200;
/** How long a form waits for its photos to be read. */
export const READING_MS = 20 * SECOND_MS;
export const DOCUMENTS_PER_DAY = 40;
export const DOCUMENTS_PER_DAY_PER_FLEET_VEHICLE = 5;
export const IDENTITY_SUBMISSIONS_PER_DAY = 5;
export const DROPPED_REQUESTS_PER_DRIVER = { count: 5, windowMs: 10 * MINUTE_MS };
export const DROPPED_REQUESTS_IN_ALL = { count: 30, windowMs: 10 * MINUTE_MS };
export const MESSAGES_PER_MINUTE = 30;
export const EXPORTS_PER_HOUR = 10;
export const MAX_OWN_VEHICLES = 20;
export const MAX_FLEET_VEHICLES = 2000;
export const MAX_FLEETS = 10;
export const MAX_SESSIONS = 20;
export const MAX_SOCKETS = 20;
