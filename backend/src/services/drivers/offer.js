import { regionOf } from '#common/countries.js';
import { coverAt, onlineChecklist } from '#common/cover.js';
import { OFFER_SILENCE_MS } from '#common/limits.js';
import { presentCover } from '../../presenters/documents.js';
import { invalidField, problem } from '../../errors.js';
import { exists, findRow, pick } from '../../database/rows.js';
import { lockActiveCaller } from '../accounts/users.js';
import { documentsOf } from '../documents/records.js';
import { setOffline } from './availability.js';
import { requireUsableVehicle, usableVehicles } from './vehicles.js';

const NO_OFFER = {
  id: null,
  vehicleId: null,
  online: false,
  baseFare: null,
  farePerKm: null,
  lat: null,
  updatedAt: null,
};

const NEEDED_ONLINE = {
  baseFare: 'Set a base fare before going online.',
  farePerKm: 'Set a rate before going online.',
  location: 'Your location is needed to go online.',
};

const findOffer = ({ db }, driverId) =>
  db.selectFrom('rideOffers').selectAll().where('driverId', '=', driverId).executeTakeFirst();

const locationOf = (offer) => (offer.lat === null ? null : pick(offer, ['lat', 'lng']));

export async function showMyOffer(unit) {
  const { db, now } = unit;
  const user = await findRow(db, 'users', unit.user.id);
  const offer = (await findOffer(unit, user.id)) ?? NO_OFFER;
  const cover = coverAt(await documentsOf(unit, user.id), now);
  const checklist = onlineChecklist({
    user,
    cover,
    hasVehicle: await exists(usableVehicles(unit)),
  });
  const online = offer.online && cover.covered;
  return {
    ...pick(offer, ['id', 'vehicleId', 'baseFare', 'farePerKm', 'updatedAt']),
    driverId: user.id,
    online,
    silent: online && now - offer.positionAt >= OFFER_SILENCE_MS,
    currency: online ? offer.currency : regionOf(user.countryCode).currency,
    location: locationOf(offer),
    cover: presentCover(cover, now, user.timeZone),
    checklist,
    eligible: checklist.every(({ met }) => met),
  };
}

function requireReady(user, cover, wanted) {
  const checklist = onlineChecklist({ user, cover, hasVehicle: Boolean(wanted.vehicleId) });
  const unmet = checklist.find(({ met }) => !met);
  if (unmet) throw problem('not_eligible', pick(unmet, ['message', 'item']));
  for (const [name, message] of Object.entries(NEEDED_ONLINE)) {
    if (!wanted[name]) throw invalidField(name, message);
  }
}

/** Fields that are left out keep their stored values. */
export async function saveOffer(unit, input) {
  const { db, now } = unit;
  const user = await lockActiveCaller(unit);
  const stored = (await findOffer(unit, user.id)) ?? NO_OFFER;
  const cover = coverAt(await documentsOf(unit, user.id), now);
  const wanted = {
    vehicleId: input.vehicleId ?? stored.vehicleId,
    baseFare: input.baseFare ?? stored.baseFare,
    farePerKm: input.farePerKm ?? stored.farePerKm,
  };
  if (input.online)
    requireReady(user, cover, { ...wanted, location: input.location ?? locationOf(stored) });
  if (input.online || input.vehicleId) await requireUsableVehicle(unit, wanted.vehicleId);

  const changes = {
    ...wanted,
    currency: regionOf(user.countryCode).currency,
    coveredUntil: cover.limit?.endsAt ?? null,
    updatedAt: now,
    ...(input.online && { online: true }),
    ...(input.online && input.location && { ...input.location, positionAt: now }),
  };
  await db
    .insertInto('rideOffers')
    .values({ driverId: user.id, ...changes })
    .onConflict((conflict) => conflict.column('driverId').doUpdateSet(changes))
    .execute();
  if (!input.online) await setOffline(unit, user.id);
  return showMyOffer(unit);
}
