import { regionOf, zoneOfCountry } from '#common/countries.js';
import { setOffline } from '../driving/goingOffline.js';
import { changeUser } from '../work/users.js';
import { moveDocumentsToZone } from './documentExpiry.js';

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

/** `changeUser` for changes that may name a country or time zone, which papers and fares follow. */
export async function changeAndRelocate(unit, user, wanted) {
  // An account is on UTC when its device could not name a zone.
  const needsZone = user.timeZone === 'UTC' && !user.countryCode;
  const timeZone = wanted.timeZone ?? (needsZone ? zoneOfCountry(wanted.countryCode) : undefined);
  const changed = await changeUser(unit, user, { ...wanted, timeZone });
  if (changed.timeZone !== user.timeZone) await moveDocumentsToZone(unit, changed);
  if (changed.countryCode !== user.countryCode) await moveOfferToCountry(unit, changed);
  return changed;
}
