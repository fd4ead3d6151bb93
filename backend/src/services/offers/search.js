import { sql } from 'kysely';
import { farePricer } from '#common/fare.js';
import { blurPoint, EARTH_RADIUS_KM, greatCircleKm, roundKm, travelMinutes } from '#common/geo.js';
import { MAX_OFFERS, OFFER_RADIUS_KM, OFFER_SILENCE_MS } from '#common/limits.js';
import { presentDriver, presentVehicleLook } from '../../presenters/drivers.js';
import { batched } from '../../database/batching.js';
import { Page } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';

// The radius as a straight line through a globe of radius 1.
const REACH = 2 * Math.sin(OFFER_RADIUS_KM / EARTH_RADIUS_KM / 2);

// A batch runs on one connection, so a larger one would leave the database's other cores idle.
const SEARCHES_PER_QUERY = 4;

// The arguments that available_offers and search_offers share. The migrations define both.
const availability = (now) => sql`
  ${sql.lit(REACH)}, ${now}, ${now}::timestamptz - ${sql.lit(`${OFFER_SILENCE_MS} ms`)}::interval`;

const selectNearest = prepared(
  (db, { searches, now }) => sql`
    select search_number, offers_found
    from search_offers(${searches}, ${availability(now)}, ${sql.lit(MAX_OFFERS)})`,
);

const readNearest = batched(async (unit, searches) => {
  const numbered = JSON.stringify(searches.map((search, number) => ({ ...search, number })));
  const rows = await selectNearest(unit, { searches: numbered, now: unit.now });
  return new Map(rows.map((row) => [searches[row.searchNumber], JSON.parse(row.offersFound)]));
}, SEARCHES_PER_QUERY);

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
  const found = await readNearest(unit, { passenger: unit.user.id, ...pickup, seats });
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
  (db, { passengerId, driverIds, lat, lng, now }) => sql`
    select offer.* from unnest((select ${driverIds}::uuid[])) wanted, lateral (
      select id, driver_id, vehicle_id, lat, lng, currency, base_fare, fare_per_km
      from available_offers(${passengerId}, globe_point(${lat}, ${lng}), ${availability(now)})
      where driver_id = wanted offset 0) offer
    where not exists (
      select from driver_marks
      where passenger_id = ${passengerId} and driver_id = wanted and mark = 'blocked')`,
);

/** The offers of these drivers that the caller could book from `pickup` now. */
export const bookableOffers = (unit, driverIds, pickup) =>
  selectBookable(unit, { ...pickup, passengerId: unit.user.id, driverIds, now: unit.now });
