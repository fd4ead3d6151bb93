/** The server's tiles and the app's backdrop meet at the edge of an import, so they share these. */
export const GROUND_COLORS = { land: '#EEF0F3', water: '#C9DFF9' };
