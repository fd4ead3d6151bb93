import { colors, tones } from '../../theme';

export const mapColors = { land: colors.hairline, water: tones.waiting.fill, grid: colors.card };

export const ROUTE_WIDTH = 4;

/** Marks in stacking order. */
export const LAYERS = { rings: 0, label: 1, me: 2, car: 3, pin: 4, selectedCar: 5 };

export const centredOn = ({ x, y }, { width, height }) => ({
  position: 'absolute',
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});
