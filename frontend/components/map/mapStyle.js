import { GROUND_COLORS } from '@ride/common/mapColors.js';
import { colors } from '../../theme';

export const mapColors = { ...GROUND_COLORS, grid: colors.card };

export const PIN_BOX = { width: 36, height: 84 };

export const ROUTE_WIDTH = 4;
export const GRID_STEP = 64;

/** Marks in stacking order. */
export const LAYERS = { label: 1, me: 2, car: 3, selectedCar: 4, pin: 5 };

export const centredOn = ({ x, y }, { width, height }) => ({
  position: 'absolute',
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});
