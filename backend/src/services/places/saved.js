import { MAX_SAVED_PLACES } from '#common/limits.js';
import { notYours, problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { countRows, getRow, insertRow, pick, updateRow } from '../../database/rows.js';
import { lockActiveCaller } from '../work/users.js';

export const presentSavedPlace = (place) => ({
  ...pick(place, ['id', 'userId', 'label', 'addressText']),
  location: pick(place, ['lat', 'lng']),
  position: place.seq,
});

const savedPlacesOf = ({ db, user }) => db.selectFrom('savedPlaces').where('userId', '=', user.id);

export async function showSavedPlace({ db, user }, { id }) {
  const place = await getRow(db, 'savedPlaces', id, 'saved place');
  if (place.userId !== user.id) throw notYours('saved place');
  return presentSavedPlace(place);
}

export const listSavedPlaces = async (unit, page) =>
  (await readPage(savedPlacesOf(unit).selectAll(), page, { order: 'asc' })).map(presentSavedPlace);

export async function addSavedPlace(unit, { label, location, addressText = label, position }) {
  const user = await lockActiveCaller(unit);
  if ((await countRows(savedPlacesOf(unit))) >= MAX_SAVED_PLACES)
    throw problem('saved_places_full');
  return presentSavedPlace(
    await insertRow(unit.db, 'savedPlaces', {
      userId: user.id,
      label,
      addressText,
      seq: position,
      ...location,
    }),
  );
}

export async function changeSavedPlace(unit, { id, location, ...changes }) {
  await lockActiveCaller(unit);
  await showSavedPlace(unit, { id });
  return presentSavedPlace(
    await updateRow(unit.db, 'savedPlaces', id, { ...changes, ...location }),
  );
}

export async function deleteSavedPlace(unit, { id }) {
  await lockActiveCaller(unit);
  await showSavedPlace(unit, { id });
  await unit.db.deleteFrom('savedPlaces').where('id', '=', id).execute();
}
