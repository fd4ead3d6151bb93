import { pointParam } from '#common/geo.js';
import { isLive } from '#common/rideSteps.js';
import { DRIVER } from './cast.js';
import { PLACES } from './newport.js';

const LOOK_AGAIN_BEATS = 2;
const REST_BEATS = 15;

const REQUESTS = [
  {
    name: 'Oliver',
    booking: {
      pickup: PLACES.busStation,
      dropoff: PLACES.hospital,
      note: 'I have one suitcase.',
    },
    review: { rating: 5, tags: ['friendly', 'on_time'] },
  },
  {
    name: 'Mei',
    booking: { pickup: PLACES.market, dropoff: PLACES.tredegar, requirePin: true },
    review: { rating: 5, tags: ['safe_driving', 'clean_car'] },
  },
  {
    name: 'Oliver',
    booking: { pickup: PLACES.theatre, dropoff: PLACES.bridge },
    review: { rating: 4, tags: ['good_route'] },
  },
];

const GREETINGS = {
  accepted: () => 'Thank you. I am waiting by the main entrance.',
  arrived: ({ pin }) => (pin ? `Coming now. My PIN is ${pin}.` : 'I can see you. Coming now.'),
};

/** Passengers who take turns to book the driver persona while they are online. */
export function createSamplePassengers(people) {
  const driverId = people[DRIVER].id;
  let turn = 0;
  let restLeft = 0;
  let trip = null;

  async function book() {
    const { name, booking, review } = REQUESTS[turn % REQUESTS.length];
    const phone = people[name];
    const [from, to] = [booking.pickup, booking.dropoff].map(pointParam);
    restLeft = LOOK_AGAIN_BEATS;
    const offers = await phone.get(`/offers?pickup=${from}&dropoff=${to}`);
    const offer = offers.find(({ driver }) => driver.id === driverId);
    if (!offer) return;
    turn += 1;
    const request = { ...booking, offerId: offer.id, expectedFare: offer.fareEstimate };
    const { id, status } = await phone.post('/rides', request);
    trip = { phone, review, status, path: `/rides/${id}` };
  }

  async function follow({ phone, review, status, path }) {
    const ride = await phone.get(path);
    if (isLive(ride)) {
      trip.status = ride.status;
      const text = ride.status !== status && GREETINGS[ride.status]?.(ride);
      if (text) await phone.post(`${path}/messages`, { text });
      return;
    }
    trip = null;
    restLeft = REST_BEATS;
    if (ride.status === 'completed') await phone.post(`${path}/rating`, review);
  }

  return {
    async beat() {
      if (trip) await follow(trip);
      else if ((restLeft -= 1) <= 0) await book();
    },
  };
}
