// Makes queries from whatever has been imported, typed as people mistype them, and scores search.
import fc from 'fast-check';
import numbers from 'number-to-words';
import { greatCircleKm } from '#common/geo.js';
import { isFar } from '#common/places.js';
import { foldText } from '#common/text.js';
import { isStreetWord } from '../../src/adapters/places/placeWords.js';
import { fromSpot } from '../../src/adapters/tiles/geometry.js';

const ON_THE_SPOT_KM = 0.04;
const SEARCHER_WITHIN_DEGREES = 0.02;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const OTHER_TOWNS = ['Leeds', 'Glasgow', 'Hamburg', 'Chicago', 'Lyon'];

const squashed = (text) => foldText(text).replaceAll(' ', '');

function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 50_000 });
  const below = (count) => rolls.pop() % count;
  return { below, oneOf: (items) => items[below(items.length)] };
}

/** "12 Newport Road, Cardiff" for 12 Cardiff Road, Newport, if the street's name has such a word. */
function swapWithTown({ name, addressText }, separator) {
  const town = addressText
    .split(', ')
    .at(-1)
    .replace(/\S*\d\S*/g, '')
    .trim();
  const words = name.split(' ');
  const isEnding = (word) => isStreetWord(foldText(word));
  const own = words.filter((word) => /^\p{L}{4,}$/u.test(word) && !isEnding(word));
  if (!town || own.length !== 1 || !words.some(isEnding) || name.includes(town)) return undefined;
  return name.replace(own[0], town) + separator + own[0];
}

function cornersOf(streets) {
  const namesBySpot = new Map();
  for (const { name, lines } of streets) {
    for (const spot of lines.flat().map(String)) {
      namesBySpot.set(spot, new Set(namesBySpot.get(spot)).add(name));
    }
  }
  return [...namesBySpot]
    .filter(([, names]) => names.size === 2)
    .map(([spot, names]) => ({
      name: [...names].join(' & '),
      ...fromSpot(spot.split(',').map(Number)),
    }));
}

/** For each kind of query: the places that it can be made from, and how it is typed. */
function kindsOf(places, corners, { below, oneOf }) {
  const ofKind = (...kinds) => places.filter(({ kind }) => kinds.includes(kind));
  const having = (pattern, ...kinds) => ofKind(...kinds).filter(({ name }) => name.match(pattern));
  const mangled = (pattern, kinds, change) => [
    having(pattern, ...kinds),
    ({ name }) => {
      const { 0: found, index } = oneOf([...name.matchAll(pattern)]);
      return name.slice(0, index) + change(found) + name.slice(index + found.length);
    },
  ];
  const at = (edit) => (word) => {
    const cut = below(word.length - 1);
    return word.slice(0, cut) + edit(word.slice(cut));
  };
  const slip = at((tail) =>
    oneOf([
      tail.slice(1),
      tail[0] + tail,
      oneOf(LETTERS) + tail.slice(1),
      tail[1] + tail[0] + tail.slice(2),
    ]),
  );
  const cutInTwo = (word) => word.replace(new RegExp(`.{${2 + below(word.length - 3)}}`), '$& ');
  const spelt = (ordinal) => numbers.toWordsOrdinal(parseInt(ordinal));

  const names = new Set(places.map(({ name }) => squashed(name)));
  const allNames = [...names].join(' ');
  const absent = (from, rename) => [
    from.filter((place) => !allNames.includes(squashed(rename(place)))),
    rename,
  ];
  const otherTowns = OTHER_TOWNS.filter(
    (town) => !places.some(({ addressText }) => addressText.endsWith(town)),
  );
  const NAMED = ['street', 'place'];

  return {
    findable: {
      'Clean name': [ofKind(...NAMED), ({ name }) => name],
      'Clean full address': [ofKind('address'), ({ addressText }) => addressText],
      'Slip in a name': mangled(/\p{L}{4,}/gu, NAMED, slip),
      'Slip in an address': mangled(/\p{L}{4,}/gu, ['address'], slip),
      'Joined words': mangled(/(?<=\p{L}) (?=\p{L})/gu, NAMED, () => ''),
      'Split word': mangled(/\p{L}{6,}/gu, NAMED, cutInTwo),
      'Spelled-out ordinal': mangled(/\b\d{1,2}(st|nd|rd|th)\b/g, [...NAMED, 'address'], spelt),
      'Spaced house letter': mangled(/(?<=\d)[a-z]\b/gi, ['address'], (letter) => ` ${letter}`),
      Postcode: [ofKind('postcode'), ({ name }) => oneOf([name, name.replace(' ', '')])],
      Corner: [corners, ({ name }) => name.replace(' & ', oneOf([' & ', ' and ', '/']))],
      Coordinates: [ofKind('address'), ({ lat, lng }) => [lat, lng].join(oneOf([', ', ',', ' ']))],
    },
    absent: {
      'Absent house': [ofKind('street'), ({ name }) => `${9000 + below(999)} ${name}`],
      'Absent street': absent(having(/ (Street|Road)$/, 'street'), ({ name }) =>
        name.replace(/\w+$/, (ending) => (ending === 'Road' ? 'Street' : 'Road')),
      ),
      'Absent postcode like an ordinal': absent(having(/ \d[A-Z]{2}$/, 'postcode'), ({ name }) =>
        name.replace(/(\d)..$/, (_, digit) => numbers.toOrdinal(digit)),
      ),
      'Street and town swapped': [
        ofKind('street', 'address').filter((place) => swapWithTown(place, '')),
        (place) => swapWithTown(place, oneOf([', ', ' '])),
      ],
      'Street in another town': [
        ofKind('street'),
        ({ name }) => name + oneOf([', ', ' ']) + oneOf(otherTowns),
      ],
      'Address in another town': [
        ofKind('address'),
        ({ name }) => name + oneOf([', ', ' ']) + oneOf(otherTowns),
      ],
    },
  };
}

