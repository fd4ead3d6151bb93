import { setTimeout as delay } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { isEmail } from '#common/contact.js';
import { postJson, PROXY_TIMEOUT } from './postJson.js';
import { SendFailure } from './sendFailure.js';

// Someone is waiting for a code, and the app gives up after 15 seconds.
const TIMEOUT_MS = 10_000;

const NO_SUCH_MAILBOX = [501, 550, 551, 553];
const BAD_NUMBER = [400, 422];

function mailFailure({ code, originalCode, command, response, responseCode }, begun) {
  // A status of 5.7.x is a policy, such as no relaying, which is not the recipient's fault.
  const badRecipient =
    command === 'RCPT TO' && NO_SUCH_MAILBOX.includes(responseCode) && !/ 5\.7\./.test(response);
  const facts = [code, originalCode, command, responseCode].filter(Boolean).join(', ');
  return new SendFailure(`The mail server took no message (${facts}).`, {
    badRecipient,
    refusedForGood: responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command),
    maybeSent: begun && !responseCode,
  });
}

/** In production, mail is never sent unencrypted unless the address says `?requireTLS=false`. */
function mailChannel({ smtpUrl, mailFrom, production }) {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    requireTLS: production,
    ...Object.fromEntries(url.searchParams),
  });
  const transport = nodemailer.createTransport(url.href, {
    from: mailFrom,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  // Its errors do not say how far it got. It opens a message only once the server has let it in.
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((content) => {
      data.progress.begun = true;
      return content;
    });
    done();
  });
  // Nodemailer's own limits apply to each step, and can add up.
  const deadline = () =>
    delay(TIMEOUT_MS, null, { ref: false }).then(() => Promise.reject({ code: 'ETIMEDOUT' }));

  return (to, { subject, text, code }) => {
    const progress = { begun: false };
    const sent = transport.sendMail({ to: { address: to }, subject, text, progress });
    return Promise.race(code ? [sent, deadline()] : [sent]).catch((error) =>
      Promise.reject(mailFailure(error, progress.begun)),
    );
  };
}

function smsChannel({ smsUrl }, lastText) {
  const gateway = { name: 'The SMS gateway', url: smsUrl, timeoutMs: TIMEOUT_MS };
  return async (to, { text }) => {
    const began = performance.now();
    const note = (isUp) => Object.assign(lastText, { isUp, tookMs: performance.now() - began });
    const { status } = await postJson(gateway, { to, text }).catch((error) => {
      note(false);
      throw error;
    });
    note(status < 300 || BAD_NUMBER.includes(status));
    if (status < 300) return;
    throw new SendFailure(`${gateway.name} answered ${status}.`, {
      badRecipient: BAD_NUMBER.includes(status),
      maybeSent: status === PROXY_TIMEOUT,
    });
  };
}

const terminalChannel = async (to, { subject, code }) =>
  console.log(`${subject} for ${to}: ${code}`);

/**
 * Sends `{subject, text}` to a contact, or throws a SendFailure. A sign-in or invite also has its
 * `code`, which outside production is printed to the terminal when its channel is not set up.
 */
export function createCodeSender(settings) {
  const local = settings.production ? null : terminalChannel;
  const mail = settings.smtpUrl ? mailChannel(settings) : local;
  const lastText = { isUp: true, tookMs: 0 };
  const sms = settings.smsUrl ? smsChannel(settings, lastText) : local;
  const channelFor = (contact) => (isEmail(contact) ? mail : sms);
  return {
    printsCodes: [mail, sms].includes(terminalChannel),
    canReach: (contact) => Boolean(channelFor(contact)),
    send: (contact, message) => channelFor(contact)(contact, message),
    /** Sends nothing, takes as long as the last text did, and says whether that got through. */
    imitateText: () => delay(lastText.tookMs, lastText.isUp),
  };
}
