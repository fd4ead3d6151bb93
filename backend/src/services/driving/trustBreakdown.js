import { lapsedTypes } from '#common/compliance.js';
import { BASELINE_SCORE, trustScoreOf } from '#common/trustScore.js';
import { pick } from '../../database/rows.js';
import { readWallet } from '../cover/papers.js';
import { readTrustRecord, TALLIES } from '../cover/trustScores.js';

export async function showMyTrustScore(unit) {
  const record = await readTrustRecord(unit, unit.user.id);
  const wallet = await readWallet(unit, unit.user);
  const tallies = { ...pick(record, TALLIES), lapsedTypeCount: lapsedTypes(wallet).length };
  return {
    driverId: unit.user.id,
    baseline: BASELINE_SCORE,
    ...trustScoreOf(tallies),
    tallies,
    computedAt: record.computedAt,
  };
}
