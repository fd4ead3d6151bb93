import { regionOf } from '@ride/common/countries.js';
import { spellDistance } from '@ride/common/geo.js';
import { useUser } from '../../context/session';

/** The user's currency and units, and `distance(km)` in those units. */
export function useRegion() {
  const region = regionOf(useUser().countryCode);
  return { ...region, distance: (km) => spellDistance(km, region.units) };
}
