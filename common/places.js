import { greatCircleKm } from './geo.js';
import { LONG_TRIP_KM } from './limits.js';

/** Whether a place is too far from `near` to be taken as what was meant without a look. */
export const isFar = (near, place) => greatCircleKm(near, place) > LONG_TRIP_KM;
