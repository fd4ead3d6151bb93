import { sql } from 'kysely';
import { regionOf } from '#common/countries.js';
import { onlineChecklist } from '#common/cover.js';
import { isMissingFix } from '#common/traffic.js';
import { bestCover, coverIn, findVehicle } from '#common/wallet.js';
import { presentCover } from '../../presenters/documents.js';
import { invalidField, problem } from '../../errors.js';
import { pick } from '../../database/rows.js';
import { preparedWithCaller } from '../work/sessions.js';
import { lockActiveCaller } from '../work/users.js';
import { presentBar, readWallet } from '../cover/papers.js';
import { liveRidesOf, MATCHED } from '../rides/liveRides.js';
import { fleetBars } from '../cover/memberships.js';
import { declineWaiting } from '../rides/transitions.js';
import { setOffline, tellOwnPhones } from './goingOffline.js';
import { isSilent, takePlate } from './plates.js';
import { refreshStanding } from './coverChanges.js';
import { barred, explainBar, getVehicleIn } from './vehicles.js';

const NEEDED_ONLINE = {
  baseFare: 'Set a base fare before going online.',
  farePerKm: 'Set a rate before going online.',
  location: 'Your location is needed to go online.',
};

const selectOffer = preparedWithCaller(
  (db, { driverId }) => sql`
    select offer.id, vehicle_id, coalesce(online, false) as online, base_fare::text,
      fare_per_km::text, currency, lat, lng, position_at, offer.updated_at, country_code, verification_status
    from users left join ride_offers offer on driver_id = users.id where users.id = ${driverId}`,
);

/** The caller's offer, which is blank until they first save one, with their country and identity status. */
const readOffer = async (unit) => (await selectOffer(unit, { driverId: unit.user.id }))[0];

const locationOf = (offer) => (offer.lat === null ? null : pick(offer, ['lat', 'lng']));

/** The caller's cover in the vehicle on their offer or, with none chosen, in their best. */
async function coverOnOffer(unit, { vehicleId }) {
  const wallet = await readWallet(unit, unit.user, vehicleId);
  return vehicleId ? coverIn(wallet, findVehicle(wallet, vehicleId)) : bestCover(wallet);
}

async function coverInAsked(unit, vehicleId) {
  const wallet = await readWallet(unit, unit.user, vehicleId);
  return coverIn(wallet, await getVehicleIn(unit, wallet, vehicleId));
}

export async function showCover(unit, { vehicleId }) {
  const cover = await (vehicleId
    ? coverInAsked(unit, vehicleId)
    : coverOnOffer(unit, await readOffer(unit)));
  return presentCover(cover, unit.now, unit.user.timeZone);
}

/** The fleet's suspension or removal that has left the caller with no vehicle, or null. */
async function barBehind(unit, { vehicle }) {
  const bar = !vehicle && (await fleetBars(unit, [unit.user.id]).executeTakeFirst());
  return bar ? presentBar(bar) : (vehicle?.barredBy ?? null);
}

export async function showMyOffer(unit) {
  const { user, now } = unit;
  const offer = await readOffer(unit);
  const cover = await coverOnOffer(unit, offer);
  const barredBy = await barBehind(unit, cover);
  const checklist = onlineChecklist({
    user: offer,
    cover,
    hasVehicle: Boolean(cover.vehicle) && !barredBy,
    whyNoVehicle: barredBy ? explainBar(barredBy) : undefined,
  });
  const online = offer.online && cover.covered;
  return {
    ...pick(offer, ['id', 'vehicleId', 'baseFare', 'farePerKm', 'updatedAt']),
    driverId: user.id,
    online,
    silent: online && isSilent(offer, now),
    currency: online ? offer.currency : regionOf(offer.countryCode).currency,
    location: locationOf(offer),
    cover: presentCover(cover, now, user.timeZone),
    checklist,
    eligible: checklist.every(({ met }) => met),
    barredBy,
  };
}

async function requireReady(unit, user, cover, wanted) {
  const bar = await barBehind(unit, cover);
  if (bar) throw barred(bar);
  const checklist = onlineChecklist({ user, cover, hasVehicle: Boolean(wanted.vehicleId) });
  const unmet = checklist.find(({ met }) => !met);
  if (unmet) throw problem('not_eligible', pick(unmet, ['message', 'item']));
  for (const [name, message] of Object.entries(NEEDED_ONLINE)) {
    if (!wanted[name]) throw invalidField(name, message);
  }
}

/** A request is for the vehicle that the passenger saw, so it does not follow the driver. */
async function changeVehicle(unit, vehicleId) {
  const driverId = unit.user.id;
  const ride = await liveRidesOf(unit, 'driverId', driverId)
    .select('vehicleId')
    .where('status', 'in', MATCHED)
    .executeTakeFirst();
  if (ride && ride.vehicleId !== vehicleId) throw problem('vehicle_locked');
  await declineWaiting(unit, driverId, 'vehicle_unavailable');
}

/** Whoever holds the plate of this vehicle or, with none given, of the one on the caller's offer. */
async function holdersOfPlate({ db, user }, vehicleId = null) {
  const { rows } = await sql`
    select driver_id from vehicles join plate_holds using (plate_key)
    where vehicles.id = coalesce(
      ${vehicleId}, (select vehicle_id from ride_offers where driver_id = ${user.id}))`.execute(db);
  return rows.map(({ driverId }) => driverId);
}

/** Fields that are left out keep their stored values. */
export async function saveOffer(unit, { online, location, ...input }) {
  // Locked together with the caller, or two drivers who swap cars would deadlock.
  const user = await lockActiveCaller(
    unit,
    online ? await holdersOfPlate(unit, input.vehicleId) : [],
  );
  const { db, now } = unit;
  const stored = await readOffer(unit);
  const wanted = {
    vehicleId: input.vehicleId ?? stored.vehicleId,
    baseFare: input.baseFare ?? stored.baseFare,
    farePerKm: input.farePerKm ?? stored.farePerKm,
  };
  const cover = await (input.vehicleId
    ? coverInAsked(unit, input.vehicleId)
    : coverOnOffer(unit, stored));
  if (input.vehicleId && cover.vehicle.barredBy) throw barred(cover.vehicle.barredBy);
  if (wanted.vehicleId !== stored.vehicleId) await changeVehicle(unit, wanted.vehicleId);

  const fix = online && location && !isMissingFix(location) ? location : null;
  const changes = {
    ...wanted,
    currency: regionOf(user.countryCode).currency,
    online,
    updatedAt: now,
    ...(fix && { ...fix, positionAt: now }),
  };
  const save = () =>
    db
      .insertInto('rideOffers')
      .values({ driverId: user.id, ...changes })
      .onConflict((conflict) => conflict.column('driverId').doUpdateSet(changes))
      .execute();

  if (online) {
    await requireReady(unit, user, cover, { ...wanted, location: fix ?? locationOf(stored) });
    await takePlate(unit, user, cover.vehicle, save);
    if (!stored.online) tellOwnPhones(unit, user.id, { online });
  } else {
    await setOffline(unit, user.id);
    await save();
  }
  await refreshStanding(unit, user);
  return showMyOffer(unit);
}
