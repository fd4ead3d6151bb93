import { describeCause } from '#common/compliance.js';
import { findRow } from '../../database/rows.js';
import { notify } from '../notices/notifications.js';

const nameOf = ({ status, publicName, displayName }) =>
  (status !== 'deletion_requested' && (publicName ?? displayName)) || 'A driver';

/** `news` follows the driver's name in the title. With a `subject`, it is also mailed or texted. */
export async function tellOperator(unit, { member, driver }, news, body, subject) {
  const fleet = await findRow(unit.db, 'fleets', member.fleetId);
  await notify(unit, fleet.operatorId, {
    kind: 'fleet',
    title: `${nameOf(driver)} ${news}`,
    body,
    subject,
    data: { memberId: member.id, rosterId: fleet.id },
    aboutUserId: driver.id,
  });
}

export const tellOperatorOfFault = (unit, { member, driver, cause }) =>
  tellOperator(
    unit,
    { member, driver },
    'is no longer compliant',
    `${describeCause(cause)}.`,
    'A driver in your fleet is no longer compliant',
  );
