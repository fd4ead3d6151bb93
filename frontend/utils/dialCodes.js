export { getCountryCallingCode as dialCodeOf } from 'libphonenumber-js';
