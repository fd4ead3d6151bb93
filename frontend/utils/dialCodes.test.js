import { COUNTRY_CODES } from '@ride/common/countries.js';
import { getCountryCallingCode } from 'libphonenumber-js';
import { dialCodeOf } from './dialCodes';

test('every country has the dial code that the phone number library gives it', () => {
  expect(COUNTRY_CODES.map(dialCodeOf)).toEqual(
    COUNTRY_CODES.map((country) => `+${getCountryCallingCode(country)}`),
  );
});
