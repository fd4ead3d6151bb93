import { COUNTRY_CODES, COUNTRY_NAMES } from '@ride/common/countries.js';

const ALSO_KNOWN_AS = {
  GB: 'UK Britain England Scotland Wales Northern Ireland',
  US: 'USA America',
};

export const COUNTRY_OPTIONS = COUNTRY_CODES.map((code) => ({
  value: code,
  label: COUNTRY_NAMES[code],
  keywords: ALSO_KNOWN_AS[code],
}));
