import { estimateFare } from '#common/fare.js';
import { greatCircleKm, travelMinutes } from '#common/geo.js';
import { MINUTE_MS, SECOND_MS } from '#common/limits.js';
import { DRIVER, PASSENGER } from './cast.js';
import { PLACES } from './newport.js';

const rated = (rating, tags, comment) => ({ review: { rating, tags, comment } });
const UNRATED = {};
const cancelled = (cancelledBy, reason) => ({ cancelledBy, reason });

/** Oldest first: days ago, passenger, driver, from, to, and how it ended. */
export const PAST_RIDES = [
  [27, PASSENGER, 'Amira', 'home', 'work', rated(5, ['friendly', 'on_time'])],
  [26, 'Oliver', DRIVER, 'park', 'cathedral', rated(5, ['safe_driving', 'clean_car'])],
  [25, 'Mei', 'Ben', 'station', 'bridge', rated(5, ['clean_car'])],
  [24, 'Hugo', 'Amira', 'maindee', 'market', rated(5, ['good_route'])],
  [22, 'Mei', DRIVER, 'hospital', 'university', rated(5, ['friendly', 'good_route'])],
  [21, 'Oliver', 'Kofi', 'tredegar', 'theatre', rated(3, ['late'], 'Ten minutes late.')],
  [20, 'Oliver', 'Amira', 'bridge', 'maindee', rated(5, ['safe_driving'])],
  [19, PASSENGER, 'Chloe', 'home', 'station', rated(4, ['safe_driving'])],
  [18, 'Mei', DRIVER, 'theatre', 'tredegar', cancelled('driver', 'vehicle_problem')],
  [17, 'Mei', 'Ben', 'theatre', 'tredegar', rated(5, ['clean_car', 'on_time'])],
  [16, 'Mei', 'Amira', 'university', 'park', rated(5, ['friendly'])],
  [15, PASSENGER, DRIVER, 'work', 'gym', rated(5, ['friendly', 'safe_driving'])],
  [14, 'Mei', 'Marta', 'cathedral', 'station', rated(5, ['on_time'])],
  [13, 'Oliver', 'Chloe', 'park', 'maindee', rated(5, ['friendly'])],
  [12, PASSENGER, 'Kofi', 'gym', 'home', cancelled('driver', 'cannot_reach')],
  [12, PASSENGER, 'Amira', 'gym', 'home', rated(5, ['on_time'], 'Came at short notice.')],
  [10, 'Oliver', DRIVER, 'market', 'maindee', rated(4, ['good_route'])],
  [9, 'Oliver', 'Ben', 'hospital', 'bridge', rated(5, ['safe_driving'])],
  [8, 'Hugo', 'Marta', 'station', 'cathedral', rated(5, ['clean_car'])],
  [6, PASSENGER, 'Ben', 'work', 'bridge', cancelled('passenger', 'plans_changed')],
  [5, 'Mei', DRIVER, 'bridge', 'hospital', rated(5, ['on_time', 'clean_car'])],
  [3, PASSENGER, 'Amira', 'home', 'university', rated(5, ['clean_car', 'friendly'])],
  // This also blocks Rex and files a safety report.
  [2, 'Rex', DRIVER, 'market', 'maindee', cancelled('driver', 'felt_unsafe')],
  [2, 'Oliver', DRIVER, 'station', 'park', rated(5, ['friendly'], 'Helped with my bags.')],
  [1, PASSENGER, 'Ben', 'tredegar', 'hospital', UNRATED],
  [1, 'Mei', DRIVER, 'university', 'market', rated(5, ['safe_driving'])],
  [0, 'Oliver', DRIVER, 'tredegar', 'cathedral', rated(5, ['on_time', 'safe_driving'])],
  [0, PASSENGER, 'Amira', 'home', 'market', rated(5, ['good_route'])],
  [0, 'Mei', DRIVER, 'hospital', 'bridge', rated(4, ['friendly'])],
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
    await driver.put('/me/position', step === 'complete' ? dropoff : pickup);
    await person.put(`/rides/${id}/${step}`, { reason });
  }
  if (review) await passenger.post(`/rides/${id}/rating`, review);
}
