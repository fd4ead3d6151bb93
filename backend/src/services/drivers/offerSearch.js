import { sql } from 'kysely';
import { farePricer } from '#common/fare.js';
import { blurPoint, EARTH_RADIUS_KM, greatCircleKm, roundKm, travelMinutes } from '#common/geo.js';
import { MAX_OFFERS, OFFER_RADIUS_KM, OFFER_SILENCE_MS } from '#common/limits.js';
import { presentDriver, presentVehicleLook } from '../../presenters/drivers.js';
import { Page } from '../../utils/paging.js';
import { prepared } from '../../utils/prepared.js';

// The radius as a straight line through a globe of radius 1.
const REACH = 2 * Math.sin(OFFER_RADIUS_KM / EARTH_RADIUS_KM / 2);

// The arguments that available_offers and search_offers share. The migrations define both.
const availability = ({ passengerId, lat, lng, now }) => sql`
  ${passengerId}, globe_point(${lat}, ${lng}), ${sql.lit(REACH)},
  ${now}, ${now}::timestamptz - ${sql.lit(`${OFFER_SILENCE_MS} ms`)}::interval`;

const searchFrom = ({ user, now }, { lat, lng }) => ({
  passengerId: user.id,
  lat,
  lng,
  now,
});

const selectNearest = prepared(
  (db, search) =>
    sql`select search_offers(${availability(search)}, ${search.seats}, ${sql.lit(MAX_OFFERS)}) as found`,
);

/** An offer as search_offers packs it: as a list, which is far quicker to write and read. */
function unpack([lat, lng, listing]) {
  const [id, driverId, currency, baseFare, farePerKm, ...shown] = listing;
  const [publicName, score, ratingSum, ratingCount, make, model, colour, seats] = shown;
  // Only a verified and covered driver can be online.
  const driver = {
    driverId,
    publicName,
    score,
    ratingSum,
    ratingCount,
    verified: true,
    covered: true,
  };
  return {
    id,
    lat,
    lng,
    currency,
    baseFare,
    farePerKm,
    driver,
    vehicle: { make, model, colour, seats },
  };
}

/** Worked out from the rounded position, so that repeated searches cannot pin a driver down. */
export function approachOf(offer, pickup) {
  const location = blurPoint(offer);
  const km = greatCircleKm(location, pickup);
  return { location, pickupKm: roundKm(km), etaMinutes: travelMinutes(km) };
}

export async function searchOffers(unit, { pickup, dropoff, seats }) {
  const rows = await selectNearest(unit, { ...searchFrom(unit, pickup), seats });
  const found = JSON.parse(rows[0].found);
  const trusted = found.trusted
    .map(unpack)
    .sort((one, other) => greatCircleKm(pickup, one) - greatCircleKm(pickup, other));
  const offers = [...trusted, ...found.nearest.map(unpack)].slice(0, MAX_OFFERS);

  const priceAt = farePricer(greatCircleKm(pickup, dropoff));
  return new Page(
    offers.map((offer, index) => {
      const { location, pickupKm, etaMinutes } = approachOf(offer, pickup);
      return {
        id: offer.id,
        driver: presentDriver(offer.driver),
        trusted: index < trusted.length,
        vehicle: presentVehicleLook(offer.vehicle),
        location,
        pickupKm,
        etaMinutes,
        fareEstimate: priceAt(offer),
        currency: offer.currency,
      };
    }),
  );
}

const selectBookable = prepared(
  (db, search) => sql`
    select offer.* from unnest((select ${search.driverIds}::uuid[])) wanted, lateral (
      select id, driver_id, vehicle_id, lat, lng, currency, base_fare, fare_per_km
      from available_offers(${availability(search)}) where driver_id = wanted offset 0) offer
    where not exists (
      select from driver_marks
      where passenger_id = ${search.passengerId} and driver_id = wanted and mark = 'blocked')`,
);

/** The offers of these drivers that the caller could book from `pickup` now. */
export const bookableOffers = (unit, driverIds, pickup) =>
  selectBookable(unit, { ...searchFrom(unit, pickup), driverIds });
