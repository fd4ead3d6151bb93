import { COUNTRY_CODES } from '@ride/common/countries.js';
import { getLocales } from 'expo-localization';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** The best guess at someone's country: their phone number's, else their device's. */
export function guessCountry(contact = '') {
  const number = parsePhoneNumberFromString(contact, { extract: false });
  const guesses = [number?.country, ...getLocales().map((locale) => locale.regionCode)];
  return guesses.find((code) => COUNTRY_CODES.includes(code)) ?? COUNTRY_CODES[0];
}
