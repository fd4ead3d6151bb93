import { once } from 'node:events';
import { around } from 'geokdbush';
import { KM_PER_DEGREE } from '#common/geo.js';
import { LONG_TRIP_KM } from '#common/limits.js';
import { bundledIndex } from '../../adapters/places/bundled.js';
import { isJustAStart } from '../../adapters/places/placeWords.js';
import { firstNotBelow } from '../../adapters/places/sorted.js';
import { WORD_POINTS } from './matching.js';
import { famePoints, nearnessPoints, WELL_KNOWN_WEIGHT } from './ranking.js';

const SHORTLIST = 24;
// A shortlist needs only a few rare words, however many were typed.
const WORDS_TALLIED = 4;
const LONG_LIST = 20_000;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const FAR_KM = 200;
const FAR_POINTS = nearnessPoints(FAR_KM);

/** Builds the index ahead of the first search, without making a shutdown wait for it. */
export const prepareBundledPlaces = ({ stopping }) =>
  Promise.race([bundledIndex(), once(stopping, 'abort')]);

/** The ids under a word itself, and those under longer words that start with it. */
function idsUnder({ words, starts, ids }, word) {
  const [from, longer, to] = [word, `${word} `, `${word}\uffff`].map(
    (bound) => starts[firstNotBelow(words, bound)],
  );
  return [ids.subarray(from, longer), ids.subarray(longer, to)];
}

/** How much narrower a degree of longitude is than one of latitude. */
const narrowingAt = ({ lat }) => Math.cos((lat * Math.PI) / 180);

/** Flat-earth distance to an id: close enough to shortlist by, and far cheaper. */
function roughKm({ lats, lngs }, id, { lat, lng }, narrowing) {
  const north = lats[id] - lat;
  const east = (lngs[id] - lng) * narrowing;
  return KM_PER_DEGREE * Math.sqrt(north * north + east * east);
}

// One search runs at a time, and arrays of this size are slow to make and to collect.
let scratch;

/** The ids that hold a word, as `[ids, points]` for each way of holding it. */
function listsFor({ byName, byContext }, word, words) {
  // Of a word cut in two, the longer half is enough for a shortlist.
  const longest = ({ texts }) => texts.toSorted((one, other) => other.length - one.length)[0];
  const listsIn = (index, points) => {
    const [whole, longer] = idsUnder(index, word.text);
    return [
      [whole, isJustAStart(words) ? points.start : points.whole],
      ...word.respellings.map((form) => [
        idsUnder(index, longest(form))[0],
        form.isSlip ? points.slip : points.respelt,
      ]),
      // A letter or two start a great many words, so they count only while they are being typed.
      ...(word.after && word.text.length <= 2 ? [] : [[longer, points.start]]),
    ];
  };
  const inName = listsIn(byName, WORD_POINTS.name);
  const all = [...inName, ...(words.length > 1 ? listsIn(byContext, WORD_POINTS.context) : [])];
  return { inName, all, size: all.reduce((sum, [ids]) => sum + ids.length, 0) };
}

/** For each id, how many of the rarest words it holds in a row, and their points. */
function tally(index, words) {
  scratch ??= [new Uint8Array(index.weights.length), new Uint8Array(index.weights.length)];
  const [held, points] = scratch.map((counts) => counts.fill(0));
  const rarest = words
    .map((word) => listsFor(index, word, words))
    .sort((one, other) => one.size - other.size)
    .filter(({ size }, position) => position < 2 || (position < WORDS_TALLIED && size < LONG_LIST));
  for (const [position, { all }] of rarest.entries()) {
    for (const [ids, amount] of all) {
      for (let at = 0; at < ids.length; at++) {
        if (held[ids[at]] !== position) continue;
        held[ids[at]]++;
        points[ids[at]] += amount;
      }
    }
  }
  const named = rarest.flatMap(({ inName }) => inName.map(([ids]) => ids));
  return { held, points, named, count: rarest.length };
}

/** The likeliest places that hold the rarest words, at least one of them in the name. */
export async function matchBundled({ words, near }) {
  const index = await bundledIndex();
  const { held, points, named, count } = tally(index, words);
  const narrowing = near ? narrowingAt(near) : 0;
  const best = [];
  let toBeat = -Infinity;
  for (const ids of named) {
    for (let at = 0; at < ids.length; at++) {
      const id = ids[at];
      if (held[id] !== count) continue;
      held[id] = 0;
      let score = points[id] / count + famePoints(index.weights[id]);
      if (near) {
        const km = roughKm(index, id, near, narrowing);
        // Most of a long list is far away, and out of the running before any logarithm.
        if (km > FAR_KM && score + FAR_POINTS <= toBeat) continue;
        score += nearnessPoints(km);
      }
      if (score <= toBeat) continue;
      best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { id, score });
      if (best.length > SHORTLIST) best.pop();
      if (best.length === SHORTLIST) toBeat = best.at(-1).score;
    }
  }
  return best.map(({ id }) => index.placeAt(id));
}

/** The towns whose whole name, written as one word, is this. */
export const townsCalled = ({ byTownName, placeAt }, name) =>
  [...idsUnder(byTownName, name)[0]].map(placeAt);

/** The words of the bundled places' names. */
export async function bundledVocabulary() {
  const index = await bundledIndex();
  const { words } = index.byName;
  const from = (start) => words[firstNotBelow(words, start)];
  const has = (text) => from(text) === text;

  /** Words with one letter dropped, added, changed or swapped with the next. */
  function oneSlipFrom(text) {
    const edits = [];
    for (let at = 0; at <= text.length; at++) {
      const [head, tail] = [text.slice(0, at), text.slice(at)];
      if (!from(head)?.startsWith(head)) break;
      edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
      for (const letter of LETTERS) edits.push(head + letter + tail, head + letter + tail.slice(1));
    }
    return edits.filter(has);
  }
  const isLargeTown = (text) =>
    townsCalled(index, text).some(({ weight }) => weight >= WELL_KNOWN_WEIGHT);
  return { has, oneSlipFrom, isLargeTown };
}

/** With a `kind`, only places of that kind within a long trip. */
export async function nearestBundled({ lat, lng }, count, kind) {
  const { tree, placeAt, flags } = await bundledIndex();
  if (kind && !flags[kind]) return [];
  const only = kind ? [LONG_TRIP_KM, (id) => flags[kind][id]] : [];
  return around(tree, lng, lat, count, ...only).map(placeAt);
}

export async function notableBundled(near, radiusKm, count) {
  const index = await bundledIndex();
  const narrowing = narrowingAt(near);
  const places = [];
  for (let id = 0; id < index.tree.numItems && places.length < count; id++) {
    if (roughKm(index, id, near, narrowing) <= radiusKm) places.push(index.placeAt(id));
  }
  return places;
}
