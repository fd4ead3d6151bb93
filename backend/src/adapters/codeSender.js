import nodemailer from 'nodemailer';
import { isEmail } from '#common/contact.js';
import { postJson } from './postJson.js';

// Someone is waiting for the reply, and nodemailer's own limits run to minutes.
const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** In production, mail is never sent unencrypted unless the address says `?requireTLS=false`. */
function mailChannel({ smtpUrl, mailFrom, production }) {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    ...SMTP_TIMEOUTS,
    requireTLS: production,
    ...Object.fromEntries(url.searchParams),
  });
  const transport = nodemailer.createTransport(url.href);
  return (to, { subject, text }) =>
    transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
}

const smsChannel =
  ({ smsUrl }) =>
  (to, { text }) =>
    postJson(smsUrl, { to, text });

const terminalChannel = async (to, { subject, code }) =>
  console.log(`${subject} for ${to}: ${code}`);

/**
 * Sends sign-in and invite codes as `{subject, text, code}`. Outside production, a channel that
 * is not set up prints to the terminal; in production a code is never written to a log.
 */
export function createCodeSender(settings) {
  const local = settings.production ? null : terminalChannel;
  const mail = settings.smtpUrl ? mailChannel(settings) : local;
  const sms = settings.smsUrl ? smsChannel(settings) : local;
  const channelFor = (contact) => (isEmail(contact) ? mail : sms);
  return {
    printsCodes: [mail, sms].includes(terminalChannel),
    canReach: (contact) => Boolean(channelFor(contact)),
    send: (contact, message) => channelFor(contact)(contact, message),
  };
}
