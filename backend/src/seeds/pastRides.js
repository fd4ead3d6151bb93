import { estimateFare } from '#common/fare.js';
import { greatCircleKm, travelMinutes } from '#common/geo.js';
import { MINUTE_MS, SECOND_MS } from '#common/limits.js';
import { DRIVER, PASSENGER } from './cast.js';
import { PLACES } from './london.js';

const rated = (rating, tags, comment) => ({ review: { rating, tags, comment } });
const cancelled = (cancelledBy, reason) => ({ cancelledBy, reason });

/** Oldest first: days ago, passenger, driver, from, to, and how it ended. */
export const PAST_RIDES = [
  [27, PASSENGER, 'Amira', 'home', 'work', rated(5, ['friendly', 'on_time'])],
  [26, 'Oliver', DRIVER, 'waterloo', 'barbican', rated(5, ['safe_driving', 'clean_car'])],
  [25, 'Mei', 'Ben', 'paddington', 'borough', rated(5, ['clean_car'])],
  [24, 'Hugo', 'Amira', 'camden', 'coventGarden', rated(5, ['good_route'])],
  [22, 'Mei', DRIVER, 'kingsCross', 'museum', rated(5, ['friendly', 'good_route'])],
  [21, 'Oliver', 'Kofi', 'battersea', 'piccadilly', rated(3, ['late'], 'Ten minutes late.')],
  [20, 'Oliver', 'Amira', 'borough', 'camden', rated(5, ['safe_driving'])],
  [19, PASSENGER, 'Chloe', 'home', 'paddington', rated(4, ['safe_driving'])],
  [18, 'Mei', DRIVER, 'piccadilly', 'battersea', cancelled('driver', 'vehicle_problem')],
  [17, 'Mei', 'Ben', 'piccadilly', 'battersea', rated(5, ['clean_car', 'on_time'])],
  [16, 'Mei', 'Amira', 'museum', 'waterloo', rated(5, ['friendly'])],
  [15, PASSENGER, DRIVER, 'work', 'gym', rated(5, ['friendly', 'safe_driving'])],
  [14, 'Mei', 'Marta', 'barbican', 'paddington', rated(5, ['on_time'])],
  [13, 'Oliver', 'Chloe', 'waterloo', 'camden', rated(5, ['friendly'])],
  [12, PASSENGER, 'Kofi', 'gym', 'home', cancelled('driver', 'cannot_reach')],
  [12, PASSENGER, 'Amira', 'gym', 'home', rated(5, ['on_time'], 'Came at short notice.')],
  [10, 'Oliver', DRIVER, 'coventGarden', 'camden', rated(4, ['good_route'])],
  [9, 'Oliver', 'Ben', 'kingsCross', 'borough', rated(5, ['safe_driving'])],
  [8, 'Hugo', 'Marta', 'paddington', 'barbican', rated(5, ['clean_car'])],
  [6, PASSENGER, 'Ben', 'work', 'borough', cancelled('passenger', 'plans_changed')],
  [5, 'Mei', DRIVER, 'borough', 'kingsCross', rated(5, ['on_time', 'clean_car'])],
  [3, PASSENGER, 'Amira', 'home', 'museum', rated(5, ['clean_car', 'friendly'])],
  [2, 'Oliver', DRIVER, 'paddington', 'waterloo', rated(5, ['friendly'], 'Helped with my bags.')],
  [1, PASSENGER, 'Ben', 'battersea', 'kingsCross', rated(4, ['clean_car'])],
  [1, 'Mei', DRIVER, 'museum', 'coventGarden', rated(5, ['safe_driving'])],
  [0, 'Oliver', DRIVER, 'battersea', 'barbican', rated(5, ['on_time', 'safe_driving'])],
  [0, PASSENGER, 'Amira', 'home', 'coventGarden', rated(5, ['good_route'])],
  [0, 'Mei', DRIVER, 'kingsCross', 'borough', rated(4, ['friendly'])],
].map(([daysAgo, passenger, driver, from, to, ending]) => ({
  daysAgo,
  passenger,
  driver,
  pickup: PLACES[from],
  dropoff: PLACES[to],
  ...ending,
}));

/** Takes one ride from request to rating, moving the clock on by at most `withinMs`. */
export async function replayRide(ride, { people, clock, withinMs }) {
  const { pickup, dropoff, review, cancelledBy, reason } = ride;
  const sides = { passenger: people[ride.passenger], driver: people[ride.driver] };
  const { passenger, driver } = sides;
  const km = greatCircleKm(pickup, dropoff);

  await driver.put('/me/position', pickup);
  const { id } = await passenger.post('/rides', {
    offerId: driver.offer.id,
    pickup,
    dropoff,
    expectedFare: estimateFare(driver.offer, km),
  });

  const accepted = [driver, 'accept', 12 * SECOND_MS];
  const steps = cancelledBy
    ? [accepted, [sides[cancelledBy], 'cancel', 3 * MINUTE_MS]]
    : [
        accepted,
        [driver, 'arrive', 4 * MINUTE_MS],
        [driver, 'start', MINUTE_MS],
        [driver, 'complete', (travelMinutes(km) + 3) * MINUTE_MS],
      ];
  for (const [person, step, takesMs] of steps) {
    clock.advance(Math.min(takesMs, withinMs / steps.length));
    await person.put(`/rides/${id}/${step}`, { reason });
  }
  if (review) await passenger.post(`/rides/${id}/rating`, review);
}
