import { COUNTRY_CODES } from '@ride/common/countries.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { deviceRegions } from './regions';

/** The best guess at someone's country: their phone number's, else their device's. */
export function guessCountry(contact = '') {
  const number = contact && parsePhoneNumberFromString(contact, { extract: false });
  const guesses = [number?.country, ...deviceRegions()];
  return guesses.find((code) => COUNTRY_CODES.includes(code)) ?? COUNTRY_CODES[0];
}
