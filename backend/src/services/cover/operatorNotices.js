import { describeCause, walletInFleet } from '#common/compliance.js';
import { daysLeft, endOf } from '#common/documents.js';
import { DAY_MS, OPERATOR_WARNING_DAYS } from '#common/limits.js';
import { bestCover } from '#common/wallet.js';
import { findRow } from '../../database/rows.js';
import { notify } from '../notices/notifications.js';
import { isWithin } from '../work/limits.js';
import { activeMemberships } from './papers.js';

// For one paper in one fleet. The count outlasts the paper.
const ONE_WARNING = { what: 'warnings', count: 1, windowMs: 2 * OPERATOR_WARNING_DAYS * DAY_MS };

const nameOf = ({ status, publicName, displayName }) =>
  (status !== 'deletion_requested' && (publicName ?? displayName)) || 'A driver';

/** `news` follows the driver's name in the title. `mailed` holds any `subject` and `paper`. */
export async function tellOperator(unit, { member, driver }, news, body, mailed) {
  const fleet = await findRow(unit.db, 'fleets', member.fleetId);
  await notify(unit, fleet.operatorId, {
    kind: 'fleet',
    title: `${nameOf(driver)} ${news}`,
    body,
    ...mailed,
    data: { memberId: member.id, rosterId: fleet.id },
    aboutUserId: driver.id,
  });
}

export function tellOperatorOfFault(unit, { member, driver, state, cause }) {
  const news = state === 'suspended' ? 'has been suspended' : 'is no longer compliant';
  return tellOperator(unit, { member, driver }, news, `${describeCause(cause)}.`, {
    subject: `A driver in your fleet ${news}`,
    paper: cause.type && { type: cause.type },
  });
}

export const tellOperatorOfReturn = (unit, verdict) =>
  tellOperator(unit, verdict, 'has been reinstated', 'An admin has lifted their suspension.', {
    subject: 'A driver in your fleet has been reinstated',
  });

const leavesUncovered = (wallet, paper) =>
  wallet.documents.includes(paper) &&
  bestCover({ ...wallet, now: new Date(endOf(paper)) }).missing.includes(paper.type);

/**
 * Takes `{driver, wallet, paper}` for papers that end with nothing to follow, and tells each fleet
 * once of those whose end is near and will leave its member uncovered.
 */
export async function warnOperators(unit, endings) {
  const near = endings.filter(
    ({ wallet, paper }) => daysLeft(paper, wallet.now, wallet.zone) <= OPERATOR_WARNING_DAYS,
  );
  if (!near.length) return;
  for (const member of await activeMemberships(
    unit,
    near.map(({ driver }) => driver.id),
  )) {
    for (const { driver, wallet, paper } of near) {
      const isNews =
        driver.id === member.driverId &&
        leavesUncovered(walletInFleet(wallet, member.fleetId), paper) &&
        (await isWithin(unit, ONE_WARNING, `${paper.id} ${member.fleetId}`));
      if (!isNews) continue;
      const cause = { problem: 'expiring', type: paper.type, expiryDate: paper.expiryDate };
      const mailed = { subject: 'A driver in your fleet will soon lose cover', paper };
      await tellOperator(
        unit,
        { member, driver },
        'will soon lose cover',
        `${describeCause(cause)}.`,
        mailed,
      );
    }
  }
}
