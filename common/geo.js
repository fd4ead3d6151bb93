export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
export const KM_PER_MILE = 1.609344;

/** Roads are taken to be this much longer than the straight line. */
export const ROAD_FACTOR = 1.3;
// A trip starts in town, and the longer it is, the more of it is on fast roads.
const SPEED_BANDS = [
  { fromKm: 0, toKm: 5, kmh: 30 },
  { fromKm: 5, toKm: 20, kmh: 55 },
  { fromKm: 20, toKm: Infinity, kmh: 90 },
];

const radians = (degrees) => (degrees * Math.PI) / 180;

export function greatCircleKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function travelMinutes(straightKm) {
  const roadKm = straightKm * ROAD_FACTOR;
  const hoursIn = ({ fromKm, toKm, kmh }) => Math.max(0, Math.min(roadKm, toKm) - fromKm) / kmh;
  return Math.max(1, Math.round(60 * SPEED_BANDS.reduce((sum, band) => sum + hoursIn(band), 0)));
}

export function spellDistance(km, units) {
  const distance = units === 'mi' ? km / KM_PER_MILE : km;
  return `${Math.max(0.1, distance).toFixed(distance < 100 ? 1 : 0)} ${units}`;
}

export const roundKm = (km) => Math.round(km * 100) / 100;

/** Rounded to about 100 m, for people who are not on a ride together. */
export const blurPoint = ({ lat, lng }) => ({
  lat: Math.round(lat * 1000) / 1000,
  lng: Math.round(lng * 1000) / 1000,
});

export const isPoint = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** The "LAT,LNG" of a query string, or null. */
export function parsePoint(text) {
  const parts = String(text)
    .split(',')
    .map((part) => (part.trim() ? Number(part) : NaN));
  const point = { lat: parts[0], lng: parts[1] };
  return parts.length === 2 && isPoint(point) ? point : null;
}

export const pointParam = ({ lat, lng }) => `${lat},${lng}`;
