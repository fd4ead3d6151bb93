import { around } from 'geokdbush';
import { greatCircleKm } from '#common/geo.js';
import { spellingsIn } from './placeWords.js';

const TOWNS_CONSIDERED = 150;
export const TOWN_REACH_KM = 30;

/** Roughly how far a town spreads: 21 km for London, 1 km for 17,000 people. */
export const spreadKm = ({ weight }) => 10 ** (weight / 2) / 130;

/**
 * Says which town a point is in, from town centres and sizes alone. `townAt` reads an id of the
 * spatial `tree`. The context also names the nearest centre, which may be a district.
 */
export const surroundingsFinder = (tree, townAt, isTown) => (point) => {
  const towns = around(tree, point.lng, point.lat, TOWNS_CONSIDERED, TOWN_REACH_KM, isTown).map(
    townAt,
  );
  if (!towns.length) return { context: '' };
  const remoteness = (town) => greatCircleKm(point, town) / spreadKm(town);
  const scores = towns.map(remoteness);
  const main = towns[scores.indexOf(Math.min(...scores))];
  const enclosing = towns.filter((town, index) => scores[index] < 1);
  const words = [main, towns[0], ...enclosing].flatMap(({ names }) => names).join();
  return {
    town: main.name,
    country: main.country,
    context: ` ${spellingsIn(words + main.context).join(' ')} `,
  };
};
