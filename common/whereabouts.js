// What a car's position, `{lat, lng, at}` or null, says about a ride.
import { greatCircleKm } from './geo.js';
import { ARRIVAL_RADIUS_KM, OFF_ITS_WAY, POSITION_GOOD_FOR_MS } from './limits.js';

export const isRecent = (position, now) =>
  Boolean(position) && now - new Date(position.at) <= POSITION_GOOD_FOR_MS;

export const isAtPickup = (position, { pickup }, now) =>
  isRecent(position, now) && greatCircleKm(position, pickup) <= ARRIVAL_RADIUS_KM;

export const isOffItsWay = (position, { pickup, dropoff }) =>
  greatCircleKm(position, pickup) + greatCircleKm(position, dropoff) >
  OFF_ITS_WAY.timesTheTrip * greatCircleKm(pickup, dropoff) + OFF_ITS_WAY.plusKm;
