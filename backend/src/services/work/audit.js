import { sql } from 'kysely';
import { insertRow } from '../../database/rows.js';

/**
 * An entry is permanent, so `before` and `after` hold states, ids and field names, never personal
 * values. A `reason` is staff's. An `operatorReason` is kept beside the entry, and can be erased.
 */
export async function writeAudit({ db, user, now }, { operatorReason, ...entry }) {
  const { id } = await insertRow(db, 'auditEntries', {
    actorId: user?.id,
    ...entry,
    createdAt: now,
  });
  if (operatorReason)
    await insertRow(db, 'operatorReasons', { entryId: id, reason: operatorReason });
}

// Version 0.2.0 wrote operators' reasons into the entries, where they can only be hidden.
export const AUDIT_REASON = sql`case
  when target_type <> 'fleet_member' then reason
  when not exists (select from users where id in (actor_id, subject_id) and erased_at is not null)
  then coalesce(reason, (select reason from operator_reasons where entry_id = audit_entries.id))
  end`;

export const eraseOperatorReasons = ({ db }, userId) =>
  db
    .deleteFrom('operatorReasons')
    .where(
      'entryId',
      'in',
      db
        .selectFrom('auditEntries')
        .select('id')
        .where((eb) => eb.or({ actorId: userId, subjectId: userId })),
    )
    .execute();
