import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { plainLine } from './text.js';

// No quotes, commas or brackets: a mail library would read those as a list of recipients.
// No "=?": some mail servers decode what follows, and deliver to another mailbox.
const EMAIL =
  /^(?!.*=\?)[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const MAX_CONTACT_LENGTH = 254;

// What comes along from a link, a mail header or the end of a sentence.
const COPIED_WITH_IT = /^(mailto:|tel:|<)|>?[.,;]?$/g;

// France's overseas numbers are dialled like its own at home, but have their own country codes.
// Mayotte shares Réunion's.
const FRENCH_OVERSEAS = {
  RE: /^(26[29]|639|69[23]|7092|7093[5-7])/,
  GP: /^(590|69[01]|7090)/,
  GF: /^(594|694|7093[0-3])/,
  MQ: /^(596|69[67]|7091)/,
};

function parsePhone(digits, defaultCountry) {
  const phone = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  if (phone?.countryCallingCode !== '33') return phone;
  const national = phone.nationalNumber;
  const region = Object.keys(FRENCH_OVERSEAS).find((code) => FRENCH_OVERSEAS[code].test(national));
  return region ? parsePhoneNumberFromString(`0${national}`, region) : phone;
}

export const isEmail = (contact) => contact.includes('@');

/** The one stored form of an e-mail address or phone number, or null if it is neither. */
export function normaliseContact(typed, countryCode) {
  const text = plainLine(typed).replace(/’/g, "'").toLowerCase().replace(COPIED_WITH_IT, '');
  if (text.length > MAX_CONTACT_LENGTH) return null;
  if (isEmail(text)) return EMAIL.test(text) ? text : null;

  const digits = text.replace(/[\s().\p{Pd}/]/gu, '').replace(/^00/, '+');
  const phone = parsePhone(digits, countryCode);
  // Possible rather than valid: number ranges open faster than the library's tables are updated.
  return phone?.isPossible() ? phone.number : null;
}
