import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { farePricer } from '#common/fare.js';
import {
  blurPoint,
  EARTH_RADIUS_KM,
  greatCircleKm,
  ROAD_FACTOR,
  roundKm,
  travelMinutes,
} from '#common/geo.js';
import { MAX_OFFERS, OFFER_RADIUS_KM, OFFER_SILENCE_MS, OFFERS_COMPARED } from '#common/limits.js';
import { presentDriver, presentVehicleLook } from '../../presenters/drivers.js';
import { Page } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';

// The radius as a straight line through a globe of radius 1.
const REACH = 2 * Math.sin(OFFER_RADIUS_KM / EARTH_RADIUS_KM / 2);

const searchFrom = ({ user, now }, { lat, lng }) => ({
  passengerId: user.id,
  lat,
  lng,
  now,
  heardSince: later(now, -OFFER_SILENCE_MS),
});

/** The first arguments of the SQL functions offers_of and nearest_offers, from the migrations. */
const searchArguments = ({ passengerId, lat, lng, now, heardSince, seats }) =>
  sql`${passengerId}, globe_point(${lat}, ${lng}), ${sql.lit(REACH)}, ${now}, ${heardSince}, ${seats}`;

/** The passenger's trusted drivers, then the best by `rank` of the nearest `compared` others. */
const searchBy = (rank, compared) =>
  prepared(
    (db, search) => sql`
      with marks as (
        select array(
          select driver_id from driver_marks
          where passenger_id = ${search.passengerId} and mark = 'trusted') as trusted_ids),
      candidates as (
        select o.*, true as trusted
        from marks, offers_of(${searchArguments(search)}, trusted_ids) o
        union all
        select o.*, false
        from marks, nearest_offers(${searchArguments(search)}, trusted_ids, ${sql.lit(compared)}) o),
      best as (
        select *, ${rank(search)} as rank from candidates
        order by trusted desc, rank, distance limit ${sql.lit(MAX_OFFERS)})
      select id, driver_id, trusted, lat, lng, currency, base_fare, fare_per_km, shown.*
      from best, lateral (
        select public_name, score, rating_sum, rating_count, rides_completed, make, model, colour, seats
        from users, trust_scores, vehicles
        where users.id = best.driver_id and trust_scores.driver_id = best.driver_id
          and vehicles.id = best.vehicle_id
        limit 1) shown
      order by trusted desc, rank, distance`,
  );

const SEARCHES = {
  nearest: searchBy(() => sql`distance`, MAX_OFFERS),
  cheapest: searchBy(({ roadKm }) => sql`base_fare + fare_per_km * ${roadKm}`, OFFERS_COMPARED),
  score: searchBy(
    () => sql`(select -score from trust_scores where driver_id = candidates.driver_id)`,
    OFFERS_COMPARED,
  ),
};

/** Worked out from the rounded position, so that repeated searches cannot pin a driver down. */
export function approachOf(offer, pickup) {
  const location = blurPoint(offer);
  const km = greatCircleKm(location, pickup);
  return { location, pickupKm: roundKm(km), etaMinutes: travelMinutes(km) };
}

export async function searchOffers(unit, { pickup, dropoff, seats, sort }) {
  const km = greatCircleKm(pickup, dropoff);
  const search = { ...searchFrom(unit, pickup), seats, roadKm: km * ROAD_FACTOR };
  const priceAt = farePricer(km);
  // Only a verified and covered driver is ever available.
  const checks = Object.fromEntries(
    ['identity', ...unit.settings.requiredDocuments].map((name) => [name, true]),
  );
  return new Page(await SEARCHES[sort](unit, search)).map((offer) => ({
    id: offer.id,
    driver: presentDriver({ verified: true, covered: true, ...offer }),
    checks,
    trusted: offer.trusted,
    vehicle: presentVehicleLook(offer),
    fareEstimate: priceAt(offer),
    currency: offer.currency,
    ...approachOf(offer, pickup),
  }));
}

const selectBookable = prepared(
  (db, search) => sql`
    select id, driver_id, vehicle_id, lat, lng, currency, base_fare, fare_per_km
    from offers_of(${searchArguments(search)}, ${search.driverIds})`,
);

/** The offers of these drivers that the caller could book from `pickup` now. */
export const bookableOffers = (unit, driverIds, pickup) =>
  selectBookable(unit, { ...searchFrom(unit, pickup), seats: 1, driverIds });
