import { findRows, pick } from '../../database/rows.js';
import { findDuplicates } from './duplicates.js';
import { openChecks } from './checkQueue.js';

const NEVER_QUEUED = { state: 'skipped', results: [] };

const presentDuplicate = (row) => ({
  ...pick(row, ['subject', 'reviewId']),
  owner: { id: row.ownerId, ...pick(row, ['displayName', 'status']) },
});

/** It passes only once the item has all its hashes. */
function duplicateCheck({ state, priority }, duplicates) {
  if (state === 'waiting') return [];
  if (duplicates.length > 0) return [{ name: 'duplicate', result: 'differs' }];
  return priority === null && state !== 'failed' ? [{ name: 'duplicate', result: 'matches' }] : [];
}

/**
 * What staff are told about each of these items, in order. Duplicates are looked up now, so that
 * they follow later uploads, suspensions and erasures.
 */
export async function findingsOn(unit, ids, { withReadings } = {}) {
  const rows = await findRows(unit.db, 'itemChecks', ids);
  const shared = await findDuplicates(unit, ids);
  return ids.map((id) => {
    const row = rows.get(id) ?? NEVER_QUEUED;
    const duplicates = shared.filter(({ itemId }) => itemId === id).map(presentDuplicate);
    const read = withReadings ? openChecks(unit, row) : row.results;
    return {
      checksState: row.state,
      checks: [...read, ...duplicateCheck(row, duplicates)],
      duplicates,
    };
  });
}
