// OpenStreetMap often maps a house only by implication. These spell such houses out.

const LONGEST_RANGE = 60;
const LONGEST_INTERPOLATION = 500;

/** The numbers between two others. `rule` is a value of the `addr:interpolation` tag. */
function numbersBetween(from, to, rule) {
  const step = rule === 'all' || (to - from) % 2 ? 1 : Number(rule) || 2;
  const count = Math.ceil(Math.abs(to - from) / step) - 1;
  if (!(count <= LONGEST_INTERPOLATION)) return [];
  return Array.from({ length: count }, (_, at) => from + Math.sign(to - from) * step * (at + 1));
}

/** The numbers of a building that is marked "11-15". */
export function numbersInRange(tags, country) {
  const { 'addr:housenumber': written, 'addr:interpolation': rule } = tags;
  const [, from, to] = /^(\d+) ?[-–] ?(\d+)$/.exec(written)?.map(Number) ?? [];
  // In Queens and Hawaii, "41-45" is one house.
  const isRange = to > from && to - from <= LONGEST_RANGE && (rule || country !== 'US');
  return isRange ? [from, ...numbersBetween(from, to, rule), to] : [];
}

/** The houses along a line whose ends are numbered. `stops` are its nodes, as `{tags, point}`. */
export function interpolatedHouses(line, stops) {
  const numberOf = ({ tags }) => Number(tags?.['addr:housenumber']);
  const ends = stops.filter((stop) => stop.point && Number.isInteger(numberOf(stop)));
  return ends.slice(1).flatMap((last, index) => {
    const first = ends[index];
    const [from, to] = [first, last].map(numberOf);
    const address = Object.entries({ ...line.tags, ...first.tags }).filter(([key]) =>
      /^addr:(street|place|city|suburb)$/.test(key),
    );
    return numbersBetween(from, to, line.tags['addr:interpolation']).map((number) => {
      const along = (axis) =>
        first.point[axis] +
        ((last.point[axis] - first.point[axis]) * (number - from)) / (to - from);
      return {
        id: `way/${line.id}/${number}`,
        type: 'node',
        tags: { ...Object.fromEntries(address), 'addr:housenumber': String(number) },
        point: { lat: along('lat'), lng: along('lng') },
      };
    });
  });
}

/**
 * Learns from streets what their houses leave unsaid: which street an `associatedStreet` relation
 * puts a house on, and what else that street is called.
 */
export function createStreetBook(translationsOf) {
  const streetByHouse = new Map();
  const translations = new Map();
  return {
    note({ tags, members = [] }) {
      if (!tags?.name) return;
      const others = tags.highway ? translationsOf(tags) : [];
      if (others.length) translations.set(tags.name, others);
      if (tags.type !== 'associatedStreet') return;
      for (const { type, ref, role } of members) {
        if (role === 'house') streetByHouse.set(`${type}/${ref}`, tags.name);
      }
    },
    /** Adds `addr:street` to a house that lacks it. */
    complete({ type, id, tags }) {
      const street = tags?.['addr:housenumber'] && streetByHouse.get(`${type}/${id}`);
      if (street) tags['addr:street'] ??= street;
    },
    otherStreetNames: (tags) => translations.get(tags['addr:street']),
  };
}
