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
import { preparedWithCaller } from '../work/sessions.js';

// The radius as a straight line through a globe of radius 1.
const REACH = 2 * Math.sin(OFFER_RADIUS_KM / EARTH_RADIUS_KM / 2);

const searchFrom = ({ user, now }, { lat, lng }) => ({
  passengerId: user.id,
  lat,
  lng,
  now,
  heardSince: later(now, -OFFER_SILENCE_MS),
});

/** The migrations define find_offers. */
const findOffers = ({ passengerId, lat, lng, now, heardSince, seats }, driverIds, others) => sql`
  find_offers(${passengerId}, globe_point(${lat}, ${lng}), ${sql.lit(REACH)}, ${now}, ${heardSince},
    ${seats}, ${driverIds}, ${sql.lit(others)})`;

const trustedIds = ({ passengerId }) =>
  sql`array(select driver_id from driver_marks where passenger_id = ${passengerId} and mark = 'trusted')`;

/** The passenger's trusted drivers, then the best by `rank` of the nearest `compared` others. */
const searchBy = (rank, compared) =>
  preparedWithCaller(
    (db, search) => sql`
      select listing, lat, lng, is_named as trusted
      from ${findOffers(search, trustedIds(search), compared)}
      order by trusted desc, ${rank(search)}, distance limit ${sql.lit(MAX_OFFERS)}`,
  );

const listed = (field) => sql`(listing ->> ${sql.lit(field)})::float8`;

const SEARCHES = {
  nearest: searchBy(() => sql`distance`, MAX_OFFERS),
  cheapest: searchBy(
    ({ roadKm }) => sql`${listed('baseFare')} + ${listed('farePerKm')} * ${roadKm}`,
    OFFERS_COMPARED,
  ),
  score: searchBy(() => sql`${listed('score')} desc`, OFFERS_COMPARED),
};

/** Worked out from the rounded position, so that repeated searches cannot pin a driver down. */
export function approachOf(offer, pickup) {
  const location = blurPoint(offer);
  const km = greatCircleKm(location, pickup);
  return { location, pickupKm: roundKm(km), etaMinutes: travelMinutes(km) };
}

// Only a verified and covered driver is ever available.
const IS_OFFERED = { verified: true, covered: true };

export async function searchOffers(unit, { pickup, dropoff, seats, sort }) {
  const km = greatCircleKm(pickup, dropoff);
  const search = { seats, roadKm: km * ROAD_FACTOR, ...searchFrom(unit, pickup) };
  const priceAt = farePricer(km);
  const checks = Object.fromEntries(
    ['identity', ...unit.settings.requiredDocuments].map((name) => [name, true]),
  );
  return new Page(await SEARCHES[sort](unit, search)).map(({ listing, trusted, lat, lng }) => ({
    id: listing.id,
    driver: presentDriver(listing, IS_OFFERED),
    checks,
    trusted,
    vehicle: presentVehicleLook(listing),
    fareEstimate: priceAt(listing),
    currency: listing.currency,
    ...approachOf({ lat, lng }, pickup),
  }));
}

const selectBookable = prepared(
  (db, search) => sql`
    select listing, vehicle_id, lat, lng
    from ${findOffers(search, search.driverIds, 0)}`,
);

/** The offers of these drivers that the caller could book from `pickup` now. */
export async function bookableOffers(unit, driverIds, pickup) {
  const offers = await selectBookable(unit, { ...searchFrom(unit, pickup), seats: 1, driverIds });
  return offers.map(({ listing, ...offer }) => ({ ...listing, ...offer }));
}
