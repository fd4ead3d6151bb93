import { greatCircleKm } from '../geo.js';
import { MAX_SEATS, MAX_TRIP_KM, MIN_TRIP_KM, PIN_DIGITS } from '../limits.js';
import { MAX_STARS, RATING_TAGS } from '../rating.js';
import { REPORT_KINDS } from '../reports.js';
import {
  addressText,
  amount,
  choice,
  code,
  digits,
  flag,
  form,
  id,
  listOf,
  pageFields,
  paragraph,
  point,
  pointText,
  pointTextMessage,
  wholeNumber,
} from './fields.js';

/** Why nobody can book this trip, or null. */
export function tripProblem(pickup, dropoff) {
  const km = greatCircleKm(pickup, dropoff);
  if (km < MIN_TRIP_KM) return 'The pickup and the drop-off are the same place.';
  return km > MAX_TRIP_KM
    ? `A trip can be at most ${MAX_TRIP_KM} km in a straight line. Check the pickup and the drop-off.`
    : null;
}

const endOfTrip = (field) =>
  field.test('trip', (dropoff, { parent, createError }) => {
    const message = dropoff && parent.pickup && tripProblem(parent.pickup, dropoff);
    return !message || createError({ message });
  });

const requiredPoint = (name) => pointText(name).required(pointTextMessage(name));

export const offersQuery = form({
  pickup: requiredPoint('pickup'),
  dropoff: endOfTrip(requiredPoint('dropoff')),
  seats: wholeNumber('Seats', 1, MAX_SEATS).default(1),
  sort: choice('Sort', ['nearest', 'cheapest', 'score']).default('nearest'),
});

const place = (label) => point(label, { addressText: addressText() }).required();

export const noteSchema = form({ note: paragraph('Note') });

export const bookingSchema = noteSchema.shape({
  offerId: id('Offer').required(),
  pickup: place('Pickup'),
  dropoff: endOfTrip(place('Drop-off')),
  expectedFare: amount('Expected fare', { max: 10_000_000 }).required(),
  expectedCurrency: code('Expected currency'),
  requirePin: flag('Require PIN'),
});

/** `reason` is a reason code, or the person's own words. */
export const stepSchema = noteSchema.shape({
  pin: digits('PIN', PIN_DIGITS),
  reason: paragraph('Reason'),
});

export const messageSchema = form({
  text: paragraph('Message').required(),
  clientId: id('Client id'),
});

export const reportSchema = form({
  kind: choice('Kind', Object.keys(REPORT_KINDS)).required(),
  text: paragraph('Description').required('Say what happened.'),
  asMessage: flag('As a message'),
});

export const portraitSchema = form({ show: flag('Show').required() });

export const ratingSchema = form({
  rating: wholeNumber('Rating', 1, MAX_STARS).required(),
  tags: listOf('Tags', choice('Tag', Object.keys(RATING_TAGS))),
  comment: paragraph('Comment'),
});

export const ridesQuery = form({
  ...pageFields,
  role: choice('Role', ['passenger', 'driver']),
  live: flag('Live'),
  status: choice('Status', ['completed', 'not_completed']),
});

export const trustedDriversQuery = form({ ...pageFields, pickup: pointText('pickup') });
