import { isEmail } from '#common/contact.js';
import { invalidField, problem } from '../../errors.js';

const WORDS = {
  mail: { messages: 'e-mail', contact: 'address', other: 'a phone number' },
  sms: { messages: 'text messages', contact: 'number', other: 'an e-mail address' },
};

/** Sends a code. Gives null, or else the problem to show to whoever asked for it. */
export async function deliverCode({ codeSender, logger }, contact, message) {
  const words = isEmail(contact) ? WORDS.mail : WORDS.sms;
  if (!codeSender.canReach(contact)) {
    const message = `This service cannot send ${words.messages}. Use ${words.other} instead.`;
    return problem('channel_unavailable', { message, field: 'contact' });
  }
  try {
    await codeSender.send(contact, message);
    return null;
  } catch (err) {
    logger.error({ err }, 'A code could not be sent');
    return err.badRecipient
      ? invalidField('contact', `Nothing can be delivered to this ${words.contact}. Check it.`)
      : problem('code_not_sent');
  }
}
