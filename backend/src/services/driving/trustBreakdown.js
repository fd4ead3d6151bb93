import { lapsedTypes } from '#common/compliance.js';
import { BASELINE_SCORE, trustScoreOf } from '#common/trustScore.js';
import { readWallet } from '../cover/papers.js';
import { readTrustRecord } from '../cover/trustScores.js';

export async function showMyTrustScore(unit) {
  const record = await readTrustRecord(unit, unit.user.id);
  const wallet = await readWallet(unit, unit.user);
  return {
    driverId: unit.user.id,
    baseline: BASELINE_SCORE,
    ...trustScoreOf({ ...record, lapsedTypeCount: lapsedTypes(wallet).length }),
    computedAt: record.computedAt,
  };
}
