import { greatCircleKm } from '../geo.js';
import { MIN_TRIP_KM } from '../limits.js';
import { MAX_STARS, RATING_TAGS } from '../rating.js';
import {
  addressText,
  amount,
  choice,
  code,
  flag,
  form,
  id,
  listOf,
  pageFields,
  paragraph,
  point,
  pointText,
  rule,
  wholeNumber,
} from './fields.js';

export const SAME_PLACE_MESSAGE = 'The pickup and the drop-off are the same place.';

export const isSamePlace = (pickup, dropoff) => greatCircleKm(pickup, dropoff) < MIN_TRIP_KM;

const place = (label) => point(label, { addressText: addressText() }).required();

export const noteSchema = form({ note: paragraph('Note') });

export const bookingSchema = noteSchema.shape({
  offerId: id('Offer').required(),
  pickup: place('Pickup'),
  dropoff: rule(
    place('Drop-off'),
    SAME_PLACE_MESSAGE,
    (dropoff, { parent }) => !parent.pickup || !isSamePlace(parent.pickup, dropoff),
  ),
  expectedFare: amount('Expected fare', { max: 10_000_000 }).required(),
  expectedCurrency: code('Expected currency'),
  requirePin: flag('Require PIN'),
});

/** `reason` is a reason code, or the person's own words. */
export const stepSchema = noteSchema.shape({ pin: code('PIN'), reason: paragraph('Reason') });

export const messageSchema = form({ text: paragraph('Message').required() });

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
