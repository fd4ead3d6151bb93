import { COUNTRY_CODES } from '@ride/common/countries.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { deviceCountry } from './deviceCountry';

/** The best guess at someone's country: their phone number's, else their device's. */
export function guessCountry(contact) {
  const country = parsePhoneNumberFromString(contact, { extract: false })?.country;
  return COUNTRY_CODES.includes(country) ? country : deviceCountry();
}
