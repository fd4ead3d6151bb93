/**
 * Why a message did not go out, in words that are safe to log: a server's own reply can quote
 * the recipient, the token or the text.
 * - badRecipient: the sender works, and refuses this address or number
 * - maybeSent: the sender got the message, and then gave no verdict
 */
export class SendFailure extends Error {
  constructor(message, { badRecipient = false, maybeSent = false } = {}) {
    super(message);
    Object.assign(this, { name: 'SendFailure', badRecipient, maybeSent });
  }
}
