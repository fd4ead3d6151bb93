import { GROUND_COLORS } from '#common/mapColors.js';

export const FONT = 'Map';
export const HALO = '#FFFFFFE6';
/** Further out than this, a tile has no ground of its own, and the app's land and sea show through. */
export const GROUND_FROM_ZOOM = 13;

/** Fills, from the bottom up. */
export const AREAS = { park: '#D8EBD9', water: GROUND_COLORS.water };

const road = (width) => ({ width, color: '#FFFFFF', edge: '#D9DDE3' });

/** Strokes, from the bottom up. A width is in points at zoom 16. */
export const LINES = {
  stream: { width: 1.5, color: GROUND_COLORS.water },
  river: { width: 6, color: GROUND_COLORS.water },
  path: { width: 1.2, color: '#FAFBFC' },
  railway: { width: 1.4, color: '#C4C9D1' },
  lane: { width: 2.6, color: '#FFFFFF' },
  street: road(6),
  through: road(9),
  main: { width: 11, color: '#FFFFFF', edge: '#C4C9D1' },
  motorway: { width: 12, color: '#CDD3DE', edge: '#B4BCCA' },
};

export const widthAt = (width, zoom) => Math.max(0.7, width * 1.55 ** (zoom - 16));

const streetName = (fromZoom) => ({ size: 11, color: '#596170', along: true, fromZoom });

/** Names, in the order in which they get room. `along` follows a line; `dot` marks the spot. */
export const NAMES = {
  city: { size: 17, color: '#374151', bold: true, toZoom: 14 },
  town: { size: 14, color: '#374151', bold: true, toZoom: 14 },
  station: { size: 11.5, color: '#3B5BA9', bold: true, dot: true },
  district: { size: 11, color: '#6B7280', bold: true, capitals: true, toZoom: 15 },
  main: streetName(14),
  through: streetName(15),
  landmark: { size: 11, color: '#6B7280', dot: true },
  parkName: { size: 11, color: '#3F7350' },
  river: { size: 12, color: '#41699F', along: true, fromZoom: 13 },
  street: streetName(15),
  lane: streetName(17),
};
