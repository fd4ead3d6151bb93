import Big from 'big.js';
import { KM_PER_MILE, ROAD_FACTOR } from './geo.js';

const KM_PER_UNIT = { km: 1, mi: KM_PER_MILE };
const NEAR_HALF_CENT = 0.001;

/** Prices one trip at any driver's rates, as decimal arithmetic does, rounded half up once. */
export function farePricer(straightKm) {
  return ({ baseFare, farePerKm }) => {
    // Floating point is far quicker, and can only round the wrong way next to half a cent.
    const cents = (straightKm * ROAD_FACTOR * farePerKm + Number(baseFare)) * 100;
    if (Math.abs((cents % 1) - 0.5) > NEAR_HALF_CENT) return (Math.round(cents) / 100).toFixed(2);
    const roadKm = Big(straightKm).times(ROAD_FACTOR);
    return roadKm.times(farePerKm).plus(baseFare).toFixed(2, Big.roundHalfUp);
  };
}

export const estimateFare = (rates, straightKm) => farePricer(straightKm)(rates);

export const sameAmount = (one, other) => Big(one).eq(other);

export const ratePerKm = (ratePerUnit, units) =>
  Big(ratePerUnit).div(KM_PER_UNIT[units]).toFixed(4);

export const ratePerUnit = (farePerKm, units) =>
  Big(farePerKm).times(KM_PER_UNIT[units]).toFixed(2);

const SYMBOLS = { GBP: '£', USD: '$', EUR: '€' };

export const currencySymbol = (currency) => SYMBOLS[currency];

const THOUSANDS = /\B(?=(\d{3})+\.)/g;

export const formatMoney = (amount, currency) =>
  SYMBOLS[currency] + Big(amount).toFixed(2).replace(THOUSANDS, ',');
