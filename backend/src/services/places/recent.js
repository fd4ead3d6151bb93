import { greatCircleKm } from '#common/geo.js';
import { Page } from '../../database/paging.js';

const RIDES_CONSIDERED = 30;
const MAX_DESTINATIONS = 5;
const SAME_SPOT_KM = 0.03;

// Pins far apart can be named after the same landmark.
const isSameDestination = (one, other) =>
  one.addressText === other.addressText && greatCircleKm(one, other) < SAME_SPOT_KM;

export async function listRecentDestinations({ db, user }) {
  const rides = await db
    .selectFrom('rides')
    .select('dropoff')
    .where('passengerId', '=', user.id)
    .orderBy('seq', 'desc')
    .limit(RIDES_CONSIDERED)
    .execute();
  const places = rides.map(({ dropoff }) => dropoff);
  const isFirstMention = (place, index) =>
    places.findIndex((other) => isSameDestination(other, place)) === index;
  return new Page(places.filter(isFirstMention).slice(0, MAX_DESTINATIONS));
}
