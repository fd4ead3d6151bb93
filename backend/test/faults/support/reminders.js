import { DAY_MS } from '#common/limits.js';

/** A zone where it is about noon, since reminders wait for the owner's morning. */
export function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** People with a phone and a licence, whose reminder is due now and has not been sent. */
export async function peopleDueReminders({ service, people }, count) {
  const owners = [];
  service.clock.advance(-20 * DAY_MS);
  while (owners.length < count) {
    const owner = await people.passenger({ timeZone: zoneAtNoon() });
    await people.addDocument(owner, { days: 45 });
    await owner.post('/devices', { token: `phone-${owner.id}`, platform: 'android' });
    owners.push(owner);
  }
  service.clock.advance(20 * DAY_MS);
  return owners;
}

/** How many reminders each owner has in their inbox, and how many reached their phone. */
export async function countReminders(owners, relay) {
  const isReminder = ({ kind }) => kind === 'document_reminder';
  const inboxes = await Promise.all(owners.map((owner) => owner.get('/notifications')));
  const pushed = relay.received.filter(({ data }) => isReminder(data));
  return {
    inInbox: inboxes.map((inbox) => inbox.filter(isReminder).length),
    pushed: owners.map(({ id }) => pushed.filter(({ tokens }) => tokens[0].endsWith(id)).length),
  };
}
