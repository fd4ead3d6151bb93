import { sql } from 'kysely';
import { complianceOf, walletInFleet } from '#common/compliance.js';
import { prepared } from '../../database/prepared.js';
import { coverSourcesOf, tellMembersOfCover } from './memberNotices.js';
import { tellOperatorOfFault, tellOperatorOfReturn } from './operatorNotices.js';

/** The memberships of the driver with this id, as they were last judged, or null for none. */
export const membershipsAsJudged = (driverId) => sql`(
  select json_agg(json_build_object('id', id, 'fleetId', fleet_id, 'status', status,
    'earlierState', compliance, 'earlierProblem', compliance_cause ->> 'problem',
    'earlierSources', cover_sources))
  from fleet_members where driver_id = ${driverId} and status in ('active', 'suspended'))`;

const updateMembers = prepared(
  (db, { rows }) => sql`
    update fleet_members set compliance = state, compliance_cause = cause, next_expiry = "nextExpiry",
      cover_sources = sources
    from json_to_recordset(${rows}::text::json) as given (
      id uuid, state text, cause jsonb, "nextExpiry" jsonb, sources jsonb)
    where fleet_members.id = given.id`,
);

const suspension = (problem) => ({ state: 'suspended', cause: { problem } });

function judge({ driver, wallet: whole, standing }, member) {
  const wallet = walletInFleet(whole, member.fleetId);
  return {
    member,
    driver,
    wallet,
    sources: member.status === 'active' ? coverSourcesOf(wallet, standing.vehicleId) : null,
    ...complianceOf(driver, wallet, standing.vehicleId),
    ...(driver.status === 'suspended' && suspension('suspended_by_admin')),
    ...(member.status === 'suspended' && suspension('suspended_by_fleet')),
  };
}

// These are news even to an operator who knows of another fault.
const GRAVE_PROBLEMS = ['identity_revoked', 'suspended_by_admin'];

function isBadNews({ member: { earlierState, earlierProblem }, state, cause }) {
  if (!earlierState) return false;
  if (GRAVE_PROBLEMS.includes(cause?.problem)) return earlierProblem !== cause.problem;
  return state === 'non_compliant' && earlierState !== state;
}

const isReinstated = ({ member, driver }) =>
  member.earlierProblem === 'suspended_by_admin' && driver.status === 'active';

/** Stores each driver's compliance in each of their fleets, and tells both sides of changes. */
export async function refreshCompliance(unit, drivers) {
  const verdicts = drivers.flatMap((one) =>
    (one.shift.memberships ?? []).map((member) => judge(one, member)),
  );
  if (!verdicts.length) return;
  const rows = verdicts.map(({ member, state, cause, nextExpiry, sources }) => ({
    id: member.id,
    state,
    cause,
    nextExpiry,
    sources,
  }));
  await updateMembers(unit, { rows: JSON.stringify(rows) });
  for (const verdict of verdicts.filter(isReinstated)) await tellOperatorOfReturn(unit, verdict);
  for (const verdict of verdicts.filter(isBadNews)) await tellOperatorOfFault(unit, verdict);
  await tellMembersOfCover(unit, verdicts);
}
