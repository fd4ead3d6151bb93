import { regionOf } from '@ride/common/countries.js';

const CORNERS = {
  UK: [
    { lat: 50, lng: -7 },
    { lat: 58.5, lng: 1.8 },
  ],
  US: [
    { lat: 25, lng: -124 },
    { lat: 49, lng: -67 },
  ],
  EU: [
    { lat: 36, lng: -10 },
    { lat: 61, lng: 28 },
  ],
};

/** What a map shows when nothing says where the user is. */
export const overviewOf = (countryCode) => CORNERS[regionOf(countryCode).country];
