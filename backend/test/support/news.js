import { startMailServer, startPushRelay, startSmsGateway } from './senders.js';
import { useService } from './suite.js';

/** A mail server, an SMS gateway and a push relay, and the settings that lead to them. */
export async function startSenders() {
  const mail = await startMailServer({ disabledCommands: ['STARTTLS', 'AUTH'] });
  const [sms, relay] = [await startSmsGateway(), await startPushRelay()];
  const env = {
    SMTP_URL: `smtp://${mail.host}`,
    MAIL_FROM: 'rides@example.com',
    SMS_URL: `http://${sms.host}`,
    PUSH_GATEWAY_URL: `http://${relay.host}/api/push`,
    PUBLIC_URL: 'https://rides.example.com',
  };
  return { mail, sms, relay, env };
}

/** `useService`, with everything but sign-in codes and invites going out through those senders. */
export async function useNews(env) {
  const senders = await startSenders();
  const { mail, sms } = senders;
  const suite = await useService({ env: { ...senders.env, ...env } });
  const { service } = suite;
  const drain = () => Promise.all(['pushes', 'mail', 'texts'].map(service.runJob));

  const seen = new Set();
  /** The mail and texts that have reached a person since this was last asked. */
  async function sentTo({ contact }) {
    await drain();
    const fresh = [...mail.inbox, ...sms.sent].filter(
      (message) => `${message.to}` === contact && !seen.has(message),
    );
    for (const message of fresh) seen.add(message);
    return fresh.map(({ text }) => text);
  }

  let numbersUsed = 0;
  const newNumber = () => `+44740012${String(numbersUsed++).padStart(4, '0')}`;
  return { ...suite, ...senders, drain, sentTo, newNumber };
}
