import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createClient } from '../support/client.js';
import { startSenders } from '../support/news.js';
import { eventually, launch } from '../support/processes.js';
import { meet } from '../support/suite.js';
import { usePostgres, withoutPostgres } from './support/postgres.js';
import { zoneAtNoon } from './support/reminders.js';
import { startWorld } from './support/world.js';

const postgres = await usePostgres();
const { mail, sms, env } = await startSenders();

const timesSent = (contact, news) =>
  [...mail.inbox, ...sms.sent].filter(({ to, text }) => `${to}` === contact && news.test(text))
    .length;

test(
  'mail and texts go at most once, across a kill and from two servers',
  { skip: withoutPostgres },
  async (t) => {
    const { service, people } = await startWorld(t, {
      postgresUrl: postgres.url,
      env: { ...env, SECRET_KEY: randomBytes(32).toString('hex') },
    });
    const admin = await people.admin();
    const { rider, driver, ride } = await meet(people, 'completed');
    await service.runJob('mail');

    // Each has a decision queued, and a reminder that is due as a server starts.
    const contacts = [0, 1, 2, 3, 4, 5].flatMap((at) => [`${at}@example.com`, `+44740012000${at}`]);
    const owners = [];
    for (const contact of contacts)
      owners.push(await people.passenger({ contact, timeZone: zoneAtNoon() }));
    for (const owner of owners) await people.addDocument(owner, { days: 30 });

    await service.restart(async () => {
      const mailIsOpen = new Promise((held) => (mail.beforeReply = () => new Promise(held)));
      const first = await launch(t, service.env);
      await mailIsOpen;
      await first.stop('SIGKILL');
      mail.beforeReply = null;

      const servers = await Promise.all([launch(t, service.env), launch(t, service.env)]);
      const report = ({ token }, at) =>
        createClient(servers[at], token).post(`/rides/${ride.id}/reports`, {
          kind: 'safety',
          text: 'I did not feel safe.',
        });
      await Promise.all([rider, driver].map(report));
      await eventually(() => assert.ok(timesSent(admin.contact, /safety report/)));
      await eventually(() => assert.ok(timesSent(contacts.at(-2), /expires soon/)));
      await Promise.all(servers.map(({ stop }) => stop('SIGTERM')));
    });
    await Promise.all(['mail', 'texts'].map(service.runJob));

    assert.equal(timesSent(admin.contact, /safety report/), 1);
    const counts = contacts.flatMap((contact) =>
      [/was approved/, /expires soon/].map((news) => timesSent(contact, news)),
    );
    assert.equal(Math.max(...counts), 1);
    // Only what the killed server had in hand can be missing.
    const inHand = await service.sql('select from outbox where taken');
    assert.ok(counts.filter((count) => !count).length <= inHand.length);
    assert.ok(inHand.length <= 8);
  },
);
