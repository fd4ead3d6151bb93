import { isDeepStrictEqual } from 'node:util';
import { regionOf } from '#common/countries.js';
import { zoneOfCountry } from '#common/countryZones.js';
import { presentUser } from '../../presenters/users.js';
import { findRow } from '../../database/rows.js';
import { moveDocumentsToZone } from '../documents/expiry.js';
import { setOffline } from '../drivers/availability.js';
import { auditUser, lockActiveCaller, updateUser } from '../accounts/users.js';

export const showMe = async ({ db, user }) => presentUser(await findRow(db, 'users', user.id));

/** Fares mean something else in another currency, so the driver must set them again. */
async function moveOfferToCountry(unit, { id, countryCode }) {
  const { currency } = regionOf(countryCode);
  await setOffline(unit, id);
  await unit.db
    .updateTable('rideOffers')
    .set({ currency, baseFare: null, farePerKm: null })
    .where('driverId', '=', id)
    .where('currency', '!=', currency)
    .execute();
}

/** Applies whichever of `wanted` differ from the locked user, with an audit entry. */
export async function applyProfileChanges(unit, user, wanted) {
  // An account is on UTC when its device could not name a zone.
  const needsZone = user.timeZone === 'UTC' && !user.countryCode;
  const timeZone = wanted.timeZone ?? (needsZone ? zoneOfCountry(wanted.countryCode) : undefined);
  const changes = Object.entries({ ...wanted, timeZone }).filter(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, user[name]),
  );
  if (!changes.length) return user;

  const changed = await updateUser(unit, user, Object.fromEntries(changes));
  await auditUser(unit, user, {
    action: 'profile_change',
    after: { changed: changes.map(([name]) => name) },
  });
  if (changed.timeZone !== user.timeZone) await moveDocumentsToZone(unit, changed);
  if (changed.countryCode !== user.countryCode) await moveOfferToCountry(unit, changed);
  return changed;
}

export const changeProfile = async (unit, wanted) =>
  presentUser(await applyProfileChanges(unit, await lockActiveCaller(unit), wanted));

export const enableMode = (unit, user, mode) =>
  applyProfileChanges(unit, user, { modes: [...new Set([...user.modes, mode])] });

export const addMode = async (unit, { mode }) =>
  presentUser(await enableMode(unit, await lockActiveCaller(unit), mode));
