import { CompiledQuery } from 'kysely';
import { later } from '#common/calendar.js';
import { farePricer } from '#common/fare.js';
import { blurPoint, EARTH_RADIUS_KM, greatCircleKm, roundKm, travelMinutes } from '#common/geo.js';
import { MAX_OFFERS, OFFER_RADIUS_KM, OFFER_SILENCE_MS } from '#common/limits.js';
import { presentDriver, presentVehicleLook } from '../../presenters/drivers.js';
import { Page } from '../../utils/paging.js';

// The radius as a straight line through a globe of radius 1.
const REACH = 2 * Math.sin(OFFER_RADIUS_KM / EARTH_RADIUS_KM / 2);
const PICKUP = '(select globe_point($2, $3))';
const MARKED = 'select driver_id from driver_marks where passenger_id = $1';

// What makes an offer bookable, for search, booking and the trusted list alike.
const AVAILABLE = `
  o.online and o.covered_until > $4 and o.position_at > $5 and o.driver_id <> $1
  and o.spot <-> ${PICKUP} <= ${REACH}
  and (select ride_id from live_rides where user_id = o.driver_id) is null`;

const availabilityValues = ({ user, now }, { lat, lng }) => [
  user.id,
  lat,
  lng,
  now.toISOString(),
  later(now, -OFFER_SILENCE_MS).toISOString(),
];

const CANDIDATE = `
  select o.id, o.driver_id, o.vehicle_id, o.lat, o.lng, o.base_fare, o.fare_per_km, o.currency,
    o.spot <-> ${PICKUP} as distance`;
const SEATED = '($6 = 1 or (select seats from vehicles where id = o.vehicle_id) >= $6)';

const SEARCH = `
  select o.id, o.trusted, o.driver_id as "driverId", o.lat, o.lng, o.currency,
    o.base_fare as "baseFare", o.fare_per_km as "farePerKm", u.public_name as "publicName",
    t.score, t.rating_sum as "ratingSum", t.rating_count as "ratingCount",
    v.make, v.model, v.colour, v.seats
  from (
    (${CANDIDATE}, true as trusted from ride_offers o
      where o.driver_id = any(array(${MARKED} and mark = 'trusted')) and ${AVAILABLE} and ${SEATED})
    union all
    (${CANDIDATE}, false from ride_offers o
      where o.spot <@ (select cube_enlarge(globe_point($2, $3), ${REACH}, 3))
        and o.driver_id <> all(array(${MARKED})) and ${AVAILABLE} and ${SEATED}
      order by distance limit ${MAX_OFFERS})
    order by trusted desc, distance limit ${MAX_OFFERS}
  ) o
  join users u on u.id = o.driver_id
  join trust_scores t on t.driver_id = o.driver_id
  join vehicles v on v.id = o.vehicle_id
  order by o.trusted desc, o.distance`;

/** Worked out from the rounded position, so that repeated searches cannot pin a driver down. */
export function approachOf(offer, pickup) {
  const location = blurPoint(offer);
  const km = greatCircleKm(location, pickup);
  return { location, pickupKm: roundKm(km), etaMinutes: travelMinutes(km) };
}

export async function searchOffers(unit, { pickup, dropoff, seats }) {
  const values = [...availabilityValues(unit, pickup), seats];
  const { rows } = await unit.pool.query({ name: 'search-offers', text: SEARCH, values });
  const priceAt = farePricer(greatCircleKm(pickup, dropoff));
  return new Page(
    rows.map((row) => {
      const driver = presentDriver(row);
      // Only a verified and covered driver can be online.
      driver.verified = driver.covered = true;
      const { location, pickupKm, etaMinutes } = approachOf(row, pickup);
      return {
        id: row.id,
        driver,
        trusted: row.trusted,
        vehicle: presentVehicleLook(row),
        location,
        pickupKm,
        etaMinutes,
        fareEstimate: priceAt(row),
        currency: row.currency,
      };
    }),
  );
}

/** The offers of these drivers that the caller could book from `pickup` now. */
export async function bookableOffers(unit, driverIds, pickup) {
  const query = CompiledQuery.raw(
    `select * from ride_offers o
     where o.driver_id = any($6::uuid[]) and ${AVAILABLE}
       and o.driver_id not in (${MARKED} and mark = 'blocked')`,
    [...availabilityValues(unit, pickup), driverIds],
  );
  return (await unit.db.executeQuery(query)).rows;
}
