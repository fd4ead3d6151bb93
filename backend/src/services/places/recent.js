import { Page } from '../../database/paging.js';

const RIDES_CONSIDERED = 30;
const MAX_DESTINATIONS = 5;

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
    places.findIndex(({ addressText }) => addressText === place.addressText) === index;
  return new Page(places.filter(isFirstMention).slice(0, MAX_DESTINATIONS));
}
