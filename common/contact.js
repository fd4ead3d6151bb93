import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { cleanLine } from './text.js';

// No quotes, commas or brackets: a mail library would read those as a list of recipients.
// No "=?": some mail servers decode what follows, and deliver to another mailbox.
const EMAIL =
  /^(?!.*=\?)[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const MAX_CONTACT_LENGTH = 254;

// What comes along from a link, a mail header or the end of a sentence.
const COPIED_WITH_IT = /^(mailto:|tel:|<)|>?[.,;]?$/g;

export const isEmail = (contact) => contact.includes('@');

/** The one stored form of an e-mail address or phone number, or null if it is neither. */
export function normaliseContact(typed, countryCode) {
  const text = cleanLine(typed.normalize('NFKC'))
    .replace(/’/g, "'")
    .toLowerCase()
    .replace(COPIED_WITH_IT, '');
  if (text.length > MAX_CONTACT_LENGTH) return null;
  if (isEmail(text)) return EMAIL.test(text) ? text : null;

  const digits = text.replace(/[\s().\p{Pd}/]/gu, '').replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(digits, { defaultCountry: countryCode, extract: false });
  // Possible rather than valid: number ranges open faster than the library's tables are updated.
  return phone?.isPossible() ? phone.number : null;
}
