import { isAdmin } from '#common/accounts.js';
import { UUID } from '#common/schemas/fields.js';
import { SHORT_ID } from '#common/schemas/ids.js';
import { averageRating } from '#common/trustScore.js';
import { presentTrip, roleIn } from '../../presenters/rides.js';
import { presentUser, presentUserToStaff } from '../../presenters/users.js';
import { Page, readPage } from '../../database/paging.js';
import { exists, getRow } from '../../database/rows.js';
import { addVerifiedNames } from '../cover/identities.js';
import { readTrustRecord } from '../cover/trustScores.js';
import { auditUser, matchesWords } from '../work/users.js';
import { usersNamed } from '../verification/nameSearch.js';
import { erasureEffectsOf } from './erasureEffects.js';
import { notOnRideOf, openSafetyReportsOn } from './reports.js';
import { isRideOf } from '../rides/records.js';

/** Users as the caller may see them, with their verified names. */
export async function presentAccounts(unit, users) {
  const accounts = users.map(isAdmin(unit.user) ? presentUser : presentUserToStaff);
  await addVerifiedNames(unit, accounts);
  return accounts;
}

export const startsWithShortId = (column, start) => (eb) =>
  eb.between(column, start.padEnd(32, '0'), start.padEnd(32, 'f'));

const matches = (unit, typed) => (eb) => {
  if (UUID.test(typed)) return eb('id', '=', typed);
  const byWords = eb.or([
    matchesWords('searchText', typed)(eb),
    eb('id', 'in', usersNamed(unit, typed)),
  ]);
  return SHORT_ID.test(typed) ? eb.or([startsWithShortId('id', typed)(eb), byWords]) : byWords;
};

export async function findUsers(unit, { q, ...page }) {
  const query = unit.db
    .selectFrom('users')
    .selectAll()
    .$if(Boolean(q), (all) => all.where(matches(unit, q)));
  const { data, next } = await readPage(query, page);
  return new Page(await presentAccounts(unit, data), next);
}

export async function showUser(unit, { id }) {
  const user = await getRow(unit.db, 'users', id, 'user');
  const record = await readTrustRecord(unit, id);
  const [account] = await presentAccounts(unit, [user]);
  const mayErase = isAdmin(unit.user) && user.status === 'deletion_requested' && !user.erasedAt;
  return {
    ...account,
    ...(mayErase && { erasureEffects: await erasureEffectsOf(unit, id) }),
    trustScore: record.score,
    ridesCompleted: record.ridesCompleted,
    ratingAverage: averageRating(record),
    wasSuspended: user.status === 'deletion_requested' && user.suspensionReason !== null,
    hasOpenSafetyReport: await exists(
      openSafetyReportsOn(unit, id).where(notOnRideOf(unit.user.id)),
    ),
  };
}

export async function listRidesOfUser(unit, { id, ...page }) {
  await auditUser(unit, await getRow(unit.db, 'users', id, 'user'), { action: 'rides_view' });
  const rides = unit.db
    .selectFrom('rides')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .selectAll('rides')
    .select('plate')
    .where(isRideOf(id));
  return (await readPage(rides, page, { by: 'rides.seq' })).map((ride) => ({
    ...presentTrip(ride, 'admin'),
    role: roleIn(ride, id),
    plate: ride.plate,
  }));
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
