const COUNTRIES = {
  GB: { name: 'United Kingdom', zone: 'Europe/London' },
  US: { name: 'United States', zone: 'America/New_York' },
  AT: { name: 'Austria', zone: 'Europe/Vienna' },
  BE: { name: 'Belgium', zone: 'Europe/Brussels' },
  BG: { name: 'Bulgaria', zone: 'Europe/Sofia' },
  HR: { name: 'Croatia', zone: 'Europe/Zagreb' },
  CY: { name: 'Cyprus', zone: 'Asia/Nicosia' },
  CZ: { name: 'Czechia', zone: 'Europe/Prague' },
  DK: { name: 'Denmark', zone: 'Europe/Copenhagen' },
  EE: { name: 'Estonia', zone: 'Europe/Tallinn' },
  FI: { name: 'Finland', zone: 'Europe/Helsinki' },
  FR: { name: 'France', zone: 'Europe/Paris' },
  DE: { name: 'Germany', zone: 'Europe/Berlin' },
  GR: { name: 'Greece', zone: 'Europe/Athens' },
  HU: { name: 'Hungary', zone: 'Europe/Budapest' },
  IE: { name: 'Ireland', zone: 'Europe/Dublin' },
  IT: { name: 'Italy', zone: 'Europe/Rome' },
  LV: { name: 'Latvia', zone: 'Europe/Riga' },
  LT: { name: 'Lithuania', zone: 'Europe/Vilnius' },
  LU: { name: 'Luxembourg', zone: 'Europe/Luxembourg' },
  MT: { name: 'Malta', zone: 'Europe/Malta' },
  NL: { name: 'Netherlands', zone: 'Europe/Amsterdam' },
  PL: { name: 'Poland', zone: 'Europe/Warsaw' },
  PT: { name: 'Portugal', zone: 'Europe/Lisbon' },
  RO: { name: 'Romania', zone: 'Europe/Bucharest' },
  SK: { name: 'Slovakia', zone: 'Europe/Bratislava' },
  SI: { name: 'Slovenia', zone: 'Europe/Ljubljana' },
  ES: { name: 'Spain', zone: 'Europe/Madrid' },
  SE: { name: 'Sweden', zone: 'Europe/Stockholm' },
};

export const COUNTRY_CODES = Object.keys(COUNTRIES);

export const COUNTRY_NAMES = Object.fromEntries(
  COUNTRY_CODES.map((code) => [code, COUNTRIES[code].name]),
);

/** The time zone of a country's capital, for an account whose device cannot name its own. */
export const zoneOfCountry = (countryCode) => COUNTRIES[countryCode]?.zone;

const REGIONS = {
  GB: { country: 'UK', currency: 'GBP', units: 'mi', emergencyNumber: '999' },
  US: { country: 'US', currency: 'USD', units: 'mi', emergencyNumber: '911' },
};
const EU = { country: 'EU', currency: 'EUR', units: 'km', emergencyNumber: '112' };

export const regionOf = (countryCode) => REGIONS[countryCode] ?? EU;

/** A ride takes place where its driver works, which may not be the passenger's home country. */
export const regionOfCurrency = (currency) =>
  Object.values(REGIONS).find((region) => region.currency === currency) ?? EU;
