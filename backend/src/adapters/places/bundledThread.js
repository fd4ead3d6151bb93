// Reads the bundled data sets and hands back a compact index, so the server's thread stays free.
import { parentPort } from 'node:worker_threads';
import KDBush from 'kdbush';
import { spellingsIn } from './placeWords.js';
import { readAirports, readStations, readTowns, readZipCodes } from './bundledSources.js';
import { surroundingsFinder } from './surroundings.js';

function plantTree(places) {
  const tree = new KDBush(places.length);
  for (const { lat, lng } of places) tree.add(lng, lat);
  return tree.finish();
}

/** Where each of a run of pieces starts, and then where the last one ends. */
function startsOf(lengths) {
  const starts = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, index) => (starts[index + 1] = starts[index] + length));
  return starts;
}

/** Sorted words and the ids under each, so that the ids for a prefix are one slice. */
function invert(texts) {
  const idsByWord = new Map();
  const listsByText = new Map();
  const listFor = (word) => idsByWord.get(word) ?? idsByWord.set(word, []).get(word);
  texts.forEach((text, id) => {
    if (!listsByText.has(text)) listsByText.set(text, spellingsIn(text).map(listFor));
    for (const list of listsByText.get(text)) list.push(id);
  });
  const words = [...idsByWord.keys()].sort();
  const starts = startsOf(words.map((word) => idsByWord.get(word).length));
  const ids = new Uint32Array(starts.at(-1));
  words.forEach((word, index) => ids.set(idsByWord.get(word), starts[index]));
  return { words, starts, ids };
}

/** Each name as one word, in every mix of its words' spellings: "stalbans", "saintalbans". */
const joinedUp = (names) =>
  names
    .flatMap((name) =>
      name
        .split(',')
        .map(spellingsIn)
        .reduce((starts, next) => starts.flatMap((start) => next.map((word) => start + word))),
    )
    .join();

const towns = readTowns();
const surroundingsOf = surroundingsFinder(plantTree(towns), (id) => towns[id]);
const landmarks = [...towns, ...readAirports(surroundingsOf), ...readStations(surroundingsOf)];
landmarks.sort((one, other) => other.weight - one.weight);
// ZIP codes come last and stay out of the tree: they name neither a pin nor a map.
const places = [...landmarks, ...readZipCodes()];
const contextIds = new Map();
const idOf = (context) =>
  contextIds.get(context) ?? contextIds.set(context, contextIds.size).get(context);
const records = places.map((place) => JSON.stringify({ ...place, context: idOf(place.context) }));
const column = (name) => Float32Array.from(places.map((place) => place[name]));
const flagsOf = (test) => Uint8Array.from(landmarks, test);
const bytes = new TextEncoder().encode(records.join(''));

parentPort.postMessage(
  {
    bytes,
    contexts: [...contextIds.keys()],
    recordStarts: startsOf(records.map((record) => Buffer.byteLength(record))),
    lats: column('lat'),
    lngs: column('lng'),
    weights: column('weight'),
    flags: {
      town: flagsOf(({ kind }) => kind === 'town'),
      station: flagsOf(({ category }) => category === 'station'),
      airport: flagsOf(({ category }) => category === 'airport'),
    },
    treeData: plantTree(landmarks).data,
    byName: invert(places.map(({ names, code = '' }) => [...names, code].join())),
    byTownName: invert(
      landmarks.map(({ kind, names }) => (kind === 'town' ? joinedUp(names) : '')),
    ),
    byContext: invert(places.map(({ context }) => context)),
  },
  [bytes.buffer],
);
