import { COUNTRY_CODES } from '@ride/common/countries.js';
import { getLocales } from 'expo-localization';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

export const deviceCountry = () =>
  getLocales().find(({ regionCode }) => COUNTRY_CODES.includes(regionCode))?.regionCode ??
  COUNTRY_CODES[0];

/** Where a comma marks decimals, a spreadsheet expects semicolons between the cells of a CSV file. */
export const csvSeparator = () =>
  getLocales()[0].decimalSeparator === ',' ? 'semicolon' : 'comma';

/** The best guess at someone's country: their phone number's, else their device's. */
export function guessCountry(contact) {
  const country = parsePhoneNumberFromString(contact, { extract: false })?.country;
  return COUNTRY_CODES.includes(country) ? country : deviceCountry();
}
