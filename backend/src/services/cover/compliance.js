import { sql } from 'kysely';
import { complianceOf, walletInFleet } from '#common/compliance.js';
import { prepared } from '../../database/prepared.js';
import { tellOperatorOfFault } from './operatorNotices.js';

/** The memberships of the driver with this id, as they were last judged, or null for none. */
export const membershipsAsJudged = (driverId) => sql`(
  select json_agg(json_build_object('id', id, 'fleetId', fleet_id, 'status', status,
    'earlierState', compliance, 'earlierProblem', compliance_cause ->> 'problem'))
  from fleet_members where driver_id = ${driverId} and status in ('active', 'suspended'))`;

const updateMembers = prepared(
  (db, { rows }) => sql`
    update fleet_members set compliance = state, compliance_cause = cause, next_expiry = "nextExpiry"
    from json_to_recordset(${rows}::text::json) as given (
      id uuid, state text, cause jsonb, "nextExpiry" jsonb)
    where fleet_members.id = given.id`,
);

const suspension = (problem) => ({ state: 'suspended', cause: { problem } });

const judge = ({ driver, wallet, standing }, member) => ({
  ...complianceOf(driver, walletInFleet(wallet, member.fleetId), standing.vehicleId),
  ...(driver.status === 'suspended' && suspension('suspended_by_admin')),
  ...(member.status === 'suspended' && suspension('suspended_by_fleet')),
});

// A revoked identity is news even to an operator who knows of another fault.
function isBadNews({ member: { earlierState, earlierProblem }, state, cause }) {
  if (state !== 'non_compliant' || !earlierState) return false;
  if (earlierState !== 'non_compliant') return true;
  return cause.problem === 'identity_revoked' && earlierProblem !== cause.problem;
}

/** Stores each driver's compliance in each of their fleets, and tells operators of new faults. */
export async function refreshCompliance(unit, drivers) {
  const verdicts = drivers.flatMap((one) =>
    (one.shift.memberships ?? []).map((member) => ({
      member,
      driver: one.driver,
      ...judge(one, member),
    })),
  );
  if (!verdicts.length) return;
  const rows = verdicts.map(({ member, state, cause, nextExpiry }) => ({
    id: member.id,
    state,
    cause,
    nextExpiry,
  }));
  await updateMembers(unit, { rows: JSON.stringify(rows) });
  for (const verdict of verdicts.filter(isBadNews)) await tellOperatorOfFault(unit, verdict);
}
