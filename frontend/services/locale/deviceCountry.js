import { COUNTRY_CODES } from '@ride/common/countries.js';
import { deviceRegions } from './regions';

export const deviceCountry = () =>
  deviceRegions().find((code) => COUNTRY_CODES.includes(code)) ?? COUNTRY_CODES[0];
