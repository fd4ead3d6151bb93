export { offersQuery } from '#common/schemas/rides.js';
