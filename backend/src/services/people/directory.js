import { isAdmin } from '#common/accounts.js';
import { UUID } from '#common/schemas/fields.js';
import { averageRating } from '#common/trustScore.js';
import { presentUser, presentUserToStaff } from '../../presenters/users.js';
import { readPage } from '../../database/paging.js';
import { getRow } from '../../database/rows.js';
import { readTrustRecord } from '../trust/records.js';
import { matchesWords } from '../accounts/users.js';

export const presenterFor = (viewer) => (isAdmin(viewer) ? presentUser : presentUserToStaff);

export async function findUsers({ db }, { q, ...page }) {
  const matches = q && (UUID.test(q) ? (eb) => eb('id', '=', q) : matchesWords('searchText', q));
  const query = db
    .selectFrom('users')
    .selectAll()
    .$if(Boolean(q), (all) => all.where(matches));
  return (await readPage(query, page)).map(presentUser);
}

export async function showUser(unit, { id }) {
  const user = await getRow(unit.db, 'users', id, 'user');
  const record = await readTrustRecord(unit, id);
  return {
    ...presenterFor(unit.user)(user),
    trustScore: record.score,
    ridesCompleted: record.ridesCompleted,
    ratingAverage: averageRating(record),
  };
}

/** What passengers wrote about a driver. Staff who also drive cannot read their own. */
export async function listComments({ db, user }, { id, ...page }) {
  await getRow(db, 'users', id, 'user');
  const query = db
    .selectFrom('rides')
    .selectAll()
    .where('driverId', '=', id)
    .where('driverId', '!=', user.id)
    .where('ratingComment', 'is not', null);
  return (await readPage(query, page)).map((ride) => ({
    id: ride.id,
    rating: ride.rating,
    tags: ride.ratingTags,
    comment: ride.ratingComment,
    completedAt: ride.completedAt,
  }));
}
