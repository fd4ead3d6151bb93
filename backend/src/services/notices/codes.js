import { isEmail } from '#common/contact.js';
import { problem } from '../../errors.js';

const aboutContact = (code, message) => problem(code, { message, fields: { contact: message } });

const WORDS = {
  mail: { messages: 'e-mail', contact: 'address', other: 'a phone number' },
  sms: { messages: 'text messages', contact: 'number', other: 'an e-mail address' },
};

/** Sends a code. Gives null, or else the problem to show to whoever asked for it. */
export async function deliverCode({ codeSender, logger }, contact, message) {
  const words = isEmail(contact) ? WORDS.mail : WORDS.sms;
  if (!codeSender.canReach(contact)) {
    const advice = `This service cannot send ${words.messages}. Use ${words.other} instead.`;
    return aboutContact('channel_unavailable', advice);
  }
  try {
    await codeSender.send(contact, message);
    return null;
  } catch (err) {
    logger.error({ err }, 'A code could not be sent');
    return err.badRecipient
      ? aboutContact(
          'invalid_input',
          `Nothing can be delivered to this ${words.contact}. Check it.`,
        )
      : problem('code_not_sent');
  }
}
