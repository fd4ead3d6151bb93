export const COUNTRY_NAMES = {
  GB: 'United Kingdom',
  US: 'United States',
  AT: 'Austria',
  BE: 'Belgium',
  BG: 'Bulgaria',
  HR: 'Croatia',
  CY: 'Cyprus',
  CZ: 'Czechia',
  DK: 'Denmark',
  EE: 'Estonia',
  FI: 'Finland',
  FR: 'France',
  DE: 'Germany',
  GR: 'Greece',
  HU: 'Hungary',
  IE: 'Ireland',
  IT: 'Italy',
  LV: 'Latvia',
  LT: 'Lithuania',
  LU: 'Luxembourg',
  MT: 'Malta',
  NL: 'Netherlands',
  PL: 'Poland',
  PT: 'Portugal',
  RO: 'Romania',
  SK: 'Slovakia',
  SI: 'Slovenia',
  ES: 'Spain',
  SE: 'Sweden',
};

export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES);

const REGIONS = {
  GB: { country: 'UK', currency: 'GBP', units: 'mi', emergencyNumber: '999' },
  US: { country: 'US', currency: 'USD', units: 'mi', emergencyNumber: '911' },
};
const EU = { country: 'EU', currency: 'EUR', units: 'km', emergencyNumber: '112' };

export const regionOf = (countryCode) => REGIONS[countryCode] ?? EU;

/** A ride takes place where its driver works, which may not be the passenger's home country. */
export const regionOfCurrency = (currency) =>
  Object.values(REGIONS).find((region) => region.currency === currency) ?? EU;
