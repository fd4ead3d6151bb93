/**
 * Why a message did not go out, in words that are safe to log: a server's own reply can quote
 * the recipient, the token or the text.
 * - badRecipient: the sender works, and refuses this address or number
 * - refusedForGood: that, or any other refusal of this message that a later try would meet too
 * - maybeSent: the sender got the message, and then gave no verdict
 */
export class SendFailure extends Error {
  constructor(
    message,
    { badRecipient = false, refusedForGood = badRecipient, maybeSent = false } = {},
  ) {
    super(message);
    Object.assign(this, { name: 'SendFailure', badRecipient, refusedForGood, maybeSent });
  }
}
