import { parsePoint } from '#common/geo.js';
import { MAX_SEATS } from '#common/limits.js';
import { pointTextMessage } from '#common/schemas/fields.js';
import { isSamePlace, SAME_PLACE_MESSAGE } from '#common/schemas/rides.js';
import { invalidField } from '../errors.js';

function requirePoint(query, name) {
  const point = parsePoint(query[name]);
  if (point) return point;
  throw invalidField(name, pointTextMessage(name));
}

/** Read by hand: this is the busiest query string, and a yup schema would slow it. */
export function offersQuery(query) {
  const pickup = requirePoint(query, 'pickup');
  const dropoff = requirePoint(query, 'dropoff');
  if (isSamePlace(pickup, dropoff)) throw invalidField('dropoff', SAME_PLACE_MESSAGE);
  const seats = Number(query.seats || 1);
  if (!Number.isInteger(seats) || seats < 1 || seats > MAX_SEATS) {
    throw invalidField('seats', `Seats must be a whole number from 1 to ${MAX_SEATS}.`);
  }
  return { pickup, dropoff, seats };
}