/** Up to `perKind` of each kind, as `{kind, q, near, wanted}`. Nothing is `wanted` of an absent place. */
export async function makeQueries({ pool }, { seed, perKind }) {
  const column = async (text) =>
    (await pool.query(`${text} order by key`)).rows.map(({ value }) => value);
  const places = await column('select entry as value from imported_places');
  const streets = await column(
    'select shape as value from map_shapes where street_name is not null',
  );
  const dice = createDice(seed);
  const around = (degrees) => degrees + (dice.below(201) / 100 - 1) * SEARCHER_WITHIN_DEGREES;
  const { findable, absent } = kindsOf(places, cornersOf(streets), dice);

  return Object.entries({ ...findable, ...absent }).flatMap(([kind, [sources, type]]) =>
    Array.from({ length: Math.min(perKind, sources.length) }, () => {
      const [place] = sources.splice(dice.below(sources.length), 1);
      const near = { lat: around(place.lat), lng: around(place.lng) };
      return {
        kind,
        q: type(place).toLowerCase(),
        near,
        wanted: kind in findable ? place : undefined,
      };
    }),
  );
}

/**
 * 'right' if the first result has the wanted name nearby or is on its spot. Otherwise 'marked' if
 * there is none or it is partial or far, and 'unmarked' if it would pass for what was typed.
 */
function judge({ near, wanted }, [first]) {
  if (!first || isFar(near, first)) return 'marked';
  const isRight =
    wanted &&
    (squashed(first.name) === squashed(wanted.name) ||
      greatCircleKm(first, wanted) < ON_THE_SPOT_KM);
  if (isRight) return 'right';
  return first.partial ? 'marked' : 'unmarked';
}

/** Runs the queries through `search(q, near)`, and adds to each its `first` result and `verdict`. */
export async function runQueries(queries, search) {
  const outcomes = [];
  for (const query of queries) {
    const results = await search(query.q, query.near);
    outcomes.push({ ...query, first: results[0], verdict: judge(query, results) });
  }
  return outcomes;
}
