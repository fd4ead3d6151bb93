import { getCountries } from 'libphonenumber-js';
import { COUNTRY_CODES } from '#common/countries.js';

// Parts of the countries served that have a code of their own in a phone number.
const OVERSEAS_PARTS = {
  GB: ['GG', 'GI', 'IM', 'JE'],
  US: ['AS', 'GU', 'MP', 'PR', 'VI'],
  FR: ['BL', 'GF', 'GP', 'MF', 'MQ', 'NC', 'PF', 'PM', 'RE', 'WF', 'YT'],
  FI: ['AX'],
  NL: ['BQ'],
};

export function readTextCountries({ list, insist }) {
  const named = list('SMS_COUNTRIES')
    ?.filter(Boolean)
    .map((code) => code.toUpperCase());
  for (const code of named ?? []) {
    const message = `SMS_COUNTRIES names "${code}", which is not an ISO code such as GB or US.`;
    insist(getCountries().includes(code), message);
  }
  return named ?? [...COUNTRY_CODES, ...Object.values(OVERSEAS_PARTS).flat()];
}
