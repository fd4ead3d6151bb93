import nodemailer from 'nodemailer';
import { isEmail } from '#common/contact.js';
import { postJson } from './postJson.js';

function mailChannel({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl);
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
