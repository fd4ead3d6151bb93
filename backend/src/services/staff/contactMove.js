import { presentUser } from '../../presenters/users.js';
import { problem } from '../../errors.js';
import { setOffline } from '../driving/goingOffline.js';
import { dropQueuedFor, queueForContacts } from '../notices/mailAndTexts.js';
import { notify } from '../notices/notifications.js';
import { endSessions } from '../work/sessions.js';
import { auditUser, lockUser, updateUser } from '../work/users.js';

// Either contact may be in a stranger's hands, so neither learns a name or the other contact.
const TO_THE_OLD =
  'An account no longer signs in here. If you did not ask for this, contact support';
const TO_THE_NEW = 'An account now signs in here. If you did not ask for this, contact support';

/** Moves an account to a new e-mail address or phone number, and shuts out whoever has the old one. */
export async function moveContact(unit, { id, contact, reason }) {
  const user = await lockUser(unit, id);
  if (user.status === 'deletion_requested') throw problem('account_closing');
  if (user.staffRole !== 'none') throw problem('staff_contact');
  if (user.contact === contact) throw problem('contact_in_use');
  if (!unit.codeSender.canReach(contact)) throw problem('channel_unavailable');

  const moved = await updateUser(unit, user, { contact }).catch((error) => {
    throw error.constraint === 'users_contact_key' ? problem('contact_in_use') : error;
  });
  await unit.db.updateTable('fleetMembers').set({ contact }).where('driverId', '=', id).execute();
  await auditUser(unit, user, {
    action: 'contact_change',
    reason,
    after: { changed: ['contact'] },
  });
  await setOffline(unit, id);
  await endSessions(unit, 'userId', id);
  await dropQueuedFor(unit, id);
  await notify(unit, id, {
    kind: 'account',
    title: 'Your sign-in contact was changed',
    body: reason,
  });
  await queueForContacts(unit, [
    { userId: id, contact: user.contact, subject: TO_THE_OLD },
    { userId: id, contact, subject: TO_THE_NEW },
  ]);
  return presentUser(moved);
}
